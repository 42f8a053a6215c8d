import { convertToApiError } from './convertToApiError.js';

// sendFile sets these before it finds that a range or a precondition fails.
const FILE_HEADERS = ['Content-Type', 'ETag', 'Last-Modified'];

function sendJsonError({ code, message }, request, response) {
  response.json({ error: { code, message } });
}

/** Returns Express error middleware. sendError(apiError, request, response) writes the body. */
export function createErrorHandler(logger, sendError = sendJsonError) {
  return function handleError(error, request, response, next) {
    if (response.headersSent) {
      next(error);
      return;
    }

    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      // The other properties of an error can hold member data, such as a pg error's detail.
      const { code, stack } = apiError.cause ?? apiError;
      logger.error({ code: apiError.code, cause: { code, stack } }, 'Request failed');
    }

    FILE_HEADERS.forEach((name) => response.removeHeader(name));
    response.status(apiError.status).set('Cache-Control', 'no-store');
    if (apiError.retryAfterSec) {
      response.set('Retry-After', String(apiError.retryAfterSec));
    }
    sendError(apiError, request, response);
  };
}
