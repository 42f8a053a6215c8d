/** Returns the account's subscriptions from the given stores, the one that expires last first. */
export async function listSubscriptions(database, accountId, stores) {
  const { rows } = await database.query(
    `SELECT store, subscription_id AS "subscriptionId", product_id AS "productId",
            is_active AS "isActive", expires_at AS "expiresAt", next_check_at AS "nextCheckAt"
     FROM subscriptions
     WHERE account_id = $1 AND store = ANY($2)
     ORDER BY expires_at DESC NULLS LAST`,
    [accountId, stores],
  );
  return rows;
}

/** Stores a verified subscription. It leaves another account only when allowTransfer is true. */
export async function upsertSubscription(database, accountId, subscription, { allowTransfer }) {
  const { store, subscriptionId, productId, isActive, expiresAt, nextCheckAt } = subscription;
  await database.query(
    `INSERT INTO subscriptions
       (store, subscription_id, account_id, product_id, is_active, expires_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (store, subscription_id) DO UPDATE SET
       account_id = CASE WHEN $8 THEN excluded.account_id ELSE subscriptions.account_id END,
       product_id = excluded.product_id,
       is_active = excluded.is_active,
       expires_at = excluded.expires_at,
       next_check_at = excluded.next_check_at`,
    [store, subscriptionId, accountId, productId, isActive, expiresAt, nextCheckAt, allowTransfer],
  );
}

/** Stores the result of a recheck. It leaves account_id alone, so it cannot undo a transfer. */
export async function updateSubscription(database, subscription) {
  const { store, subscriptionId, productId, isActive, expiresAt, nextCheckAt } = subscription;
  await database.query(
    `UPDATE subscriptions
     SET product_id = $3, is_active = $4, expires_at = $5, next_check_at = $6
     WHERE store = $1 AND subscription_id = $2`,
    [store, subscriptionId, productId, isActive, expiresAt, nextCheckAt],
  );
}

export async function deleteSubscription(database, { store, subscriptionId }) {
  await database.query('DELETE FROM subscriptions WHERE store = $1 AND subscription_id = $2', [
    store,
    subscriptionId,
  ]);
}
