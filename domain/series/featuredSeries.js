function getLatestActiveSeries(availableSeries, seriesProgress) {
  const activeEntries = seriesProgress
    .filter(({ state }) => state === 'active')
    .map((progress) => ({
      series: availableSeries.find(({ id }) => id === progress.seriesId),
      progress,
    }))
    .filter(({ series }) => series !== undefined);
  activeEntries.sort(
    (first, second) => Date.parse(second.progress.updatedAt) - Date.parse(first.progress.updatedAt),
  );
  return activeEntries[0];
}

/** Ranks by the fraction of days that match a chosen concern, then by the chosen coach. */
function getSuggestedSeries({ availableSeries, classesById, profile }) {
  const matchesConcern = (classId) =>
    classesById[classId]?.concerns.some((concern) => profile.concerns.includes(concern));
  const suggestions = availableSeries.map((series) => ({
    series,
    matchRatio: series.classIds.filter(matchesConcern).length / series.days,
    matchesCoach: series.coachId === profile.coachId,
  }));
  suggestions.sort(
    (first, second) =>
      second.matchRatio - first.matchRatio || second.matchesCoach - first.matchesCoach,
  );
  return suggestions[0]?.series;
}

/**
 * Returns { series, progress, isSuggestion, isDoneToday } for Home's series card: the most recently
 * played active series, else an uncompleted one for the member's concerns, else null.
 */
export function getFeaturedSeries({ allSeries, seriesProgress, classesById, profile, today }) {
  const getProgress = (series) => seriesProgress.find(({ seriesId }) => seriesId === series.id);
  const availableSeries = allSeries.filter(
    (series) => !series.isWithdrawn && getProgress(series)?.state !== 'completed',
  );

  const active = getLatestActiveSeries(availableSeries, seriesProgress);
  if (active) {
    const isDoneToday = active.progress.lastCompletedDate === today;
    return { ...active, isSuggestion: false, isDoneToday };
  }

  const series = getSuggestedSeries({ availableSeries, classesById, profile });
  if (!series) {
    return null;
  }
  return { series, progress: getProgress(series), isSuggestion: true, isDoneToday: false };
}
