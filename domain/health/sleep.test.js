import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { summarizeSleep } from './sleep.js';

const TIMEZONE = 'Europe/Berlin';

/** Parses 'HH:mm' on 2026-05-12 in Berlin; a leading '<' selects the day before. */
function parseInstant(time) {
  return time.startsWith('<') ? `2026-05-11T${time.slice(1)}+02:00` : `2026-05-12T${time}+02:00`;
}

/** Parses comma-separated 'stage start..end' entries. */
function parseSamples(sourceId, description) {
  return description.split(', ').map((entry) => {
    const [stage, start, end] = entry.split(/ |\.\./);
    return { sourceId, stage, startAt: parseInstant(start), endAt: parseInstant(end) };
  });
}

const NIGHT_CASES = [
  {
    title: 'does not sum two trackers',
    sources: {
      watch: 'light <23:00..03:00, awake 03:00..03:30, rem 03:30..07:00',
      ring: 'asleep <23:20..06:20',
    },
    expected: { sleepMin: 450, sleepEfficiency: 0.9375 },
  },
  {
    title: 'derives the efficiency from stages when there is no inBed sample',
    sources: { watch: 'light <22:40..02:00, awake 02:00..02:50, rem 02:50..07:00' },
    expected: { sleepMin: 450, sleepEfficiency: 0.9 },
  },
  {
    title: 'estimates the duration from inBed fragments',
    sources: { phone: 'inBed <23:00..02:00, inBed 02:30..06:30' },
    expected: { sleepMin: 420, sleepEfficiency: null },
  },
  {
    title: 'counts the light, deep and rem stages as sleep',
    sources: { watch: 'light 00:00..03:00, deep 03:00..04:00, rem 04:00..06:00' },
    expected: { sleepMin: 360, sleepEfficiency: 1 },
  },
  {
    title: 'does not split a night at midnight',
    sources: { watch: 'light <22:00..<23:30, deep <23:30..00:30, rem 00:30..06:00' },
    expected: { sleepMin: 480, sleepEfficiency: 1 },
  },
  {
    title: 'excludes a nap',
    sources: { watch: 'inBed <23:00..07:00, light <23:30..06:30, asleep 15:00..15:45' },
    expected: { sleepMin: 420, sleepEfficiency: 0.875 },
  },
  {
    title: 'gives no efficiency to a source with only generic asleep samples',
    sources: { ring: 'asleep <23:00..03:00, asleep 03:30..06:30' },
    expected: { sleepMin: 420, sleepEfficiency: null },
  },
  {
    title: 'prefers a measured period to a longer estimate that overlaps it',
    sources: { phone: 'inBed <22:00..08:00', watch: 'light 00:00..06:00' },
    expected: { sleepMin: 360, sleepEfficiency: 1 },
  },
  {
    title: 'prefers an estimated night to a measured nap',
    sources: { phone: 'inBed <23:00..07:00', watch: 'light 15:00..15:45' },
    expected: { sleepMin: 480, sleepEfficiency: null },
  },
  {
    title: 'counts duplicate and nested samples once',
    sources: { watch: 'asleep 00:00..06:00, asleep 00:00..06:00, deep 01:00..02:00' },
    expected: { sleepMin: 360, sleepEfficiency: 1 },
  },
  {
    title: 'subtracts an awake sample inside an asleep sample',
    sources: { band: 'asleep <23:00..07:00, awake 03:00..04:00' },
    expected: { sleepMin: 420, sleepEfficiency: 0.875 },
  },
  {
    title: 'joins samples that are 120 minutes apart',
    sources: { watch: 'light 00:00..02:00, light 04:00..08:00' },
    expected: { sleepMin: 360, sleepEfficiency: 0.75 },
  },
  {
    title: 'separates samples that are 121 minutes apart',
    sources: { watch: 'light 00:00..01:59, light 04:00..08:00' },
    expected: { sleepMin: 240, sleepEfficiency: 1 },
  },
  {
    title: "counts a night worker's daytime sleep",
    sources: { watch: 'light 09:00..16:00' },
    expected: { sleepMin: 420, sleepEfficiency: 1 },
  },
  {
    title: 'ignores a sample that ends before it starts',
    sources: { watch: 'light 00:00..06:00, deep 07:00..06:30' },
    expected: { sleepMin: 360, sleepEfficiency: 1 },
  },
];

for (const { title, sources, expected } of NIGHT_CASES) {
  test(`summarizeSleep ${title}`, () => {
    const samples = Object.entries(sources).flatMap((entry) => parseSamples(...entry));

    assert.deepEqual(summarizeSleep(samples, TIMEZONE), [{ date: '2026-05-12', ...expected }]);
  });
}

test('summarizeSleep returns no night for awake samples alone', () => {
  assert.deepEqual(summarizeSleep(parseSamples('watch', 'awake 01:00..02:00'), TIMEZONE), []);
});

test('summarizeSleep counts elapsed time across a DST transition', () => {
  const sample = {
    sourceId: 'watch',
    stage: 'light',
    startAt: '2026-10-24T23:00+02:00',
    endAt: '2026-10-25T07:00+01:00',
  };

  assert.deepEqual(summarizeSleep([sample], TIMEZONE), [
    { date: '2026-10-25', sleepMin: 540, sleepEfficiency: 1 },
  ]);
});

test('summarizeSleep dates a night by a recorded offset of 0', () => {
  const sample = {
    sourceId: 'band',
    stage: 'inBed',
    startAt: '2026-05-11T23:00Z',
    endAt: '2026-05-12T06:00Z',
    utcOffsetMin: 0,
  };

  assert.equal(summarizeSleep([sample], 'America/Los_Angeles')[0].date, '2026-05-12');
});

const sampleArbitrary = fc
  .record({
    sourceId: fc.constantFrom('watch', 'ring', 'phone'),
    stage: fc.constantFrom('inBed', 'awake', 'asleep', 'light', 'deep', 'rem'),
    startMin: fc.nat(4000),
    durationMin: fc.nat(500),
  })
  .map(({ sourceId, stage, startMin, durationMin }) => ({
    sourceId,
    stage,
    startAt: new Date(Date.UTC(2026, 4, 10, 0, startMin)).toISOString(),
    endAt: new Date(Date.UTC(2026, 4, 10, 0, startMin + durationMin)).toISOString(),
  }));

test('summarizeSleep gives the same nights for reordered and duplicated samples', () => {
  fc.assert(
    fc.property(fc.array(sampleArbitrary, { maxLength: 20 }), (samples) => {
      const rewrittenSamples = [...samples, ...samples].reverse();

      assert.deepEqual(
        summarizeSleep(rewrittenSamples, TIMEZONE),
        summarizeSleep(samples, TIMEZONE),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
