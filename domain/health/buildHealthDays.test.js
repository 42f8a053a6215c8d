import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildHealthDays } from './buildHealthDays.js';
import { listDayBounds } from './dayBounds.js';
import { replaceHealthDayRange } from './healthDayRange.js';

const NIGHT = {
  sourceId: 'watch',
  stage: 'light',
  startAt: '2026-05-11T23:00+02:00',
  endAt: '2026-05-12T07:00+02:00',
};

function createSamples(valuesByTime, sourceId = 'watch') {
  return Object.entries(valuesByTime).map(([time, value]) => ({
    sourceId,
    at: `2026-05-12T${time}+02:00`,
    value,
  }));
}

function buildDays(samples) {
  return buildHealthDays({
    samples: { sleep: [], hrv: [], restingHr: [], steps: [], ...samples },
    from: '2026-05-11',
    to: '2026-05-12',
    timezone: 'Europe/Berlin',
  });
}

test('hrvMs comes from the source with the most samples during sleep', () => {
  const hrv = [
    ...createSamples({ '01:30': 80, '02:30': 90 }, 'app'),
    ...createSamples({ '01:00': 40, '02:00': 42, '03:00': 44 }),
  ];

  assert.equal(buildDays({ sleep: [NIGHT], hrv })[0].hrvMs, 42);
});

test('hrvMs comes from the first sourceId in sort order when the sample counts are equal', () => {
  const hrv = [...createSamples({ '01:00': 40 }), ...createSamples({ '02:00': 80 }, 'ring')];

  assert.equal(buildDays({ sleep: [NIGHT], hrv })[0].hrvMs, 80);
});

test('hrvMs includes a sample at the wake instant and excludes daytime samples', () => {
  const hrv = createSamples({ '07:00': 55, '14:00': 25 });

  assert.equal(buildDays({ sleep: [NIGHT], hrv })[0].hrvMs, 55);
});

test("hrvMs is the calendar day's median when no sample is during sleep", () => {
  const hrv = createSamples({ '09:00': 30, '14:00': 40 });

  assert.equal(buildDays({ sleep: [NIGHT], hrv })[0].hrvMs, 35);
});

test('hrvMs ignores samples of 0', () => {
  const hrv = createSamples({ '01:00': 0, '02:00': 0, '03:00': 46 });

  assert.equal(buildDays({ sleep: [NIGHT], hrv })[0].hrvMs, 46);
});

test("restingHr is the day's latest value, rounded", () => {
  const restingHr = createSamples({ '20:00': 57.6, '08:00': 62 });

  assert.equal(buildDays({ restingHr })[0].restingHr, 58);
});

test('steps at local midnight belong only to the date that starts then', () => {
  const days = buildDays({ steps: createSamples({ '00:00': 800 }) });

  assert.deepEqual(days, [
    {
      date: '2026-05-12',
      sleepMin: null,
      sleepEfficiency: null,
      hrvMs: null,
      restingHr: null,
      steps: 800,
    },
  ]);
});

test('buildHealthDays omits dates without data', () => {
  assert.deepEqual(buildDays({ steps: createSamples({ '00:00': 0 }) }), []);
});

test('a date whose midnight is skipped by DST starts at 01:00', () => {
  const [{ startMs }] = listDayBounds('2026-09-06', '2026-09-06', 'America/Santiago');

  assert.equal(startMs, Date.parse('2026-09-06T01:00-03:00'));
});

test('replaceHealthDayRange replaces only the dates in the range', () => {
  const storedDays = ['09', '10', '11', '13'].map((day) => ({ date: `2026-05-${day}`, steps: 1 }));

  const days = replaceHealthDayRange(storedDays, {
    from: '2026-05-10',
    to: '2026-05-12',
    days: [{ date: '2026-05-11', steps: 2 }],
  });

  assert.deepEqual(days, [
    { date: '2026-05-09', steps: 1 },
    { date: '2026-05-11', steps: 2 },
    { date: '2026-05-13', steps: 1 },
  ]);
});
