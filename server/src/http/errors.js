/** Every error that the API returns, by code. docs/api.md lists the same codes. */
const ERRORS_BY_CODE = {
  invalid_input: { status: 400, message: 'The request is invalid.' },
  invalid_code: { status: 400, message: 'The code is wrong, already used or expired.' },
  invalid_receipt: { status: 400, message: 'The store did not confirm this receipt.' },
  unauthorized: { status: 401, message: 'The bearer token is missing, expired or revoked.' },
  subscription_required: { status: 403, message: 'This video needs a valid media token.' },
  not_found: { status: 404, message: 'The resource does not exist.' },
  precondition_failed: { status: 412, message: 'A conditional request header did not match.' },
  body_too_large: { status: 413, message: 'body: exceeds the size limit' },
  range_not_satisfiable: { status: 416, message: 'Range: starts past the end of the file' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  internal_error: { status: 500, message: 'The server failed to process the request.' },
  database_unavailable: { status: 503, message: 'The database is unavailable. Try again.' },
  mail_unavailable: { status: 503, message: 'The mail server is unavailable. Try again.' },
  store_unavailable: { status: 503, message: 'The store is unavailable. Try again.' },
};

/** An error that is sent to the client. message replaces the code's default; cause is never sent. */
export class ApiError extends Error {
  constructor(code, { message, cause, retryAfterSec } = {}) {
    super(message ?? ERRORS_BY_CODE[code].message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ERRORS_BY_CODE[code].status;
    this.retryAfterSec = retryAfterSec;
  }
}

export function createInputError(field, problem) {
  return new ApiError('invalid_input', { message: `${field}: ${problem}` });
}
