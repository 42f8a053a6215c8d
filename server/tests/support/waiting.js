import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Polls getResult() until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, description) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}

/** Waits until a query in this database waits for a lock, and returns its backend's process id. */
export function waitForBlockedQuery(database) {
  return waitUntil(async () => {
    const { rows } = await database.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows[0]?.pid;
  }, 'a query is blocked');
}
