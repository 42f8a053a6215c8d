import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isSessionCompleted } from './completion.js';

test('exactly 80% of the duration completes a Session', () => {
  assert.equal(isSessionCompleted({ watchedSec: 24, durationSec: 30 }), true);
});

test('one second under 80% does not complete a Session', () => {
  assert.equal(isSessionCompleted({ watchedSec: 23, durationSec: 30 }), false);
});
