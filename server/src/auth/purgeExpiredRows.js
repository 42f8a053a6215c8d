import { millisecondsInHour } from 'date-fns/constants';

import { AUTH_TOKEN_IDLE_TIMEOUT_MS } from './authTokens.js';

const PURGE_INTERVAL_MS = millisecondsInHour;

export async function purgeExpiredRows(database, now) {
  await database.query('DELETE FROM one_time_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  await database.query('DELETE FROM auth_tokens WHERE last_used_at < $1', [
    new Date(now - AUTH_TOKEN_IDLE_TIMEOUT_MS),
  ]);
}

/** Purges now and then hourly, and returns a function that stops it. Every instance runs it. */
export function startPurging({ database, clock, logger }) {
  async function runPurge() {
    try {
      await purgeExpiredRows(database, clock.now());
    } catch ({ code, message }) {
      logger.error({ cause: { code, message } }, 'Purging expired rows failed');
    }
  }

  runPurge();
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}
