import { Buffer } from 'node:buffer';

import { buildCheckIn, buildClasses, buildSession } from '@leeway/server/tests/support/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { catalogChangesReceived } from '../../src/store/catalog/slice';
import { checkInsSlice } from '../../src/store/checkIns/slice';
import { openStore } from '../../src/store/openStore';
import { sessionsSlice } from '../../src/store/sessions/slice';
import { pressButton, renderApp } from '../support/app';
import { terminateApp } from '../support/process';
import { ANDROID_MAX_ROW_BYTES, copyStoredRows } from '../support/storage';
import {
  checkInThroughStore,
  flushStorage,
  launchSignedInStore,
  launchStore,
  waitForEmptyQueue,
  waitForSync,
} from '../support/store';

const ANDROID_MAX_DATABASE_BYTES = 50_000_000;

/** Makes the storage refuse what Android could not hold or read back. Returns the undo function. */
function enforceAndroidLimits() {
  const writeRows = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    const allRows = Object.values({ ...copyStoredRows(), ...Object.fromEntries(rows) });
    const rowSizes = allRows.map((row) => Buffer.byteLength(row));
    const databaseSize = rowSizes.reduce((sum, size) => sum + size);
    if (
      Math.max(...rowSizes) > ANDROID_MAX_ROW_BYTES ||
      databaseSize > ANDROID_MAX_DATABASE_BYTES
    ) {
      throw new Error('database or disk is full');
    }
    return writeRows(rows);
  });
  return () => AsyncStorage.multiSet.mockImplementation(writeRows);
}

describe('with a signed-in member on disk', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchSignedInStore({ checkIns: [buildCheckIn({ mood: 5 })] }));
    await terminateApp();
  });

  test('a failed read overwrites nothing', async () => {
    const rowsBefore = copyStoredRows();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

    renderApp(services);
    await screen.findByText('Leeway couldn’t open your data');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(copyStoredRows()).toEqual(rowsBefore);
  });

  test('"Try again" after a failed read opens the app signed in', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    renderApp(services);

    await pressButton('Try again');
    await pressButton('Skip');

    expect(await screen.findByText(/Mood: Great/)).toBeOnTheScreen();
  });

  test('a double tap on "Try again" opens the storage once', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    renderApp(services);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    AsyncStorage.getItem.mockClear();

    fireEvent.press(retryButton);
    fireEvent.press(retryButton);

    const readKeys = AsyncStorage.getItem.mock.calls.flat();
    expect(readKeys.filter((key) => key === 'leeway:catalog')).toHaveLength(1);
  });

  test('a read that takes a minute loses nothing', async () => {
    const readRow = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockImplementationOnce(
      (key) => new Promise((resolve) => setTimeout(() => resolve(readRow(key)), 60_000)),
    );

    const opening = openStore(services);
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await opening).store.getState().checkIns.items).toMatchObject([{ mood: 5 }]);
  });

  test('neither a launch nor a check-in rewrites the stored catalog', async () => {
    const manifestBefore = await AsyncStorage.getItem('leeway:catalog');

    const store = await launchStore(services);
    checkInThroughStore(store);
    await waitForSync(store);

    expect(await AsyncStorage.getItem('leeway:catalog')).toBe(manifestBefore);
  });
});

test('a write that fails on disk is reported and still reaches the server', async () => {
  const { store, member } = await launchSignedInStore();
  const showToast = jest.spyOn(Toast, 'show');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  checkInThroughStore(store);
  await waitForEmptyQueue(store);

  expect(showToast.mock.lastCall[0].text1).toMatch(/couldn’t save to this phone/);
  expect((await member.fetchServerData()).checkIns).toHaveLength(1);
});

test("10,000 classes and five years of history rehydrate whole within Android's limits", async () => {
  const restoreStorage = enforceAndroidLimits();
  const { store, services } = await launchSignedInStore();
  const buildPage = (buildRecord, length) => ({
    items: Array.from({ length }, () => buildRecord()),
  });
  const classes = buildClasses(10_000);
  store.dispatch(catalogChangesReceived({ coaches: [], classes, series: [], syncedAt: 'next' }));
  store.dispatch(checkInsSlice.actions.pageReceived(buildPage(buildCheckIn, 11_000)));
  store.dispatch(sessionsSlice.actions.pageReceived(buildPage(buildSession, 9000)));
  await flushStorage(store);
  await terminateApp();
  restoreStorage();

  const { store: reopenedStore } = await openStore(services);

  const serializeRecords = ({ catalog, checkIns, sessions }) =>
    JSON.stringify([catalog.classes, checkIns.items, sessions.items]);
  expect(serializeRecords(reopenedStore.getState())).toBe(serializeRecords(store.getState()));
});
