import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOON } from '../tests/builders.js';
import { getNextUpdatedAt, isNewerRecord } from './updatedAt.js';

test('the first write of a record is stamped with now', () => {
  assert.equal(getNextUpdatedAt(undefined, NOON), '2026-03-10T12:00:00.000Z');
});

test('updatedAt increases when the clock has gone back', () => {
  const previousRecord = { updatedAt: '2026-03-10T13:00:00.000Z' };

  assert.equal(getNextUpdatedAt(previousRecord, NOON), '2026-03-10T13:00:00.001Z');
});

test('a Profile that was never written does not replace a written one', () => {
  assert.equal(isNewerRecord({ updatedAt: null }, { updatedAt: NOON.toISOString() }), false);
});
