const SELECT_PROGRESS_SQL = `
  SELECT series_id AS "seriesId", started_at AS "startedAt", completed_days AS "completedDays",
         state, to_char(last_completed_date, 'YYYY-MM-DD') AS "lastCompletedDate",
         updated_at AS "updatedAt"
  FROM series_progress`;

function convertRowToProgress(row) {
  return { ...row, startedAt: row.startedAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
}

export async function listSeriesProgress(database, accountId) {
  const { rows } = await database.query(
    `${SELECT_PROGRESS_SQL} WHERE account_id = $1 ORDER BY started_at, series_id`,
    [accountId],
  );
  return rows.map(convertRowToProgress);
}

export async function findSeriesProgress(database, accountId, seriesId) {
  const { rows } = await database.query(
    `${SELECT_PROGRESS_SQL} WHERE account_id = $1 AND series_id = $2`,
    [accountId, seriesId],
  );
  return rows.length > 0 ? convertRowToProgress(rows[0]) : null;
}

export async function upsertSeriesProgress(database, accountId, progress) {
  const { seriesId, startedAt, completedDays, state, lastCompletedDate, updatedAt } = progress;
  await database.query(
    `INSERT INTO series_progress
       (account_id, series_id, started_at, completed_days, state, last_completed_date, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (account_id, series_id) DO UPDATE
     SET started_at = excluded.started_at, completed_days = excluded.completed_days,
         state = excluded.state, last_completed_date = excluded.last_completed_date,
         updated_at = excluded.updated_at`,
    [accountId, seriesId, startedAt, completedDays, state, lastCompletedDate, updatedAt],
  );
}
