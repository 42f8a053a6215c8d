/** Returns the time of the last publish that changed anything, as an ISO instant. */
export async function getCatalogUpdatedAt(database) {
  const { rows } = await database.query({
    name: 'getCatalogUpdatedAt',
    text: 'SELECT updated_at AS "updatedAt" FROM catalog_state',
  });
  return rows[0].updatedAt.toISOString();
}

export async function hasCatalogPublish(database, publishedAt) {
  const { rowCount } = await database.query(
    'SELECT FROM catalog_publishes WHERE published_at = $1',
    [publishedAt],
  );
  return rowCount > 0;
}

/** Returns the records changed after updatedSince, in order of first publication. */
export async function listCatalogRecords(database, updatedSince = '-infinity') {
  const coaches = await database.query(
    `SELECT id, name, specialty, bio, photo_url AS "photoUrl"
     FROM coaches WHERE updated_at > $1 ORDER BY sort_order`,
    [updatedSince],
  );
  const classes = await database.query(
    `SELECT id, title, coach_id AS "coachId", duration_sec AS "durationSec", technique, concerns,
            causes, video_path AS "videoPath", thumb_path AS "thumbPath",
            captions_path AS "captionsPath", is_free AS "isFree", is_withdrawn AS "isWithdrawn",
            published_at AS "publishedAt"
     FROM classes WHERE updated_at > $1 ORDER BY sort_order`,
    [updatedSince],
  );
  const series = await database.query(
    `SELECT id, title, description, coach_id AS "coachId", cardinality(class_ids) AS days,
            class_ids AS "classIds", is_withdrawn AS "isWithdrawn"
     FROM series WHERE updated_at > $1 ORDER BY sort_order`,
    [updatedSince],
  );
  return {
    coaches: coaches.rows,
    classes: classes.rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() })),
    series: series.rows,
  };
}

export async function findSeriesDayCount(database, seriesId) {
  const { rows } = await database.query(
    'SELECT cardinality(class_ids) AS "dayCount" FROM series WHERE id = $1',
    [seriesId],
  );
  return rows[0]?.dayCount ?? null;
}
