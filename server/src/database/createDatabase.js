import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Returns a pg Pool that survives dropped connections. poolOptions go to the Pool unchanged. */
export function createDatabase(databaseUrl, logger, poolOptions = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolOptions,
  });

  // An 'error' event without a listener ends the process. A client emits one when its connection
  // drops, and the pool repeats it if that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.warn({ code: error.code }, 'Database connection lost'));
  });
  pool.on('error', () => {});

  return pool;
}
