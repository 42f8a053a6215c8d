import * as SecureStore from 'expo-secure-store';

const AUTH_TOKEN_KEY = 'authToken';

// Readable while the phone is locked, and excluded from backups and device transfers.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore() {
  return {
    getToken: () => SecureStore.getItemAsync(AUTH_TOKEN_KEY, KEYCHAIN_OPTIONS),
    setToken: (authToken) => SecureStore.setItemAsync(AUTH_TOKEN_KEY, authToken, KEYCHAIN_OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(AUTH_TOKEN_KEY, KEYCHAIN_OPTIONS),
  };
}
