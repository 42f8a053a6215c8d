/** Returns 'free' when a published free class uses the video, 'unknown' when no class does. */
export async function findVideoAccess(database, fileName) {
  const { rows } = await database.query(
    `SELECT CASE bool_or(is_free AND NOT is_withdrawn)
              WHEN true THEN 'free' WHEN false THEN 'paid' ELSE 'unknown'
            END AS access
     FROM classes WHERE video_path = $1`,
    [fileName],
  );
  return rows[0].access;
}
