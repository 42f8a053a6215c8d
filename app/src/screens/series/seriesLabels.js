import { countCompletedSeriesDays } from '@leeway/domain';

/** Returns '8 days' before the first day is completed, and then '1 of 8 days'. */
export function formatDayCount(series, progress) {
  const completedDayCount = countCompletedSeriesDays(series, progress);
  return completedDayCount > 0
    ? `${completedDayCount} of ${series.days} days`
    : `${series.days} days`;
}

export function getSeriesAccessibilityLabel({ series, progress, isLocked }) {
  return [series.title, formatDayCount(series, progress), isLocked && 'locked']
    .filter(Boolean)
    .join(', ');
}
