import { easeInOut, getSineWave } from '../drawing/interpolation.js';
import { RAISED_HAND, setBothArms } from './gestures.js';

const OVERHEAD_ARM = {
  shoulderAngle: 158,
  elbowAngle: 22,
  forearmScale: 1,
  palmTurn: 1,
  fingerCurl: 0,
  fingerSpread: 0.6,
};
const PRESSED_PALM = {
  wrist: { x: 13, y: 158 },
  handAngle: -178,
  forearmScale: 1,
  handScale: 1.12,
  palmTurn: -0.05,
  fingerCurl: 0,
  fingerSpread: 0,
};

function getHugPose({ timeSec }) {
  const squeeze = (1 + getSineWave(timeSec, 6)) / 2;
  const arm = { forearmScale: 1, handScale: 1.05, fingerCurl: 0.15 };
  return {
    leftArm: { ...arm, wrist: { x: -50, y: 156 }, handAngle: -108 },
    rightArm: { ...arm, wrist: { x: -52, y: 116 }, handAngle: -118 },
    shoulderLift: squeeze * 0.35,
    shoulderSpread: -squeeze * 0.5,
    headTilt: 8,
    eyeOpenness: 0,
    smile: 0.8,
  };
}

function getTapPose({ timeSec }, periodSec) {
  const getArm = (side) => {
    const lift = Math.max(0, side * getSineWave(timeSec, periodSec));
    return {
      wrist: { x: -34 + lift * 8, y: 100 - lift * 6 },
      handAngle: -134 - lift * 34,
      forearmScale: 1,
      handScale: 1.05 + lift * 0.15,
      fingerCurl: 0,
      fingerSpread: 0.2 + lift * 0.3,
    };
  };
  return { leftArm: getArm(-1), rightArm: getArm(1) };
}

function getSwayPose({ timeSec }, amplitude) {
  return {
    lean: 8 * amplitude * getSineWave(timeSec, 4.5),
    headTilt: 6 * amplitude * getSineWave(timeSec - 0.4, 4.5),
  };
}

function getNeckTiltPose({ elapsedSec }, direction) {
  return {
    headTilt: direction * (14 + 11 * easeInOut(elapsedSec / 3.5)),
    shoulderLift: -0.15,
    eyeOpenness: 0,
  };
}

function getSideStretchPose({ elapsedSec }, direction) {
  const arm = { ...OVERHEAD_ARM, shoulderAngle: 166, elbowAngle: 44, wristAngle: 16 };
  const supportingArm = { wrist: { x: 96, y: 240 }, handAngle: -50, fingerCurl: 0.3 };
  return {
    lean: direction * (8 + 8 * easeInOut(elapsedSec / 3.5)),
    headTilt: direction * 7,
    eyeOpenness: 0,
    leftArm: direction < 0 ? supportingArm : arm,
    rightArm: direction < 0 ? arm : supportingArm,
  };
}

function getMarchPose({ timeSec, step }) {
  const swing = getSineWave(timeSec, 2);
  const getArm = (lift) => ({
    wrist: { x: 84 - lift * 22, y: 190 - lift * 62 },
    handAngle: -90 - lift * 55,
    forearmScale: 0.6,
    handScale: 1.1,
    fingerCurl: 1,
  });
  const legs = {
    leftKneeLift: Math.max(0, swing),
    rightKneeLift: Math.max(0, -swing),
    lean: swing * 2,
    smile: 0.9,
    mouthOpenness: 0.4,
  };
  const hasArmSwing = step.repetitionIndex > 0;
  return hasArmSwing ? { ...legs, leftArm: getArm(-swing), rightArm: getArm(swing) } : legs;
}

export const MOVEMENT_ACTIONS = {
  selfHug: getHugPose,
  hugAndSway: (state) => ({ ...getHugPose(state), ...getSwayPose(state, 0.8) }),
  butterflyTap: (state) => getTapPose(state, 1.6),
  slowButterflyTap: (state) => getTapPose(state, 2.6),
  sway: (state) => getSwayPose(state, 1),
  fadingSway: (state) => getSwayPose(state, 1 - state.progress),
  neckTiltLeft: (state) => getNeckTiltPose(state, -1),
  neckTiltRight: (state) => getNeckTiltPose(state, 1),
  sideStretchLeft: (state) => getSideStretchPose(state, -1),
  sideStretchRight: (state) => getSideStretchPose(state, 1),
  march: getMarchPose,
  shoulderRoll: ({ elapsedSec }) => ({
    shoulderLift: 0.45 + 0.65 * getSineWave(elapsedSec - 0.6, 4),
    shoulderSpread: 1.1 * getSineWave(elapsedSec - 1.6, 4),
    chinLift: 0.4 * getSineWave(elapsedSec - 1.6, 4),
  }),
  shoulderShrug: () => ({ shoulderLift: 1.05, chinLift: -0.4, browLift: 0.8, smile: 0.25 }),
  release: ({ elapsedSec }) => ({
    shoulderLift: -0.2,
    eyeOpenness: 0,
    lipPurse: 0.55 * (1 - easeInOut(elapsedSec - 2.5)),
  }),
  reachUp: ({ progress }) => ({
    ...setBothArms(OVERHEAD_ARM),
    breath: easeInOut(progress),
    shoulderLift: 0.4,
    chinLift: 0.9,
    gazeY: -0.8,
    browLift: 0.6,
  }),
  openChest: ({ elapsedSec }) => ({
    ...setBothArms({
      ...RAISED_HAND,
      shoulderAngle: 46 + 12 * easeInOut(elapsedSec / 5),
      elbowAngle: 72,
    }),
    breath: 0.9,
    shoulderSpread: 1,
    shoulderLift: -0.2,
    chinLift: 0.9,
    smile: 0.9,
  }),
  shakeOut: ({ timeSec }) => {
    const getArm = (offsetSec) => ({
      shoulderAngle: 22,
      elbowAngle: 34 + 7 * getSineWave(timeSec + offsetSec, 0.5),
      wristAngle: -14 + 28 * getSineWave(timeSec + offsetSec - 0.1, 0.5),
      fingerCurl: 0,
      fingerSpread: 0.7,
    });
    return { leftArm: getArm(0), rightArm: getArm(0.2), smile: 1, mouthOpenness: 0.5 };
  },
  pressPalms: ({ progress }) => ({
    ...setBothArms(PRESSED_PALM),
    shoulderLift: progress * 0.25,
    browLift: -0.3,
    smile: 0.3,
  }),
  clenchFists: () => setBothArms({ fingerCurl: 1, fingerSpread: 0.1, handScale: 1.2, handGlow: 1 }),
  spreadFingers: () =>
    setBothArms({ fingerCurl: 0, fingerSpread: 1.2, handScale: 1.2, handGlow: 1 }),
  uncurlFingers: ({ progress }) => {
    const openness = easeInOut((progress - 0.25) / 0.65);
    return {
      ...setBothArms({ ...RAISED_HAND, fingerCurl: 1 - openness, fingerSpread: openness * 0.8 }),
      gazeY: 0.6,
    };
  },
  palmsUp: () => ({
    ...setBothArms({
      elbowAngle: 34,
      wristAngle: 26,
      forearmScale: 0.75,
      handScale: 1.15,
      palmTurn: 0.8,
      fingerSpread: 0.5,
    }),
    eyeOpenness: 0,
  }),
};
