/**
 * Blocks other publishes until client's transaction ends, and returns this publish's timestamp.
 * It is later than the previous one even if the database's clock has moved back.
 */
export async function lockCatalog(client) {
  const { rows } = await client.query(
    `SELECT greatest(clock_timestamp(), updated_at + interval '1 millisecond') AS "updatedAt"
     FROM catalog_state FOR UPDATE`,
  );
  return rows[0].updatedAt.toISOString();
}

async function upsertCoaches(client, coaches, updatedAt) {
  await client.query(
    `INSERT INTO coaches (id, name, specialty, bio, photo_url, updated_at)
     SELECT *, $2::timestamptz
     FROM json_to_recordset($1) AS (id text, name text, specialty text, bio text, "photoUrl" text)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, specialty = excluded.specialty, bio = excluded.bio,
         photo_url = excluded.photo_url, updated_at = excluded.updated_at`,
    [JSON.stringify(coaches), updatedAt],
  );
}

async function upsertClasses(client, classes, updatedAt) {
  await client.query(
    `INSERT INTO classes
       (id, title, coach_id, duration_sec, technique, concerns, causes, video_path, thumb_path,
        captions_path, is_free, is_withdrawn, published_at, updated_at)
     SELECT *, $2::timestamptz
     FROM json_to_recordset($1) AS (
       id text, title text, "coachId" text, "durationSec" integer, technique text, concerns text[],
       causes text[], "videoPath" text, "thumbPath" text, "captionsPath" text, "isFree" boolean,
       "isWithdrawn" boolean, "publishedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE
     SET title = excluded.title, coach_id = excluded.coach_id,
         duration_sec = excluded.duration_sec, technique = excluded.technique,
         concerns = excluded.concerns, causes = excluded.causes, video_path = excluded.video_path,
         thumb_path = excluded.thumb_path, captions_path = excluded.captions_path,
         is_free = excluded.is_free, is_withdrawn = excluded.is_withdrawn,
         published_at = excluded.published_at, updated_at = excluded.updated_at`,
    [JSON.stringify(classes), updatedAt],
  );
}

async function upsertSeries(client, series, updatedAt) {
  await client.query(
    `INSERT INTO series (id, title, description, coach_id, class_ids, is_withdrawn, updated_at)
     SELECT *, $2::timestamptz
     FROM json_to_recordset($1) AS (
       id text, title text, description text, "coachId" text, "classIds" text[],
       "isWithdrawn" boolean)
     ON CONFLICT (id) DO UPDATE
     SET title = excluded.title, description = excluded.description, coach_id = excluded.coach_id,
         class_ids = excluded.class_ids, is_withdrawn = excluded.is_withdrawn,
         updated_at = excluded.updated_at`,
    [JSON.stringify(series), updatedAt],
  );
}

export async function writeCatalogRecords(client, { coaches, classes, series }, updatedAt) {
  await upsertCoaches(client, coaches, updatedAt);
  await upsertClasses(client, classes, updatedAt);
  await upsertSeries(client, series, updatedAt);
  await client.query('UPDATE catalog_state SET updated_at = $1', [updatedAt]);
  await client.query('INSERT INTO catalog_publishes (published_at) VALUES ($1)', [updatedAt]);
}
