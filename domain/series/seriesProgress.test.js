import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSession, NOON as now } from '../tests/builders.js';
import {
  activateSeriesProgress,
  advanceSeriesProgress,
  countCompletedSeriesDays,
  getSeriesDayStatus,
  mergeSeriesProgress,
} from './seriesProgress.js';

const series = { id: 'series', days: 3, classIds: ['day-1', 'day-2', 'day-3'] };

function buildProgress(completedDays, overrides) {
  return {
    seriesId: 'series',
    startedAt: '2026-03-01T09:00:00.000Z',
    completedDays,
    lastCompletedDate: null,
    state: 'active',
    updatedAt: '2026-03-02T09:00:00.000Z',
    ...overrides,
  };
}

function advanceWithClass(progress, classId, sessionFields) {
  return advanceSeriesProgress({ series, progress, session: buildSession(classId, sessionFields) });
}

test('after day 1, day 2 is next and day 3 is locked', () => {
  const statuses = [1, 2, 3].map((day) => getSeriesDayStatus(series, buildProgress([1]), day));

  assert.deepEqual(statuses, ['completed', 'next', 'locked']);
});

test('days past the end of a shortened series are not counted', () => {
  assert.equal(countCompletedSeriesDays(series, buildProgress([1, 2, 3, 4])), 3);
});

test('playing day 1 starts the series', () => {
  assert.deepEqual(activateSeriesProgress({ series, progress: undefined, now }), {
    seriesId: 'series',
    startedAt: '2026-03-10T12:00:00.000Z',
    completedDays: [],
    lastCompletedDate: null,
    state: 'active',
  });
});

test('playing an abandoned series resumes it with its days', () => {
  const progress = buildProgress([1], { state: 'abandoned' });

  assert.deepEqual(activateSeriesProgress({ series, progress, now }), buildProgress([1]));
});

test("completing the next day's class completes that day", () => {
  assert.deepEqual(
    advanceWithClass(buildProgress([1]), 'day-2'),
    buildProgress([1, 2], { lastCompletedDate: '2026-03-09' }),
  );
});

test('completing the last day completes the series', () => {
  assert.equal(advanceWithClass(buildProgress([1, 2]), 'day-3').state, 'completed');
});

test("completing a later day's class changes nothing", () => {
  assert.equal(advanceWithClass(buildProgress([1]), 'day-3'), null);
});

test('an incomplete Session changes nothing', () => {
  assert.equal(advanceWithClass(buildProgress([1]), 'day-2', { completed: false }), null);
});

test('a Session does not advance an abandoned series', () => {
  assert.equal(advanceWithClass(buildProgress([1], { state: 'abandoned' }), 'day-2'), null);
});

test('a Session does not advance a withdrawn series', () => {
  const advancedProgress = advanceSeriesProgress({
    series: { ...series, isWithdrawn: true },
    progress: buildProgress([1, 2]),
    session: buildSession('day-3'),
  });

  assert.equal(advancedProgress, null);
});

test('merging takes the union of the completed days', () => {
  const merged = mergeSeriesProgress(buildProgress([2, 10]), buildProgress([1, 2]), 30);

  assert.deepEqual(merged.completedDays, [1, 2, 10]);
});

test('merging completes the series when the union has every day', () => {
  const abandoned = buildProgress([3], { state: 'abandoned' });

  assert.equal(mergeSeriesProgress(buildProgress([1, 2]), abandoned, 3).state, 'completed');
});

test('merging takes the state of the later write', () => {
  const later = buildProgress([1], { state: 'abandoned', updatedAt: '2026-03-03T09:00:00.000Z' });

  assert.equal(mergeSeriesProgress(later, buildProgress([1]), 3).state, 'abandoned');
});
