import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addMonthsToMonth,
  buildCalendarMonth,
  computeStreak,
  summarizeCheckInDays,
} from './index.js';

function createSessions(localDates, completed = true) {
  return localDates.map((localDate) => ({ localDate, completed, watchedSec: 40 }));
}

function buildMonth(overrides) {
  return buildCalendarMonth({
    month: '2026-05',
    sessions: [],
    checkIns: [],
    firstWeekday: 1,
    ...overrides,
  });
}

const listDaysOfMonth = (week) => week.map((day) => day?.dayOfMonth ?? null);

for (const [title, localDates, expected] of [
  ['is 0 without Sessions', [], 0],
  ['counts consecutive dates that end today', ['2026-05-11', '2026-05-12'], 2],
  ['counts consecutive dates that end yesterday', ['2026-05-10', '2026-05-11'], 2],
  ['is 0 after a whole date without a class', ['2026-05-09', '2026-05-10'], 0],
  ['stops at a gap', ['2026-05-09', '2026-05-11', '2026-05-12'], 2],
  ['counts a date with two classes once', ['2026-05-12', '2026-05-12'], 1],
  ['ignores a later date recorded before westward travel', ['2026-05-12', '2026-05-13'], 1],
]) {
  test(`the streak ${title}`, () => {
    assert.equal(computeStreak(createSessions(localDates), '2026-05-12').dayCount, expected);
  });
}

test('an incomplete Session today does not extend the streak', () => {
  const sessions = [...createSessions(['2026-05-11']), ...createSessions(['2026-05-12'], false)];

  assert.deepEqual(computeStreak(sessions, '2026-05-12'), { dayCount: 1, includesToday: false });
});

for (const localDates of [
  ['2026-03-28', '2026-03-29', '2026-03-30'],
  ['2026-10-24', '2026-10-25', '2026-10-26'],
]) {
  test(`the streak continues across the DST transition on ${localDates[1]}`, () => {
    assert.equal(computeStreak(createSessions(localDates), localDates[2]).dayCount, 3);
  });
}

test('summarizeCheckInDays returns the mean of each date in the range, and null for a gap', () => {
  const checkIns = [
    { localDate: '2026-05-10', mood: 1, stress: 1 },
    { localDate: '2026-05-12', mood: 2, stress: 5 },
    { localDate: '2026-05-12', mood: 3, stress: 3 },
  ];

  assert.deepEqual(summarizeCheckInDays(checkIns, '2026-05-11', '2026-05-12'), [
    { date: '2026-05-11', mood: null, stress: null },
    { date: '2026-05-12', mood: 2.5, stress: 4 },
  ]);
});

test('a month that starts on Friday has four empty cells in a week that starts on Monday', () => {
  assert.deepEqual(listDaysOfMonth(buildMonth().weeks[0]), [null, null, null, null, 1, 2, 3]);
});

test('a month that ends on Sunday gets a sixth week when weeks start on Sunday', () => {
  const { weeks } = buildMonth({ firstWeekday: 0 });

  assert.deepEqual(listDaysOfMonth(weeks[5]), [31, null, null, null, null, null, null]);
});

test('February has 29 days in a leap year', () => {
  assert.equal(buildMonth({ month: '2028-02' }).weeks.flat().filter(Boolean).length, 29);
});

test('a calendar day counts its completed classes and its CheckIns', () => {
  const { weeks } = buildMonth({
    sessions: createSessions(['2026-05-04', '2026-05-04']),
    checkIns: [{ localDate: '2026-05-04' }],
  });

  assert.deepEqual(weeks[1][0], {
    date: '2026-05-04',
    dayOfMonth: 4,
    classCount: 2,
    checkInCount: 1,
  });
});

test("the totals cover only the month's completed Sessions", () => {
  const sessions = [
    ...createSessions(['2026-04-30', '2026-05-01', '2026-05-31', '2026-05-31', '2026-06-01']),
    ...createSessions(['2026-05-15'], false),
  ];

  assert.deepEqual(buildMonth({ sessions }).totals, {
    dayCount: 2,
    classCount: 3,
    watchedSec: 120,
  });
});

test('addMonthsToMonth crosses a year boundary', () => {
  assert.equal(addMonthsToMonth('2027-01', -1), '2026-12');
});
