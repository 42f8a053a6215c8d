export * from './buildHealthDays.js';
export * from './dayBounds.js';
export * from './healthDayRange.js';
export { HRV_BASELINE_DAY_COUNT } from './hrvBaseline.js';
export { computeScoreDay, computeScoreDays, SUBSCORE_NAMES, SUBSCORE_WEIGHTS } from './score.js';
export * from './scoreSummary.js';
export { summarizeSleep } from './sleep.js';
export { MAX_SCORE, SLEEP_GOAL_MIN, STEP_GOAL, TYPICAL_STRESS_SUBSCORE } from './subscores.js';
