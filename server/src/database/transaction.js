/** Runs operation(client) in one transaction and returns its result. */
export async function runInTransaction(database, operation) {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back, even when the connection is unresponsive.
    client.release(true);
    throw error;
  }
}

/** Runs operation(client) read-only, with every query seeing the same snapshot. */
export function runInSnapshot(database, operation) {
  return runInTransaction(database, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return operation(client);
  });
}
