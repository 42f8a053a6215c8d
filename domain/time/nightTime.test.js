import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isNightTime } from './nightTime.js';

for (const [time, expected] of [
  ['19:59', false],
  ['20:00', true],
  ['04:59', true],
  ['05:00', false],
]) {
  test(`isNightTime is ${expected} at ${time}`, () => {
    assert.equal(isNightTime(new Date(`2026-03-10T${time}:00+09:00`), 'Asia/Tokyo'), expected);
  });
}
