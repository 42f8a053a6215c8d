import { EventEmitter } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { setRegionSettings } from './mocks/expoLocalization';
import { setServerReachable } from './network';

// Ranking, reminders and streaks depend on the time, so no test starts from the real one.
const START_TIME = new Date('2026-03-16T12:00:00Z');

const deviceEvents = new EventEmitter().setMaxListeners(0);
let isConnected = true;

function addDeviceListener(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return () => deviceEvents.off(eventName, listener);
}

/** Restores an online phone in London at START_TIME, with empty storage. */
export async function resetDevice() {
  jest.setSystemTime(START_TIME);
  isConnected = true;
  setServerReachable(true);
  setRegionSettings({});
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => ({ remove: addDeviceListener(type, listener) });
  NetInfo.addEventListener = (listener) => {
    listener({ isConnected });
    return addDeviceListener('connectivity', listener);
  };
  await AsyncStorage.clear();
}

export function setAirplaneMode(isOn) {
  isConnected = !isOn;
  setServerReachable(isConnected);
  act(() => void deviceEvents.emit('connectivity', { isConnected }));
}

/** appState is 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => void deviceEvents.emit('change', appState));
}

/** Backgrounds the app, sets the device's clock to instant if given, and foregrounds the app. */
export function returnToApp(instant) {
  setAppState('background');
  if (instant) {
    jest.setSystemTime(new Date(instant));
  }
  setAppState('active');
}

/** Replaces the presets' fontScale of 2, which selects the large-text layouts. */
export function setStandardTextSize() {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
}
