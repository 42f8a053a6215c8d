// Registers the native modules of expo-notifications, so import it before that library loads.
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const nativeEvents = new EventEmitter();

function createEmitterModule(name, functions) {
  return {
    __expo_module_name__: name,
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
    emit: emitNativeEvent,
    ...functions,
  };
}

export function emitNativeEvent(eventName, payload) {
  nativeEvents.emit(eventName, payload);
}

/** Android serializes a request's data as dataString, and iOS as an object. */
export function buildNativeRequest(data) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { identifier: `${data.slot}-${data.date}`, content };
}

export const channelManager = { setNotificationChannelAsync: jest.fn() };
export const permissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
export const presenter = { dismissAllNotificationsAsync: jest.fn() };
export const tokenManager = createEmitterModule('ExpoPushTokenManager', {
  getDevicePushTokenAsync: jest.fn(),
});
export const scheduler = {
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
};
export const emitter = createEmitterModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => emitter.getLastNotificationResponse.mockReturnValue(null),
});
export const handler = createEmitterModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
  ExpoPushTokenManager: tokenManager,
});
