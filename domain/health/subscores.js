export const MAX_SCORE = 100;
export const SLEEP_GOAL_MIN = 480;
export const STEP_GOAL = 8000;
export const TYPICAL_STRESS_SUBSCORE = 50;

const SLEEP_DURATION_POINTS = 70;
const SLEEP_EFFICIENCY_POINTS = 30;

function roundSubscore(points) {
  return Math.round(Math.min(MAX_SCORE, Math.max(0, points)));
}

/** Without an efficiency the duration carries all the points, so a basic tracker can reach 100. */
export function computeSleepSubscore({ sleepMin, sleepEfficiency }) {
  if (sleepMin === null) {
    return null;
  }
  if (sleepEfficiency === null) {
    return roundSubscore((sleepMin * MAX_SCORE) / SLEEP_GOAL_MIN);
  }
  return roundSubscore(
    (sleepMin * SLEEP_DURATION_POINTS) / SLEEP_GOAL_MIN + sleepEfficiency * SLEEP_EFFICIENCY_POINTS,
  );
}

/** 50 at the baseline and 100 at twice the baseline. An hrvMs of 0 is a missing value. */
export function computeStressSubscore({ hrvMs }, baselineHrvMs) {
  if (!hrvMs || baselineHrvMs === null) {
    return null;
  }
  return roundSubscore((hrvMs * TYPICAL_STRESS_SUBSCORE) / baselineHrvMs);
}

export function computeActivitySubscore({ steps }) {
  return steps === null ? null : roundSubscore((steps * MAX_SCORE) / STEP_GOAL);
}
