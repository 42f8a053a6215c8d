/** Returns the number (from 1) of the first incomplete day, or null. progress may be undefined. */
export function getNextSeriesDay(series, progress) {
  for (let dayNumber = 1; dayNumber <= series.days; dayNumber += 1) {
    if (!progress?.completedDays.includes(dayNumber)) {
      return dayNumber;
    }
  }
  return null;
}

/** Returns 'completed', 'next' or 'locked'. Only a locked day cannot be played. */
export function getSeriesDayStatus(series, progress, dayNumber) {
  if (progress?.completedDays.includes(dayNumber)) {
    return 'completed';
  }
  return dayNumber === getNextSeriesDay(series, progress) ? 'next' : 'locked';
}

/** Ignores days past the end, which remain when a series is republished with fewer days. */
export function countCompletedSeriesDays(series, progress) {
  return progress?.completedDays.filter((dayNumber) => dayNumber <= series.days).length ?? 0;
}

function getStateAfterPlaying(series, progress) {
  return getNextSeriesDay(series, progress) === null ? 'completed' : 'active';
}

/** Returns the SeriesProgress after the member plays a day, which starts or resumes the series. */
export function activateSeriesProgress({ series, progress, now }) {
  return {
    seriesId: series.id,
    startedAt: now.toISOString(),
    completedDays: [],
    lastCompletedDate: null,
    ...progress,
    state: getStateAfterPlaying(series, progress),
  };
}

/**
 * Returns the SeriesProgress with its next day completed by session, or null when the session
 * does not count: only the completed class of the next incomplete day of an active series does.
 */
export function advanceSeriesProgress({ series, progress, session }) {
  const dayNumber = getNextSeriesDay(series, progress);
  const isNextClass = dayNumber !== null && series.classIds[dayNumber - 1] === session.classId;
  const isActive = progress.state === 'active' && !series.isWithdrawn;
  if (!isActive || !session.completed || !isNextClass) {
    return null;
  }
  const completedDays = [...progress.completedDays, dayNumber];
  return {
    ...progress,
    completedDays,
    lastCompletedDate: session.localDate,
    state: getStateAfterPlaying(series, { completedDays }),
  };
}

/**
 * Merges two copies of one SeriesProgress. The completed days are their union. Whether the series
 * was left comes from the copy with the later updatedAt, and from `second` when neither is later.
 */
export function mergeSeriesProgress(first, second, dayCount) {
  const latest = Date.parse(first.updatedAt) > Date.parse(second.updatedAt) ? first : second;
  const completedDays = [...new Set([...first.completedDays, ...second.completedDays])];
  completedDays.sort((firstDay, secondDay) => firstDay - secondDay);
  const completedDates = [first.lastCompletedDate, second.lastCompletedDate].filter(Boolean);
  const state = getStateAfterPlaying({ days: dayCount }, { completedDays });
  return {
    ...latest,
    startedAt: [first.startedAt, second.startedAt].sort()[0],
    completedDays,
    lastCompletedDate: completedDates.sort().at(-1) ?? null,
    state: state === 'active' && latest.state === 'abandoned' ? 'abandoned' : state,
  };
}
