import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';
import { computeKeyedHash } from './keyedHash.js';

const SECONDS_PER_HOUR = 3_600;
const SECONDS_PER_DAY = 86_400;

/** Returns the limits on one-time codes. Their rows hold keyed hashes, never an address. */
export function createRateLimits({ database, signingSecret }) {
  function createRateLimit(name, maxCount, windowSec) {
    const limiter = new RateLimiterPostgres({
      storeClient: database,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSec,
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

  return {
    codesPerEmailAndIp: createRateLimit('codesPerEmailAndIp', 5, SECONDS_PER_HOUR),
    codesPerIp: createRateLimit('codesPerIp', 100, SECONDS_PER_HOUR),
    failuresPerEmail: createRateLimit('failuresPerEmail', 30, SECONDS_PER_DAY),
  };
}
