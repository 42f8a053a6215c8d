import { NetworkError } from './errors';

/** Wraps tokenStore so that the keychain is read once, on the first request, not at launch. */
export function createAuthTokenCache(tokenStore) {
  let cachedEntry = null;

  async function readStoredToken() {
    try {
      return await tokenStore.getToken();
    } catch (error) {
      // A locked keychain must delay the request, not sign the member out.
      throw new NetworkError('The stored authToken is not readable', { cause: error });
    }
  }

  return {
    async getToken() {
      if (!cachedEntry) {
        const authToken = await readStoredToken();
        cachedEntry ??= { authToken };
      }
      return cachedEntry.authToken;
    },

    async setToken(authToken) {
      await tokenStore.setToken(authToken);
      cachedEntry = { authToken };
    },

    async clearToken() {
      cachedEntry = { authToken: null };
      await tokenStore.clearToken();
    },
  };
}
