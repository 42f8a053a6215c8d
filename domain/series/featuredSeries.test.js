import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getFeaturedSeries } from './featuredSeries.js';

function buildProgress(seriesId, overrides) {
  return { seriesId, state: 'active', updatedAt: '2026-03-01T09:00:00.000Z', ...overrides };
}

function getFeaturedFor(seriesProgress) {
  const concerns = ['anger', 'stress', 'panic'];
  return getFeaturedSeries({
    allSeries: concerns.map((concern) => ({ id: concern, days: 1, classIds: [concern] })),
    classesById: Object.fromEntries(concerns.map((concern) => [concern, { concerns: [concern] }])),
    profile: { concerns: ['stress'], coachId: 'maya' },
    seriesProgress,
    today: '2026-03-10',
  });
}

test('the most recently played active series is featured', () => {
  const featured = getFeaturedFor([
    buildProgress('anger'),
    buildProgress('panic', { updatedAt: '2026-03-02T09:00:00.000Z' }),
    buildProgress('stress', { updatedAt: '2026-03-03T09:00:00.000Z', state: 'abandoned' }),
  ]);

  assert.equal(featured.series.id, 'panic');
});

test('a series with a day completed today is done for today', () => {
  const featured = getFeaturedFor([buildProgress('anger', { lastCompletedDate: '2026-03-10' })]);

  assert.equal(featured.isDoneToday, true);
});

test("without an active series, one for the member's concerns is suggested", () => {
  const { series, isSuggestion } = getFeaturedFor([]);

  assert.deepEqual({ id: series.id, isSuggestion }, { id: 'stress', isSuggestion: true });
});

test('nothing is featured when every series is completed', () => {
  const seriesProgress = ['anger', 'stress', 'panic'].map((seriesId) =>
    buildProgress(seriesId, { state: 'completed' }),
  );

  assert.equal(getFeaturedFor(seriesProgress), null);
});
