export async function upsertFavourite(database, accountId, { classId, addedAt }) {
  await database.query(
    `INSERT INTO favourites (account_id, class_id, added_at) VALUES ($1, $2, $3)
     ON CONFLICT (account_id, class_id) DO UPDATE SET added_at = excluded.added_at`,
    [accountId, classId, addedAt],
  );
}

export async function deleteFavourite(database, accountId, classId) {
  await database.query('DELETE FROM favourites WHERE account_id = $1 AND class_id = $2', [
    accountId,
    classId,
  ]);
}

export async function listFavourites(database, accountId) {
  const { rows } = await database.query(
    `SELECT class_id AS "classId", added_at AS "addedAt"
     FROM favourites WHERE account_id = $1 ORDER BY added_at, class_id`,
    [accountId],
  );
  return rows;
}
