import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimeline, getPlayhead } from './timeline.js';

function buildFourSecondSteps(...actions) {
  return buildTimeline(actions.map((action) => ({ action, durationSec: 4 })));
}

function getBreathRanges({ steps }) {
  return steps.map(({ startBreath, endBreath }) => [startBreath, endBreath]);
}

test('a timeline lasts the sum of its steps', () => {
  assert.equal(buildFourSecondSteps('greet', 'rest', 'close').durationSec, 12);
});

test('the boundary between two steps belongs to the later step', () => {
  const timeline = buildFourSecondSteps('greet', 'rest');

  assert.equal(getPlayhead(timeline, 3.99).step.action, 'greet');
  assert.equal(getPlayhead(timeline, 4).step.action, 'rest');
});

test('a hold keeps the breath where the previous step left it', () => {
  const timeline = buildFourSecondSteps('inhale', 'hold', 'exhale', 'hold');

  assert.deepEqual(getBreathRanges(timeline), [
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ]);
});

test('an inhale before a top-up stops short of a full breath', () => {
  const timeline = buildFourSecondSteps('inhale', 'topUpInhale');

  assert.deepEqual(getBreathRanges(timeline), [
    [0, 0.72],
    [0.72, 1],
  ]);
});

test('repetitionIndex counts the earlier steps with the same action', () => {
  const { steps } = buildFourSecondSteps('traceUp', 'traceDown', 'traceUp');

  assert.deepEqual(
    steps.map(({ repetitionIndex }) => repetitionIndex),
    [0, 0, 1],
  );
});
