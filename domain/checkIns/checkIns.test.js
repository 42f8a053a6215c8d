import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCheckIn, buildSession, NOON as now } from '../tests/builders.js';
import {
  getLatestCheckIn,
  getMoodBefore,
  getOverwritableCheckIn,
  isDistressed,
} from './checkIns.js';

test('a Home check-in from 29 minutes ago is overwritten', () => {
  const checkIn = buildCheckIn('2026-03-10T11:31:00.000Z');

  assert.equal(getOverwritableCheckIn({ checkIns: [checkIn], now }), checkIn);
});

test('an overwrite does not extend the 30 minutes', () => {
  const checkIn = buildCheckIn('2026-03-10T11:30:00.000Z', {
    updatedAt: '2026-03-10T11:55:00.000Z',
  });

  assert.equal(getOverwritableCheckIn({ checkIns: [checkIn], now }), null);
});

test('a post-class check-in is never overwritten', () => {
  const checkIn = buildCheckIn('2026-03-10T11:59:00.000Z', { source: 'postClass' });

  assert.equal(getOverwritableCheckIn({ checkIns: [checkIn], now }), null);
});

test('a check-in dated after now is not overwritten when the clock has gone back', () => {
  const checkIn = buildCheckIn('2026-03-11T09:00:00.000Z');

  assert.equal(getOverwritableCheckIn({ checkIns: [checkIn], now }), null);
});

test('an overwritten check-in is the latest when it was answered last', () => {
  const checkIns = [
    buildCheckIn('2026-03-10T11:30:00.000Z', { mood: 5, updatedAt: '2026-03-10T11:50:00.000Z' }),
    buildCheckIn('2026-03-10T11:40:00.000Z', { mood: 2, source: 'postClass' }),
  ];

  assert.equal(getLatestCheckIn(checkIns, now).mood, 5);
});

test('a check-in made while the clock was a year ahead does not hide the following one', () => {
  const checkIns = [
    buildCheckIn('2026-03-10T11:30:00.000Z', { mood: 5 }),
    buildCheckIn('2027-03-09T09:00:00.000Z', { mood: 1 }),
  ];

  assert.equal(getLatestCheckIn(checkIns, now).mood, 5);
});

test('a check-in from a phone whose clock is 2 minutes ahead is the latest', () => {
  const checkIn = buildCheckIn('2026-03-10T12:02:00.000Z');

  assert.equal(getLatestCheckIn([checkIn], now), checkIn);
});

test('moodBefore is null when the only mood is dated tomorrow', () => {
  const checkIns = [buildCheckIn('2026-03-11T12:00:00.000Z')];

  assert.equal(getMoodBefore({ checkIns, sessions: [], now }), null);
});

test('moodBefore is the mood of a check-in from 2 hours ago', () => {
  const checkIns = [buildCheckIn('2026-03-10T10:00:00.000Z', { mood: 2 })];

  assert.equal(getMoodBefore({ checkIns, sessions: [], now }), 2);
});

test('moodBefore is null when the latest mood is older than 2 hours', () => {
  const checkIns = [buildCheckIn('2026-03-10T09:59:00.000Z')];

  assert.equal(getMoodBefore({ checkIns, sessions: [], now }), null);
});

test('moodBefore is the mood after the previous class when that answer is the latest', () => {
  const checkIns = [buildCheckIn('2026-03-10T11:00:00.000Z', { mood: 2 })];
  const sessions = [buildSession('class', { moodAfter: 4, updatedAt: '2026-03-10T11:30:00.000Z' })];

  assert.equal(getMoodBefore({ checkIns, sessions, now }), 4);
});

for (const [mood, stress, expected] of [
  [1, null, true],
  [3, 5, true],
  [2, 4, false],
]) {
  test(`isDistressed is ${expected} for mood ${mood} and stress ${stress}`, () => {
    assert.equal(isDistressed({ mood, stress }), expected);
  });
}
