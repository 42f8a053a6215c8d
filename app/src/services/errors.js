const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** No usable response: the device is offline, the request timed out, or a proxy answered. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The server answered with its own error body. retryAfterSec is null without Retry-After. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ status, code, message, retryAfterSec }) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export function isRequestError(error) {
  return error instanceof NetworkError || error instanceof ApiError;
}

/** Returns true when sending the same request again cannot succeed. */
export function isRefusal(error) {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Resolves to false when promise rejects with a request error. Other errors still propagate. */
export async function attemptRequest(promise) {
  try {
    await promise;
    return true;
  } catch (error) {
    if (!isRequestError(error)) {
      throw error;
    }
    return false;
  }
}
