import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from '../../components/formatting';
import { NetworkError } from '../../services/errors';

function formatRetryDelay(retryAfterSec) {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSec / secondsInMinute));
  return minuteCount < minutesInHour
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / minutesInHour), 'hour');
}

/**
 * Returns { kind, message } for an ApiError or a NetworkError. kind is 'input' when the field needs
 * correcting, 'rateLimit', or 'transient' when the same request may succeed on a retry.
 */
export function describeSignInError(error) {
  if (error instanceof NetworkError) {
    return { kind: 'transient', message: 'We couldn’t reach Leeway. Check your connection.' };
  }
  switch (error.code) {
    case 'invalid_input':
      return { kind: 'input', message: 'Enter an email address like name@example.com.' };
    case 'invalid_code':
      return {
        kind: 'input',
        message: 'That code is wrong or has expired. Check your latest email, or get a new code.',
      };
    case 'rate_limited':
      return {
        kind: 'rateLimit',
        message: `Too many attempts. You can try again in ${formatRetryDelay(error.retryAfterSec)}.`,
      };
    case 'mail_unavailable':
      return { kind: 'transient', message: 'We couldn’t send the email just now.' };
    default:
      return { kind: 'transient', message: 'Something went wrong on our side.' };
  }
}
