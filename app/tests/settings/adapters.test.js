import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteSharedFiles, shareFile } from '../../src/adapters/shareFile';
import { TimePicker } from '../../src/adapters/TimePicker';

const mockOpenAndroidDialog = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenAndroidDialog(options),
  dismiss: async () => true,
}));

describe('shareFile', () => {
  const EXPORT_FILE = { fileName: 'export.json', mimeType: 'application/json', content: '"café"' };

  function getSharedFile() {
    return new File(shareAsync.mock.lastCall[0]);
  }

  test('the share sheet receives a file with the content', async () => {
    await shareFile(EXPORT_FILE);

    expect(await getSharedFile().text()).toBe('"café"');
  });

  test('a second file of the same name replaces the first', async () => {
    await shareFile(EXPORT_FILE);

    await shareFile({ ...EXPORT_FILE, content: '{}' });

    expect(await getSharedFile().text()).toBe('{}');
  });

  test('deleteSharedFiles removes the shared file', async () => {
    await shareFile(EXPORT_FILE);

    await deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test('deleteSharedFiles resolves when there is no file', async () => {
    await deleteSharedFiles();

    await expect(deleteSharedFiles()).resolves.toBeUndefined();
  });
});

describe('TimePicker', () => {
  const LABEL = 'Morning reminder time';
  let closeAndroidDialog;

  const nativePicker = Platform.select({
    android: {
      getTimestamp: () => mockOpenAndroidDialog.mock.lastCall[0].value,
      confirm: (timestamp) =>
        closeAndroidDialog({ action: 'timeSetAction', timestamp, utcOffset: 0 }),
      cancel: () => closeAndroidDialog({ action: 'dismissedAction' }),
    },
    ios: {
      getTimestamp: () => screen.getByLabelText(LABEL).props.date,
      confirm(timestamp) {
        fireEvent(screen.getByLabelText(LABEL), 'change', {
          nativeEvent: { timestamp, utcOffset: 0 },
        });
        fireEvent.press(screen.getByRole('button', { name: 'Save' }));
      },
      cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
    },
  });

  function renderPicker() {
    const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
    mockOpenAndroidDialog.mockReturnValue(new Promise((resolve) => (closeAndroidDialog = resolve)));
    render(<TimePicker label={LABEL} value="07:30" {...callbacks} />);
    return callbacks;
  }

  test('the native picker starts at value', () => {
    renderPicker();

    expect(nativePicker.getTimestamp()).toBe(Date.UTC(2000, 0, 1, 7, 30));
  });

  test('confirming reports the selected time as HH:mm', async () => {
    const { onConfirm } = renderPicker();

    nativePicker.confirm(Date.UTC(2000, 0, 1, 0, 5));

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('00:05'));
  });

  test('cancelling reports no time', async () => {
    const { onConfirm, onCancel } = renderPicker();

    nativePicker.cancel();

    await waitFor(() => expect(onCancel).toHaveBeenCalled());
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
