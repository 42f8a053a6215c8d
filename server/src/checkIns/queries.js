import { NEXT_REVISION_SQL } from '../sync/paging.js';

/** Stores checkIn, unless the stored record with its id has a later updatedAt. */
export async function upsertCheckIn(database, accountId, checkIn) {
  const { id, at, localDate, mood, stress, source, updatedAt } = checkIn;
  await database.query({
    name: 'upsertCheckIn',
    text: `WITH ${NEXT_REVISION_SQL}
           INSERT INTO check_ins
             (account_id, id, at, local_date, mood, stress, source, updated_at, revision)
           SELECT $1, $2, $3, $4, $5, $6, $7, $8, revision FROM next_revision
           ON CONFLICT (account_id, id) DO UPDATE
           SET at = excluded.at, local_date = excluded.local_date, mood = excluded.mood,
               stress = excluded.stress, source = excluded.source,
               updated_at = excluded.updated_at, revision = excluded.revision
           WHERE check_ins.updated_at <= excluded.updated_at`,
    values: [accountId, id, at, localDate, mood, stress, source, updatedAt],
  });
}

export async function listCheckIns(database, accountId, { afterRevision, limit }) {
  const { rows } = await database.query(
    `SELECT id, at, to_char(local_date, 'YYYY-MM-DD') AS "localDate", mood, stress, source,
            updated_at AS "updatedAt", revision
     FROM check_ins WHERE account_id = $1 AND revision > $2
     ORDER BY revision LIMIT $3`,
    [accountId, afterRevision, limit],
  );
  return rows;
}

export async function countCheckIns(database, accountId) {
  const { rows } = await database.query(
    'SELECT count(*)::integer AS "rowCount" FROM check_ins WHERE account_id = $1',
    [accountId],
  );
  return rows[0].rowCount;
}
