import { NEXT_REVISION_SQL } from '../sync/paging.js';

/** Stores session, unless the stored record with its id has a later updatedAt. */
export async function upsertSession(database, accountId, session) {
  await database.query({
    name: 'upsertSession',
    text: `WITH ${NEXT_REVISION_SQL}
           INSERT INTO sessions
             (account_id, id, class_id, started_at, local_date, watched_sec, completed,
              mood_before, mood_after, updated_at, revision)
           SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, revision FROM next_revision
           ON CONFLICT (account_id, id) DO UPDATE
           SET class_id = excluded.class_id, started_at = excluded.started_at,
               local_date = excluded.local_date, watched_sec = excluded.watched_sec,
               completed = excluded.completed, mood_before = excluded.mood_before,
               mood_after = excluded.mood_after, updated_at = excluded.updated_at,
               revision = excluded.revision
           WHERE sessions.updated_at <= excluded.updated_at`,
    values: [
      accountId,
      session.id,
      session.classId,
      session.startedAt,
      session.localDate,
      session.watchedSec,
      session.completed,
      session.moodBefore,
      session.moodAfter,
      session.updatedAt,
    ],
  });
}

export async function listSessions(database, accountId, { afterRevision, limit }) {
  const { rows } = await database.query(
    `SELECT id, class_id AS "classId", started_at AS "startedAt",
            to_char(local_date, 'YYYY-MM-DD') AS "localDate", watched_sec AS "watchedSec",
            completed, mood_before AS "moodBefore", mood_after AS "moodAfter",
            updated_at AS "updatedAt", revision
     FROM sessions WHERE account_id = $1 AND revision > $2
     ORDER BY revision LIMIT $3`,
    [accountId, afterRevision, limit],
  );
  return rows;
}

export async function countSessions(database, accountId) {
  const { rows } = await database.query(
    'SELECT count(*)::integer AS "rowCount" FROM sessions WHERE account_id = $1',
    [accountId],
  );
  return rows[0].rowCount;
}
