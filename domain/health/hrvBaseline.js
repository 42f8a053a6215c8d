import { computeMedian } from '../history/aggregation.js';

export const HRV_BASELINE_DAY_COUNT = 14;
const MIN_HRV_DAY_COUNT = 5;

/**
 * Returns the baseline for the date after previousDays, which holds one HealthDay per date. hrvMs
 * is null until missingDayCount more of the last 14 dates have an HRV.
 */
export function computeHrvBaseline(previousDays) {
  const values = previousDays
    .slice(-HRV_BASELINE_DAY_COUNT)
    .map(({ hrvMs }) => hrvMs)
    .filter((hrvMs) => hrvMs > 0);
  const missingDayCount = Math.max(0, MIN_HRV_DAY_COUNT - values.length);
  return {
    hrvMs: missingDayCount === 0 ? computeMedian(values) : null,
    dayCount: values.length,
    missingDayCount,
  };
}
