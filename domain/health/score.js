import { computeMean, computeSum } from '../history/aggregation.js';
import { addDaysToDate } from '../time/localTime.js';
import { getHealthDayRange } from './healthDayRange.js';
import { computeHrvBaseline, HRV_BASELINE_DAY_COUNT } from './hrvBaseline.js';
import {
  computeActivitySubscore,
  computeSleepSubscore,
  computeStressSubscore,
} from './subscores.js';

/** Percentages. Integer weights keep a total that falls on a rounding boundary exact. */
export const SUBSCORE_WEIGHTS = { sleep: 40, stress: 35, activity: 25 };
export const SUBSCORE_NAMES = Object.keys(SUBSCORE_WEIGHTS);

function computeWeightedMean(subscores, names) {
  const weightedSum = computeSum(names.map((name) => subscores[name] * SUBSCORE_WEIGHTS[name]));
  return weightedSum / computeSum(names.map((name) => SUBSCORE_WEIGHTS[name]));
}

/** A total over all three subscores rounds to nearest; a re-weighted total rounds down. */
function computeTotal(subscores) {
  const names = SUBSCORE_NAMES.filter((name) => subscores[name] !== null);
  if (names.length === 0) {
    return null;
  }
  const mean = computeWeightedMean(subscores, names);
  return names.length === SUBSCORE_NAMES.length ? Math.round(mean) : Math.floor(mean);
}

function listMissingInputs({ sleepMin, sleepEfficiency, hrvMs, steps }, hrvBaseline) {
  const inputs = { sleepMin, sleepEfficiency, hrvMs: hrvMs || null, hrvBaseline, steps };
  return Object.keys(inputs).filter((name) => inputs[name] === null);
}

function scoreHealthDay(healthDay, baselineHrvMs) {
  const subscores = {
    sleep: computeSleepSubscore(healthDay),
    stress: computeStressSubscore(healthDay, baselineHrvMs),
    activity: computeActivitySubscore(healthDay),
  };
  return {
    date: healthDay.date,
    ...subscores,
    total: computeTotal(subscores),
    inputsMissing: listMissingInputs(healthDay, baselineHrvMs),
  };
}

/** Returns one ScoreDay for each date (YYYY-MM-DD) from `from` to `to`. */
export function computeScoreDays(healthDays, from, to) {
  const days = getHealthDayRange(healthDays, addDaysToDate(from, -HRV_BASELINE_DAY_COUNT), to);
  return days.slice(HRV_BASELINE_DAY_COUNT).map((healthDay, index) => {
    const previousDays = days.slice(index, index + HRV_BASELINE_DAY_COUNT);
    return scoreHealthDay(healthDay, computeHrvBaseline(previousDays).hrvMs);
  });
}

export function computeScoreDay(healthDays, date) {
  return computeScoreDays(healthDays, date, date)[0];
}

/**
 * Returns the mean difference between scoreDay and each of previousScoreDays, or null when none is
 * comparable. Each difference covers only the subscores that both days have; otherwise the first
 * stress subscore, typically 50, would show as a drop.
 */
export function computeScoreChange(scoreDay, previousScoreDays) {
  const differences = previousScoreDays.flatMap((previousDay) => {
    const names = SUBSCORE_NAMES.filter(
      (name) => scoreDay[name] !== null && previousDay[name] !== null,
    );
    return names.length === 0
      ? []
      : [computeWeightedMean(scoreDay, names) - computeWeightedMean(previousDay, names)];
  });
  // `|| 0` normalizes the -0 that Math.round returns for a small negative mean.
  return differences.length === 0 ? null : Math.round(computeMean(differences)) || 0;
}
