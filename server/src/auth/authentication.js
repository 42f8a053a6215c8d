import { ApiError } from '../http/errors.js';
import { resolveAuthToken } from './authTokens.js';

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** Returns middleware that sets request.accountId from the bearer token, or throws unauthorized. */
export function createAuthentication({ database, clock }) {
  return async function authenticateRequest(request, response, next) {
    const authToken = getBearerToken(request);
    const accountId = authToken && (await resolveAuthToken(database, authToken, clock.now()));
    if (!accountId) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized');
    }
    request.accountId = accountId;
    next();
  };
}
