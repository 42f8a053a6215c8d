import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBreathingStep, getBreathStartSec } from './breathingTimeline.js';

for (const [elapsedSec, expected] of [
  [0, { phase: 'inhale', breathNumber: 1, phaseRemainingSec: 4 }],
  [3, { phase: 'inhale', breathNumber: 1, phaseRemainingSec: 1 }],
  [4, { phase: 'exhale', breathNumber: 1, phaseRemainingSec: 6 }],
  [10, { phase: 'inhale', breathNumber: 2, phaseRemainingSec: 4 }],
  [59, { phase: 'exhale', breathNumber: 6, phaseRemainingSec: 1 }],
]) {
  test(`at ${elapsedSec} s the phase is ${expected.phase} of breath ${expected.breathNumber}`, () => {
    assert.deepEqual(getBreathingStep(elapsedSec), expected);
  });
}

test('at 60 s the guide has ended', () => {
  assert.equal(getBreathingStep(60), null);
});

test('the breath that contains 27 s starts at 20 s', () => {
  assert.equal(getBreathStartSec(27), 20);
});
