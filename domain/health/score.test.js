import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildHealthDaysUntil } from '../tests/builders.js';
import { computeScoreDay, computeScoreDays } from './score.js';
import { getScoreCardState, summarizeLatestScore } from './scoreSummary.js';

const TODAY = '2026-05-12';

const repeatDay = (dayCount, metrics = {}) => Array(dayCount).fill(metrics);
const scoreToday = (...metricsList) =>
  computeScoreDay(buildHealthDaysUntil(TODAY, metricsList), TODAY);
const summarizeDays = (...metricsList) =>
  summarizeLatestScore(buildHealthDaysUntil(TODAY, metricsList), TODAY);

test('480 min at 0.9 efficiency and 4000 steps without a baseline total 78', () => {
  assert.deepEqual(scoreToday({ sleepMin: 480, sleepEfficiency: 0.9, steps: 4000 }), {
    date: TODAY,
    sleep: 97,
    stress: null,
    activity: 50,
    total: 78,
    inputsMissing: ['hrvMs', 'hrvBaseline'],
  });
});

test('a total of 68.8 over all three subscores rounds up', () => {
  const today = { sleepMin: 480, sleepEfficiency: 0.9, hrvMs: 40, steps: 4000 };

  assert.equal(scoreToday(...repeatDay(5, { hrvMs: 40 }), today).total, 69);
});

test('a date without data has no total and lists every input as missing', () => {
  assert.deepEqual(computeScoreDay([], TODAY), {
    date: TODAY,
    sleep: null,
    stress: null,
    activity: null,
    total: null,
    inputsMissing: ['sleepMin', 'sleepEfficiency', 'hrvMs', 'hrvBaseline', 'steps'],
  });
});

test('sleep without an efficiency scores the duration alone', () => {
  assert.equal(scoreToday({ sleepMin: 360 }).sleep, 75);
});

test('sleep is capped at 100', () => {
  assert.equal(scoreToday({ sleepMin: 660, sleepEfficiency: 0.95 }).sleep, 100);
});

test('activity is capped at 100', () => {
  assert.equal(scoreToday({ steps: 20000 }).activity, 100);
});

test('a subscore of 0 counts towards the total', () => {
  assert.equal(scoreToday({ sleepMin: 480, steps: 10 }).total, 61);
});

test('resting heart rate alone gives no score', () => {
  assert.equal(scoreToday({ restingHr: 58 }).total, null);
});

for (const [hrvMs, expected] of [
  [20, 25],
  [40, 50],
  [48, 60],
  [200, 100],
  [0, null],
]) {
  test(`an HRV of ${hrvMs} against a baseline of 40 gives stress ${expected}`, () => {
    assert.equal(scoreToday(...repeatDay(5, { hrvMs: 40 }), { hrvMs }).stress, expected);
  });
}

test("four earlier HRV values and today's give no baseline", () => {
  assert.equal(scoreToday(...repeatDay(5, { hrvMs: 40 })).stress, null);
});

test('an HRV of 0 does not count towards the baseline', () => {
  assert.equal(scoreToday({ hrvMs: 0 }, ...repeatDay(5, { hrvMs: 40 })).stress, null);
});

test('the baseline is a median, so an outlier does not move it', () => {
  const earlierDays = [9, 38, 39, 41, 42, 300].map((hrvMs) => ({ hrvMs }));

  assert.equal(scoreToday(...earlierDays, { hrvMs: 40 }).stress, 50);
});

test('the baseline includes the 14th date before the scored date', () => {
  assert.equal(
    scoreToday(...repeatDay(5, { hrvMs: 40 }), ...repeatDay(9), { hrvMs: 40 }).stress,
    50,
  );
});

test('the baseline excludes the 15th date before the scored date', () => {
  const { stress } = scoreToday(...repeatDay(5, { hrvMs: 40 }), ...repeatDay(10), { hrvMs: 40 });

  assert.equal(stress, null);
});

test('computeScoreDay accepts healthDays in any order', () => {
  const days = buildHealthDaysUntil(TODAY, [
    ...repeatDay(5, { hrvMs: 40 }),
    { hrvMs: 48 },
  ]).reverse();

  assert.equal(computeScoreDay(days, TODAY).stress, 60);
});

test('computeScoreDays returns each date once across a DST transition', () => {
  const dates = computeScoreDays([], '2026-10-24', '2026-10-26').map(({ date }) => date);

  assert.deepEqual(dates, ['2026-10-24', '2026-10-25', '2026-10-26']);
});

test('the change is the mean difference from the earlier days that have a score', () => {
  assert.equal(summarizeDays({ steps: 4000 }, {}, { steps: 5600 }, { steps: 6400 }).change, 20);
});

test('the change ignores the eighth day before', () => {
  assert.equal(summarizeDays({ steps: 80 }, ...repeatDay(8, { steps: 8000 })).change, 0);
});

test('the change is 0 on the first day with a stress subscore when nothing else differs', () => {
  const metrics = { sleepMin: 480, sleepEfficiency: 0.9, hrvMs: 40, steps: 8000 };

  const { scoreDay, change } = summarizeDays(...repeatDay(6, metrics));

  assert.deepEqual({ stress: scoreDay.stress, change }, { stress: 50, change: 0 });
});

test('a change just below zero is 0, not -0', () => {
  assert.equal(summarizeDays({ steps: 4080 }, ...repeatDay(4, { steps: 4000 })).change, 0);
});

test('the change is null when no earlier day shares a subscore', () => {
  assert.equal(summarizeDays({ steps: 4000 }, { sleepMin: 480 }).change, null);
});

test("summarizeLatestScore returns yesterday's score while today has no data", () => {
  assert.equal(summarizeDays({ steps: 4000 }, {}).scoreDay.date, '2026-05-11');
});

test('summarizeLatestScore returns null when the last 30 dates have no data', () => {
  assert.equal(summarizeDays({ steps: 4000 }, ...repeatDay(30)), null);
});

test('summarizeLatestScore counts the days that the baseline still needs', () => {
  assert.deepEqual(summarizeDays(...repeatDay(3, { sleepMin: 420, hrvMs: 40 })).hrvBaseline, {
    hrvMs: null,
    dayCount: 2,
    missingDayCount: 3,
  });
});

for (const [healthAccess, hasEntitlement, hasScore, expected] of [
  ['notRequested', true, false, 'connect'],
  ['skipped', false, false, 'connect'],
  ['denied', false, true, 'reconnect'],
  ['updateRequired', true, true, 'reconnect'],
  ['granted', false, true, 'locked'],
  ['granted', true, false, 'empty'],
  ['granted', true, true, 'score'],
]) {
  const input = { healthAccess, hasEntitlement, hasScore };
  test(`getScoreCardState returns ${expected} for ${JSON.stringify(input)}`, () => {
    assert.equal(getScoreCardState(input), expected);
  });
}

const metricsListArbitrary = fc.array(
  fc.record({
    sleepMin: fc.option(fc.nat(1440)),
    sleepEfficiency: fc.option(fc.nat(1000).map((perMille) => perMille / 1000)),
    hrvMs: fc.option(fc.nat(3000).map((tenths) => tenths / 10)),
    steps: fc.option(fc.nat(30000)),
  }),
  { minLength: 1, maxLength: 20, size: 'max' },
);

function assertForAnyScoreDay(predicate) {
  fc.assert(
    fc.property(metricsListArbitrary, (metricsList) => predicate(scoreToday(...metricsList))),
    { seed: 1, numRuns: 1000 },
  );
}

test('every score is null or an integer from 0 to 100', () => {
  assertForAnyScoreDay(({ sleep, stress, activity, total }) =>
    [sleep, stress, activity, total].every(
      (score) => score === null || (Number.isInteger(score) && score >= 0 && score <= 100),
    ),
  );
});

test('the total lies between the lowest and the highest subscore', () => {
  assertForAnyScoreDay(({ sleep, stress, activity, total }) => {
    const subscores = [sleep, stress, activity].filter((score) => score !== null);
    return subscores.length === 0
      ? total === null
      : total >= Math.min(...subscores) && total <= Math.max(...subscores);
  });
});
