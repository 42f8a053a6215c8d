export async function replaceCode(database, { emailHash, purpose, codeHash }, expiresAt) {
  await database.query(
    `INSERT INTO one_time_codes (email_hash, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, purpose, codeHash, expiresAt],
  );
}

/** Counts one attempt, locks the row, and returns true when codeHash matches a valid code. */
export async function recordCodeAttempt(client, codeRecord, { maxAttemptCount, now }) {
  const { rows } = await client.query(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND purpose = $2 AND attempt_count < $4 AND expires_at > $5
     RETURNING code_hash = $3 AS "isMatch"`,
    [codeRecord.emailHash, codeRecord.purpose, codeRecord.codeHash, maxAttemptCount, now],
  );
  return rows[0]?.isMatch ?? false;
}

export async function deleteCode(database, { emailHash, purpose }) {
  await database.query('DELETE FROM one_time_codes WHERE email_hash = $1 AND purpose = $2', [
    emailHash,
    purpose,
  ]);
}

export async function deleteCodesByEmailHash(database, emailHash) {
  await database.query('DELETE FROM one_time_codes WHERE email_hash = $1', [emailHash]);
}

export async function insertAuthToken(database, { tokenHash, accountId, now }) {
  await database.query(
    'INSERT INTO auth_tokens (token_hash, account_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, accountId, now],
  );
}

export async function findAuthToken(database, tokenHash) {
  const { rows } = await database.query({
    name: 'findAuthToken',
    text: `SELECT account_id AS "accountId", last_used_at AS "lastUsedAt"
           FROM auth_tokens WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}

export async function updateAuthTokenLastUse(database, tokenHash, now) {
  await database.query('UPDATE auth_tokens SET last_used_at = $2 WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);
}

export async function deleteAuthToken(database, tokenHash) {
  await database.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
}
