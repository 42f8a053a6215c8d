import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToDate, getLocalDate, getLocalMinuteOfDay, resolveLocalTime } from './localTime.js';

test('the local date is ahead of the UTC date in Auckland', () => {
  assert.equal(getLocalDate(new Date('2026-03-10T12:00:00Z'), 'Pacific/Auckland'), '2026-03-11');
});

test('the local time follows a half-hour offset', () => {
  assert.equal(getLocalMinuteOfDay(new Date('2026-03-10T00:00:00Z'), 'Asia/Kolkata'), 330);
});

test('a time inside a 30-minute DST gap resolves to the end of the gap', () => {
  assert.deepEqual(
    resolveLocalTime('2027-10-03', '02:10', 'Australia/Lord_Howe'),
    new Date('2027-10-03T02:30+11:00'),
  );
});

test('subtracting a day from 1 March gives the leap day', () => {
  assert.equal(addDaysToDate('2028-03-01', -1), '2028-02-29');
});
