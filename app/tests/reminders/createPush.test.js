import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as native from './nativeNotifications';
// eslint-disable-next-line import/order -- expo-notifications reads its native modules at import.
import { createPush } from '../../src/adapters/push/createPush';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const IMPORTANCE_NONE = 2;
const IMPORTANCE_DEFAULT = 5;
const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
const TIME = { date: '2027-01-11', at: '2027-01-11T21:00:00.000Z' };
const REMINDER = { slot: 'evening', ...TIME, classId: 'panic' };
const NOTIFICATION = { request: native.buildNativeRequest(REMINDER) };

const push = createPush();

beforeEach(() => {
  jest.clearAllMocks();
  native.channelManager.setNotificationChannelAsync.mockResolvedValue({
    importance: IMPORTANCE_DEFAULT,
  });
});

describe('permission', () => {
  test.each([
    ['granted', 'a grant', GRANTED_RESPONSE],
    ['undetermined', 'a new iOS install', { status: 'undetermined', canAskAgain: true }],
    ['undetermined', 'a new Android 13 install', { status: 'denied', canAskAgain: true }],
    ['denied', 'a final refusal', { status: 'denied', canAskAgain: false }],
    ['denied', 'a grant with notifications disabled', { ...GRANTED_RESPONSE, status: 'denied' }],
  ])('getPermission returns %s for %s', async (expected, description, response) => {
    native.permissions.getPermissionsAsync.mockResolvedValue({ granted: false, ...response });

    expect(await push.getPermission()).toBe(expected);
  });

  test('a blocked channel counts as denied on Android only', async () => {
    native.permissions.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
    native.channelManager.setNotificationChannelAsync.mockResolvedValue({
      importance: IMPORTANCE_NONE,
    });

    expect(await push.getPermission()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });

  test('requestPermission returns the answer to the system prompt', async () => {
    native.permissions.requestPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    expect(await push.requestPermission()).toBe('granted');
  });
});

describe('getToken', () => {
  test('returns the device token', async () => {
    native.tokenManager.getDevicePushTokenAsync.mockResolvedValue('a1b2');

    expect(await push.getToken()).toBe('a1b2');
  });

  test('returns null when registration fails', async () => {
    native.tokenManager.getDevicePushTokenAsync.mockRejectedValue({
      code: 'E_REGISTRATION_FAILED',
    });

    expect(await push.getToken()).toBeNull();
  });

  test('returns null when registration takes more than 10 s', async () => {
    native.tokenManager.getDevicePushTokenAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 11_000, 'a1b2')),
    );

    const tokenPromise = push.getToken();
    await jest.advanceTimersByTimeAsync(11_000);

    expect(await tokenPromise).toBeNull();
  });
});

describe('scheduling', () => {
  test('schedule sends a date trigger, identified by slot and date, with generic text', async () => {
    await push.schedule('evening', TIME, 'panic');

    expect(native.scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'evening-2027-01-11',
      {
        title: 'Time to wind down',
        body: 'Take a minute to close the day.',
        sound: true,
        data: REMINDER,
      },
      { type: 'date', timestamp: Date.UTC(2027, 0, 11, 21), channelId: 'reminders' },
    );
  });

  test('getScheduled returns the pending reminders', async () => {
    native.scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([NOTIFICATION.request]);

    expect(await push.getScheduled()).toEqual([REMINDER]);
  });

  test('cancel uses the identifier that schedule assigned', async () => {
    await push.cancel('evening', '2027-01-11');

    expect(native.scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      'evening-2027-01-11',
    );
  });

  test('cancelAll removes pending and delivered notifications', async () => {
    await push.cancelAll();

    expect(native.scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(native.presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('events', () => {
  test('a reminder in the foreground shows without sound', async () => {
    native.emitNativeEvent('onHandleNotification', { id: '1', notification: NOTIFICATION });

    await waitFor(() =>
      expect(native.handler.handleNotificationAsync).toHaveBeenCalledWith(
        '1',
        expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: false }),
      ),
    );
  });

  test('a delivery calls the receive listener', () => {
    const listener = jest.fn();
    const removeListener = push.addReceiveListener(listener);

    native.emitNativeEvent('onDidReceiveNotification', NOTIFICATION);
    removeListener();

    expect(listener.mock.calls).toEqual([[REMINDER]]);
  });

  test('a tap calls the open listener', () => {
    const listener = jest.fn();
    const removeListener = push.addOpenListener(listener);

    native.emitNativeEvent('onDidReceiveNotificationResponse', { notification: NOTIFICATION });
    removeListener();

    expect(listener.mock.calls).toEqual([[REMINDER]]);
  });

  test('the tap that launched the app is reported once', () => {
    const listener = jest.fn();
    native.emitter.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

    const removeFirstListener = push.addOpenListener(listener);
    removeFirstListener();
    const removeSecondListener = push.addOpenListener(listener);
    removeSecondListener();

    expect(listener.mock.calls).toEqual([[REMINDER]]);
  });
});
