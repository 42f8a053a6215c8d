import { ApiError, NetworkError } from './errors';
import { fetchText } from './fetchText';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the JSON body, or null for 204. Anything but our server's format is a NetworkError. */
function readResponse({ response, text }) {
  if (response.status === 204) {
    return null;
  }
  const body = parseJson(text);
  if (response.ok && body) {
    return body;
  }
  if (typeof body?.error?.code !== 'string') {
    throw new NetworkError(`Unexpected response body with status ${response.status}`);
  }
  const retryAfterSec = Number(response.headers.get('Retry-After')) || null;
  throw new ApiError({ ...body.error, status: response.status, retryAfterSec });
}

export function createHttpClient({ apiUrl, authTokenCache, onUnauthorized }) {
  function sendJson(method, path, { body, timeoutMs, authToken }) {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(authToken && { Authorization: `Bearer ${authToken}` }),
    };
    return fetchText(apiUrl + path, { method, headers, body: JSON.stringify(body), timeoutMs });
  }

  return {
    async sendPublicRequest(method, path, options = {}) {
      return readResponse(await sendJson(method, path, options));
    },

    /** Sends with the bearer token. options is { body, timeoutMs }. */
    async sendRequest(method, path, options = {}) {
      const authToken = await authTokenCache.getToken();
      const result = await sendJson(method, path, { ...options, authToken });

      // One member's data must never reach the store after another has signed in.
      if (authToken !== (await authTokenCache.getToken())) {
        throw new NetworkError(`The authToken changed during ${method} ${path}`);
      }
      try {
        return readResponse(result);
      } catch (error) {
        if (error.status === 401) {
          onUnauthorized();
        }
        throw error;
      }
    },
  };
}
