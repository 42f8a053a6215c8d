/** Returns the id of email's account, creating the account on its first sign-in. */
export async function findOrCreateAccount(database, email, now) {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await database.query(
    `INSERT INTO accounts (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, now],
  );
  return rows[0].id;
}

export async function findAccountEmail(database, accountId) {
  const { rows } = await database.query('SELECT email FROM accounts WHERE id = $1', [accountId]);
  return rows[0]?.email ?? null;
}

/** Blocks the account's other writers until client's transaction ends. */
export async function lockAccount(client, accountId) {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
}

/** Cascades to every table with member data. Returns false when email has no account. */
export async function deleteAccountByEmail(database, email) {
  const { rowCount } = await database.query('DELETE FROM accounts WHERE email = $1', [email]);
  return rowCount > 0;
}
