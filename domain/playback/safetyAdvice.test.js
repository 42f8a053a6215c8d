import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSafetyAdvice } from './safetyAdvice.js';

test('a stress class has only the general caution', () => {
  assert.deepEqual(getSafetyAdvice({ concerns: ['stress'] }), [
    'Never practise while driving or in water. Stop if you feel dizzy, in pain or more distressed.',
  ]);
});

test('a panic class adds the advice on urgent care', () => {
  assert.match(getSafetyAdvice({ concerns: ['stress', 'panic'] })[1], /urgent medical care/);
});
