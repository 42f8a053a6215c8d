import { addDaysToDate } from '../time/localTime.js';
import { getHealthDayRange } from './healthDayRange.js';
import { computeHrvBaseline, HRV_BASELINE_DAY_COUNT } from './hrvBaseline.js';
import { computeScoreChange, computeScoreDays } from './score.js';

export const SCORE_HISTORY_DAY_COUNT = 30;
const COMPARISON_DAY_COUNT = 7;

/** The oldest charted score needs its own baseline. */
export const SCORE_INPUT_DAY_COUNT = SCORE_HISTORY_DAY_COUNT + HRV_BASELINE_DAY_COUNT;

/**
 * Returns the latest ScoreDay of the last 30 dates that has a total, with its change versus the
 * 7 days before it and the inputs that explain it. Returns null when no date has a total.
 */
export function summarizeLatestScore(healthDays, today) {
  const from = addDaysToDate(today, 1 - SCORE_HISTORY_DAY_COUNT - COMPARISON_DAY_COUNT);
  const scoreDays = computeScoreDays(healthDays, from, today);
  const index = scoreDays.findLastIndex(({ total }) => total !== null);
  if (index < COMPARISON_DAY_COUNT) {
    return null;
  }

  const scoreDay = scoreDays[index];
  const baselineFrom = addDaysToDate(scoreDay.date, -HRV_BASELINE_DAY_COUNT);
  const inputDays = getHealthDayRange(healthDays, baselineFrom, scoreDay.date);
  return {
    scoreDay,
    change: computeScoreChange(scoreDay, scoreDays.slice(index - COMPARISON_DAY_COUNT, index)),
    healthDay: inputDays.at(-1),
    hrvBaseline: computeHrvBaseline(inputDays.slice(0, -1)),
  };
}

/**
 * Returns what the score card shows: 'connect', 'reconnect', 'locked', 'empty' or 'score'.
 * healthAccess is 'notRequested', 'skipped', or the last result of the HealthSource.
 */
export function getScoreCardState({ healthAccess, hasEntitlement, hasScore }) {
  if (healthAccess === 'notRequested' || healthAccess === 'skipped') {
    return 'connect';
  }
  if (healthAccess !== 'granted') {
    return 'reconnect';
  }
  if (!hasEntitlement) {
    return 'locked';
  }
  return hasScore ? 'score' : 'empty';
}
