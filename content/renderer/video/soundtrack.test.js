import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimeline } from '../animation/timeline.js';
import { SAMPLE_RATE, synthesizeSoundtrack } from './soundtrack.js';

/** Returns the pitch of the first and the last second of a step, from its zero crossings. */
function measurePitchesHz(action) {
  const samples = synthesizeSoundtrack({
    exercise: { coachId: 'maya', scene: 'coach' },
    timeline: buildTimeline([{ action, durationSec: 4 }]),
  });
  return [samples.subarray(0, SAMPLE_RATE), samples.subarray(-SAMPLE_RATE)].map(
    (second) => second.filter((sample, index) => sample > 0 && second[index - 1] <= 0).length,
  );
}

test('the tone rises during an inhale', () => {
  const [startHz, endHz] = measurePitchesHz('inhale');

  assert.ok(endHz - startHz > 80, `${startHz} Hz to ${endHz} Hz`);
});

test('the tone falls during an exhale', () => {
  const [startHz, endHz] = measurePitchesHz('exhale');

  assert.ok(startHz - endHz > 80, `${startHz} Hz to ${endHz} Hz`);
});
