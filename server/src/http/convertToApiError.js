import { ZodError } from 'zod';

import { getViolatedForeignKeyColumn, isDatabaseUnavailable } from '../database/databaseErrors.js';
import { ApiError, createInputError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

const CATALOG_FIELDS_BY_COLUMN = { class_id: 'classId', coach_id: 'coachId' };

const CODES_BY_HTTP_STATUS = {
  404: 'not_found',
  412: 'precondition_failed',
  413: 'body_too_large',
  416: 'range_not_satisfiable',
};

function convertValidationError(error) {
  const message = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
  return new ApiError('invalid_input', { message });
}

/** Converts a 4xx error from the router, the body parser or sendFile. */
function convertExpressError(error) {
  if (error.status in CODES_BY_HTTP_STATUS) {
    return new ApiError(CODES_BY_HTTP_STATUS[error.status]);
  }
  return error instanceof URIError
    ? createInputError('path', 'has invalid percent-encoding')
    : createInputError('body', 'must be a JSON object in UTF-8');
}

/** Returns the ApiError that the client receives for any thrown error. */
export function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return convertValidationError(error);
  }
  if (error.status >= 400 && error.status < 500) {
    return convertExpressError(error);
  }

  const column = getViolatedForeignKeyColumn(error);
  if (column === 'account_id') {
    // The account was deleted after this request was authenticated.
    return new ApiError('unauthorized');
  }
  if (column in CATALOG_FIELDS_BY_COLUMN) {
    return createInputError(CATALOG_FIELDS_BY_COLUMN[column], 'is not in the catalog');
  }

  const code = isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error';
  return new ApiError(code, { cause: error });
}
