import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EXERCISES } from '../../library/exercises/index.js';
import { getArmJoints } from '../coach/armKinematics.js';
import { getShoulderJoint } from '../coach/torso.js';
import { createShot } from '../scenes/shot.js';
import { getPose } from './poses.js';
import { buildTimeline, getPlayhead } from './timeline.js';

const SHOTS = EXERCISES.map(createShot);
const SAMPLE_INTERVAL_SEC = 0.05;
const MAX_TRANSITION_SEC = 3;

function getWrists({ coach, timeline }, timeSec) {
  const pose = getPose(coach, getPlayhead(timeline, timeSec));
  const shoulder = getShoulderJoint(coach.appearance, pose);
  return [pose.leftArm, pose.rightArm].map((arm) => getArmJoints(shoulder, arm).wrist);
}

/** Returns the longest distance that a wrist moves between two samples as step begins. */
function getMaxWristDistance(shot, step) {
  const samples = Array.from({ length: MAX_TRANSITION_SEC / SAMPLE_INTERVAL_SEC }, (_, index) =>
    getWrists(shot, step.startSec + (index - 1) * SAMPLE_INTERVAL_SEC),
  );
  const distances = samples
    .slice(1)
    .flatMap((wrists, index) =>
      wrists.map(({ x, y }, side) =>
        Math.hypot(x - samples[index][side].x, y - samples[index][side].y),
      ),
    );
  return Math.max(...distances);
}

test('every step in the library has a pose of finite numbers', () => {
  for (const { exercise, coach, timeline } of SHOTS) {
    for (const step of timeline.steps) {
      const playhead = getPlayhead(timeline, step.startSec + step.durationSec / 2);
      const { leftArm, rightArm, ...body } = getPose(coach, playhead);

      const values = [body, leftArm, rightArm].flatMap(Object.values);
      assert.ok(values.every(Number.isFinite), `${exercise.id}: ${step.action}`);
    }
  }
});

test('no wrist jumps during a transition between two steps', () => {
  for (const shot of SHOTS) {
    for (const step of shot.timeline.steps.slice(1)) {
      const distance = getMaxWristDistance(shot, step);

      assert.ok(distance < 35, `${shot.exercise.id}: ${step.action} moves a wrist by ${distance}`);
    }
  }
});

test('the coach keeps their eyes open while inhaling in a panic exercise', () => {
  const { coach } = SHOTS.find(({ exercise }) => exercise.concerns.includes('panic'));
  const playhead = getPlayhead(buildTimeline([{ action: 'inhale', durationSec: 4 }]), 1);

  assert.equal(getPose(coach, playhead).eyeOpenness, 0.92);
});

test('an unknown action throws an error that names it', () => {
  const playhead = getPlayhead(buildTimeline([{ action: 'juggle', durationSec: 4 }]), 0);

  assert.throws(() => getPose(SHOTS[0].coach, playhead), /received juggle/);
});
