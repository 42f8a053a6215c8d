import { createFakeBilling } from '@leeway/dev/fakeBilling';
import { createFakeHealth } from '@leeway/dev/fakeHealth';
import { createFakePush } from '@leeway/dev/fakePush';
import { View } from 'react-native';

import { API_URL } from './network';

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (authToken) => {
      storedToken = authToken;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}

/** Pick a time with fireEvent(screen.getByTestId('time-picker'), 'confirm', '09:00'). */
function FakeTimePicker(props) {
  return <View testID="time-picker" {...props} />;
}

/** Returns one phone's services. Passing them to a second launch keeps its keychain and store. */
export function createServices(overrides) {
  return {
    apiUrl: API_URL,
    operator: { name: 'Leeway Ltd', email: 'support@example.com' },
    tokenStore: createMemoryTokenStore(),
    billing: createFakeBilling(),
    push: createFakePush(),
    healthSource: createFakeHealth(),
    shareFile: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(async () => {}),
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
