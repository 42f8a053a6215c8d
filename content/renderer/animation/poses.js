import { solveArmAngles } from '../coach/armKinematics.js';
import { NEUTRAL_POSES } from '../coach/neutralPose.js';
import { getShoulderJoint } from '../coach/torso.js';
import { easeInOut, getSineWave, interpolateNumber, wrapAngle } from '../drawing/interpolation.js';
import { ATTENTION_ACTIONS } from './attentionActions.js';
import { BREATHING_ACTIONS } from './breathingActions.js';
import { MOVEMENT_ACTIONS } from './movementActions.js';
import { getStepState } from './timeline.js';

/** Each action maps a step's state to the values that differ from the neutral pose. */
const ACTIONS = { ...ATTENTION_ACTIONS, ...BREATHING_ACTIONS, ...MOVEMENT_ACTIONS };

const TRANSITION_SEC = 1.2;
const SWEEP_DEGREES_PER_SEC = 55;
const MAX_ELBOW_TURN = 215;
const BLINK_INTERVAL_SEC = 4.3;
const BLINK_SEC = 0.28;

function resolveArm(shoulder, neutralArm, overrides) {
  const { wrist, handAngle, ...arm } = { ...neutralArm, ...overrides };
  return wrist ? { ...arm, ...solveArmAngles(shoulder, { ...arm, wrist, handAngle }) } : arm;
}

function getActionPose({ appearance, stance, keepsEyesOpen }, state) {
  const { action } = state.step;
  if (!Object.hasOwn(ACTIONS, action)) {
    throw new Error(`action must be one of ${Object.keys(ACTIONS).join(', ')}, received ${action}`);
  }
  const neutralPose = NEUTRAL_POSES[stance];
  const idleBreath = 0.15 + 0.15 * getSineWave(state.timeSec, 5.5);
  const pose = { ...neutralPose, breath: idleBreath, ...ACTIONS[action](state) };
  const shoulder = getShoulderJoint(appearance, pose);
  return {
    ...pose,
    eyeOpenness: keepsEyesOpen ? neutralPose.eyeOpenness : pose.eyeOpenness,
    leftArm: resolveArm(shoulder, neutralPose.leftArm, pose.leftArm),
    rightArm: resolveArm(shoulder, neutralPose.rightArm, pose.rightArm),
  };
}

function blendValues(start, end, ratio) {
  return Object.fromEntries(
    Object.keys(end).map((key) => [key, interpolateNumber(start[key], end[key], ratio)]),
  );
}

function blendArms(start, end, ratio) {
  // Between two opposite tight bends, a forearm passes through the fold instead of straightening.
  const directTurn = end.elbowAngle - start.elbowAngle;
  const elbowTurn = Math.abs(directTurn) > MAX_ELBOW_TURN ? wrapAngle(directTurn) : directTurn;
  // During a long turn, the forearm points partly towards the viewer.
  const foreshortening = 0.6 * (Math.abs(elbowTurn) / 180) * Math.sin(Math.PI * ratio);
  const arm = blendValues(start, { ...end, elbowAngle: start.elbowAngle + elbowTurn }, ratio);
  return { ...arm, forearmScale: arm.forearmScale * (1 - foreshortening) };
}

function blendPoses(start, { leftArm, rightArm, ...body }, ratio) {
  return {
    ...blendValues(start, body, ratio),
    leftArm: blendArms(start.leftArm, leftArm, ratio),
    rightArm: blendArms(start.rightArm, rightArm, ratio),
  };
}

/** A wide sweep of the arms takes longer, but no transition outlasts its step. */
function getTransitionSec(start, end, step) {
  const sweepDurationsSec = ['leftArm', 'rightArm'].map(
    (side) => Math.abs(end[side].shoulderAngle - start[side].shoulderAngle) / SWEEP_DEGREES_PER_SEC,
  );
  return Math.min(step.durationSec, Math.max(TRANSITION_SEC, ...sweepDurationsSec));
}

function addIdleMotion(pose, timeSec) {
  const blinkOffsetSec = Math.abs((timeSec % BLINK_INTERVAL_SEC) - BLINK_INTERVAL_SEC / 2);
  return {
    ...pose,
    eyeOpenness: pose.eyeOpenness * easeInOut(blinkOffsetSec / (BLINK_SEC / 2)),
    headTilt: pose.headTilt + 0.8 * getSineWave(timeSec, 9),
  };
}

/** Returns the pose at playhead. coach is { appearance, stance, keepsEyesOpen }. */
export function getPose(coach, playhead) {
  const { step, previousStep, timeSec, elapsedSec } = playhead;
  const end = getActionPose(coach, playhead);
  const start = previousStep ? getActionPose(coach, getStepState(previousStep, timeSec)) : end;
  const ratio = easeInOut(elapsedSec / getTransitionSec(start, end, step));
  return addIdleMotion(blendPoses(start, end, ratio), timeSec);
}
