import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_REMINDERS } from '../profile/defaultReminders.js';
import { hasQuietHoursConflict } from './quietHours.js';

const NIGHT_SHIFT = { morning: '19:00', evening: '09:00' };

const CASES = [
  ['the default times', {}, false],
  ['a day time after the evening time', { day: '21:01' }, true],
  ['a day time before the morning time', { day: '07:29' }, true],
  ['a day time equal to the evening time', { day: '21:00' }, false],
  ['a day time equal to the morning time', { day: '07:30' }, false],
  ['a morning time after the day time', { morning: '14:00' }, true],
  ['a disabled day slot inside quiet hours', { day: '03:00', dayOn: false }, false],
  ['a night shift with the day time at 01:00', { ...NIGHT_SHIFT, day: '01:00' }, false],
  ['a night shift with the day time at 13:00', { ...NIGHT_SHIFT, day: '13:00' }, true],
  ['equal morning and evening times', { evening: '07:30' }, false],
];

for (const [description, changes, expected] of CASES) {
  test(`hasQuietHoursConflict returns ${expected} for ${description}`, () => {
    assert.equal(hasQuietHoursConflict({ ...DEFAULT_REMINDERS, ...changes }), expected);
  });
}
