import { millisecondsInMinute } from 'date-fns/constants';

import { computeSum, groupByProperty } from '../history/aggregation.js';
import { getLocalDate } from '../time/localTime.js';

const MAX_PERIOD_GAP_MS = 120 * millisecondsInMinute;
const ASLEEP_STAGES = new Set(['asleep', 'light', 'deep', 'rem']);

/** Joins intervals that overlap or are at most maxGapMs apart. */
function clusterIntervals(intervals, maxGapMs) {
  const clusters = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const cluster = clusters.at(-1);
    if (cluster && interval.startMs - cluster.endMs <= maxGapMs) {
      cluster.endMs = Math.max(cluster.endMs, interval.endMs);
      cluster.intervals.push(interval);
    } else {
      clusters.push({ startMs: interval.startMs, endMs: interval.endMs, intervals: [interval] });
    }
  }
  return clusters;
}

function measureUnionMs(intervals) {
  return computeSum(clusterIntervals(intervals, 0).map(({ startMs, endMs }) => endMs - startMs));
}

/** The recorded offset takes precedence, so travel does not move earlier nights. */
function getWakeDate({ endMs, intervals }, timezone) {
  const utcOffsetMin = intervals.findLast(
    (interval) => interval.utcOffsetMin !== null,
  )?.utcOffsetMin;
  return utcOffsetMin === undefined
    ? getLocalDate(endMs, timezone)
    : new Date(endMs + utcOffsetMin * millisecondsInMinute).toISOString().slice(0, 10);
}

function measurePeriod(cluster, timezone) {
  const { startMs, endMs, intervals } = cluster;
  const asleepIntervals = intervals.filter(({ stage }) => ASLEEP_STAGES.has(stage));
  const awakeIntervals = intervals.filter(({ stage }) => stage === 'awake');
  const isEstimate = asleepIntervals.length === 0;

  // Adding the awake intervals before subtracting them removes only the time that they overlap.
  const coveredMs = measureUnionMs(
    isEstimate ? intervals : [...asleepIntervals, ...awakeIntervals],
  );
  const sleepMs = coveredMs - measureUnionMs(awakeIntervals);

  // A source that writes only 'asleep' does not record waking, and would always read as 100%.
  const hasEfficiency = !isEstimate && intervals.some(({ stage }) => stage !== 'asleep');

  return {
    date: getWakeDate(cluster, timezone),
    startMs,
    endMs,
    isEstimate,
    sleepMin: Math.round(sleepMs / millisecondsInMinute),
    sleepEfficiency: hasEfficiency ? sleepMs / (endMs - startMs) : null,
  };
}

function findSleepPeriods(samples, timezone) {
  const intervals = samples
    .map(({ sourceId, stage, startAt, endAt, utcOffsetMin = null }) => ({
      sourceId,
      stage,
      utcOffsetMin,
      startMs: Date.parse(startAt),
      endMs: Date.parse(endAt),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);

  return [...groupByProperty(intervals, 'sourceId').values()]
    .flatMap((sourceIntervals) => clusterIntervals(sourceIntervals, MAX_PERIOD_GAP_MS))
    .map((cluster) => measurePeriod(cluster, timezone))
    .filter(({ sleepMin }) => sleepMin > 0);
}

function overlapsMeasuredPeriod(period, periods) {
  return periods.some(
    (other) => !other.isEstimate && other.startMs < period.endMs && period.startMs < other.endMs,
  );
}

/** Returns the period with the most sleep for each wake date, oldest first, with its bounds. */
export function findMainSleepPeriods(samples, timezone) {
  const periods = findSleepPeriods(samples, timezone);
  const longestFirst = periods
    .filter((period) => !period.isEstimate || !overlapsMeasuredPeriod(period, periods))
    .sort(
      (first, second) =>
        second.sleepMin - first.sleepMin ||
        (second.sleepEfficiency ?? 0) - (first.sleepEfficiency ?? 0),
    );

  return [...groupByProperty(longestFirst, 'date').values()]
    .map(([longestPeriod]) => longestPeriod)
    .sort((first, second) => first.endMs - second.endMs);
}

/**
 * Returns { date, sleepMin, sleepEfficiency } for each night. A sample is
 * { sourceId, stage, startAt, endAt, utcOffsetMin? } with ISO instants, and stage is 'inBed',
 * 'awake', 'asleep', 'light', 'deep' or 'rem'.
 */
export function summarizeSleep(samples, timezone) {
  return findMainSleepPeriods(samples, timezone).map(({ date, sleepMin, sleepEfficiency }) => ({
    date,
    sleepMin,
    sleepEfficiency,
  }));
}
