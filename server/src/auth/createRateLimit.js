import { secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/errors.js';
import { computeKeyedHash } from './keyedHash.js';

/** Returns a limit of maxCount uses per subject and window. Its rows hold only keyed hashes. */
export function createRateLimit({ database, signingSecret }, { name, maxCount, windowHours }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowHours * secondsInHour,
  });

  /** Counts one use by subject, and throws rate_limited when that exceeds maxCount. */
  async function consumePoint(subject) {
    try {
      await limiter.consume(computeKeyedHash(signingSecret, name, subject));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError('rate_limited', { retryAfterSec });
      }
      throw rejection;
    }
  }

  async function refundPoint(subject) {
    await limiter.reward(computeKeyedHash(signingSecret, name, subject));
  }

  return { consumePoint, refundPoint };
}
