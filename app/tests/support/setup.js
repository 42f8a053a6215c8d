import { cleanup, configure } from '@testing-library/react-native';

import { resetDevice } from './device';
import { fetchFromApp } from './network';
import { terminateApp } from './process';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => require('./mocks/expoLocalization'));
jest.mock('expo-video', () => require('./mocks/expoVideo'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });
globalThis.fetch = fetchFromApp;

beforeEach(async () => {
  // Responses from the real server update the store at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await resetDevice();
});

afterEach(async () => {
  await terminateApp();
  cleanup();
  jest.clearAllTimers();
});
