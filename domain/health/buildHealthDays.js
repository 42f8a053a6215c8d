import { computeMedian, computeSum, groupByProperty } from '../history/aggregation.js';
import { listDayBounds } from './dayBounds.js';
import { findMainSleepPeriods } from './sleep.js';

/** Health stores write 0 for a value that was not measured. */
function parseMeasurements(samples) {
  return samples
    .filter(({ value }) => value > 0)
    .map(({ sourceId, at, value }) => ({ sourceId, atMs: Date.parse(at), value }))
    .sort((first, second) => first.atMs - second.atMs);
}

function filterByDay(measurements, { startMs, endMs }) {
  return measurements.filter(({ atMs }) => atMs >= startMs && atMs < endMs);
}

/** The end is inclusive, because some wearables stamp the night's HRV at the wake instant. */
function filterBySleepPeriod(measurements, { startMs, endMs }) {
  return measurements.filter(({ atMs }) => atMs >= startMs && atMs <= endMs);
}

/** Sources measure HRV differently (SDNN or RMSSD), so their values are never mixed. */
function filterByLargestSource(measurements) {
  const [largestGroup = []] = [...groupByProperty(measurements, 'sourceId').values()].sort(
    (first, second) =>
      second.length - first.length || (first[0].sourceId < second[0].sourceId ? -1 : 1),
  );
  return largestGroup;
}

function computeHrvMs(measurements, dayBounds, sleepPeriod) {
  const duringSleep = sleepPeriod ? filterBySleepPeriod(measurements, sleepPeriod) : [];
  const candidates = duringSleep.length > 0 ? duringSleep : filterByDay(measurements, dayBounds);
  return computeMedian(filterByLargestSource(candidates).map(({ value }) => value));
}

function getLatestRestingHr(measurements, dayBounds) {
  const latest = filterByDay(measurements, dayBounds).at(-1);
  return latest ? Math.round(latest.value) : null;
}

function countSteps(measurements, dayBounds) {
  const values = filterByDay(measurements, dayBounds).map(({ value }) => value);
  return Math.round(computeSum(values)) || null;
}

function hasAnyMetric({ sleepMin, hrvMs, restingHr, steps }) {
  return [sleepMin, hrvMs, restingHr, steps].some((metric) => metric !== null);
}

/**
 * Returns a HealthDay for each date from `from` to `to` that has data. samples.sleep is the input
 * of summarizeSleep. samples.hrv (ms), samples.restingHr (bpm) and samples.steps hold
 * { at, value }, and HRV also sourceId. Steps must be the store's deduplicated aggregates.
 */
export function buildHealthDays({ samples, from, to, timezone }) {
  const sleepPeriods = findMainSleepPeriods(samples.sleep, timezone);
  const hrv = parseMeasurements(samples.hrv);
  const restingHr = parseMeasurements(samples.restingHr);
  const steps = parseMeasurements(samples.steps);

  return listDayBounds(from, to, timezone)
    .map((dayBounds) => {
      const sleepPeriod = sleepPeriods.find(({ date }) => date === dayBounds.date);
      return {
        date: dayBounds.date,
        sleepMin: sleepPeriod?.sleepMin ?? null,
        sleepEfficiency: sleepPeriod?.sleepEfficiency ?? null,
        hrvMs: computeHrvMs(hrv, dayBounds, sleepPeriod),
        restingHr: getLatestRestingHr(restingHr, dayBounds),
        steps: countSteps(steps, dayBounds),
      };
    })
    .filter(hasAnyMetric);
}
