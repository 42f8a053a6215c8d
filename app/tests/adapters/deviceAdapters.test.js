import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { subscribeToConnectivity } from '../../src/adapters/connectivity';
import { createTokenStore } from '../../src/adapters/createTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(async () => {}),
}));

test('the authToken is stored for this device only, readable after the first unlock', async () => {
  await createTokenStore().setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('authToken', 'token', {
    keychainAccessible: 1,
  });
});

test("NetInfo's reachability request to a third party is turned off", () => {
  subscribeToConnectivity(() => {})();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('an unknown connection counts as online', () => {
  const handleChange = jest.fn();
  NetInfo.addEventListener = (listener) =>
    listener({ type: 'unknown', isConnected: null, isInternetReachable: null, details: null });

  subscribeToConnectivity(handleChange);

  expect(handleChange).toHaveBeenCalledWith(true);
});
