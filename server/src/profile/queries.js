import { DEFAULT_REMINDERS } from '@leeway/domain';

import { ApiError } from '../http/errors.js';

/** Creates the Profile of an account that has none. */
export async function insertEmptyProfile(database, accountId) {
  await database.query(
    'INSERT INTO profiles (account_id, reminders) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [accountId, DEFAULT_REMINDERS],
  );
}

/** Throws unauthorized when the account was deleted after the request was authenticated. */
export async function getProfile(database, accountId) {
  const { rows } = await database.query(
    `SELECT id, id AS "authSubject", created_at AS "createdAt", concerns, causes,
            coach_id AS "coachId", timezone, reminders, health_connected AS "healthConnected",
            push_token AS "pushToken", updated_at AS "updatedAt"
     FROM profiles JOIN accounts ON accounts.id = profiles.account_id
     WHERE account_id = $1`,
    [accountId],
  );
  if (rows.length === 0) {
    throw new ApiError('unauthorized');
  }
  return rows[0];
}

/**
 * Stores profile, unless the stored one has a later updatedAt. A stored updatedAt more than a day
 * after now came from a wrong clock and does not count, or it would block every edit until then.
 */
export async function updateProfile(database, accountId, profile, now) {
  await database.query(
    `UPDATE profiles
     SET concerns = $2, causes = $3, coach_id = $4, timezone = $5, reminders = $6,
         health_connected = $7, push_token = $8, updated_at = $9
     WHERE account_id = $1
       AND (updated_at IS NULL OR updated_at <= $9
            OR updated_at > $10::timestamptz + interval '1 day')`,
    [
      accountId,
      profile.concerns,
      profile.causes,
      profile.coachId,
      profile.timezone,
      profile.reminders,
      profile.healthConnected,
      profile.pushToken,
      profile.updatedAt,
      now,
    ],
  );
}
