import { easeInOut, getSineWave } from '../drawing/interpolation.js';
import { HAND_ON_HEART, RAISED_HAND, setBothArms } from './gestures.js';

const HAND_ON_CHIN = {
  wrist: { x: 34, y: 26 },
  handAngle: -158,
  upperArmScale: 0.85,
  forearmScale: 1.1,
  handScale: 1.05,
  fingerCurl: 0.85,
};
const HAND_AT_EAR = {
  ...RAISED_HAND,
  shoulderAngle: 62,
  elbowAngle: 130,
  wristAngle: 4,
  upperArmScale: 0.55,
  forearmScale: 1.1,
  handScale: 1.05,
  palmTurn: 0.6,
  fingerCurl: 0.15,
  fingerSpread: 0.1,
};

function getPulse({ timeSec }) {
  return 0.85 + 0.15 * getSineWave(timeSec, 5);
}

/** lift runs from 0 (the cup is at the chest) to 1 (at the lips). */
function getCupPose(lift) {
  const wrist = { x: 50, y: 176 - lift * 134 };
  return {
    ...setBothArms({
      wrist,
      handAngle: -150 - lift * 12,
      upperArmScale: 1 - lift * 0.2,
      forearmScale: 0.7 + lift * 0.25,
      palmTurn: -0.6,
      fingerCurl: 0.3,
      fingerSpread: 0.1,
    }),
    cupOpacity: 1,
  };
}

export const ATTENTION_ACTIONS = {
  greet: ({ timeSec }) => ({
    leftArm: {
      ...RAISED_HAND,
      shoulderAngle: 30,
      upperArmScale: 0.75,
      forearmScale: 1,
      elbowAngle: 136 + 6 * getSineWave(timeSec, 1.2),
      wristAngle: 4 + 10 * getSineWave(timeSec - 0.15, 1.2),
    },
    eyeOpenness: 0.92,
    smile: 1,
    mouthOpenness: 0.7,
    browLift: 0.5,
    headTilt: 3,
  }),
  close: ({ progress }) => ({
    rightArm: HAND_ON_HEART,
    smile: 1,
    headTilt: -4,
    chinLift: -0.7 * Math.sin(Math.PI * progress) ** 4,
  }),
  rest: () => ({}),
  smile: () => ({ smile: 1, mouthOpenness: 0.45, browLift: 0.4, headTilt: 4 }),
  think: ({ step }) => {
    const direction = step.repetitionIndex % 2 === 0 ? 1 : -1;
    return {
      rightArm: HAND_ON_CHIN,
      headTilt: direction * 5,
      headTurn: direction * 0.25,
      gazeX: direction * 0.7,
      gazeY: -0.5,
      browLift: 0.6,
      smile: 0.4,
    };
  },
  lookAround: ({ timeSec }) => ({
    headTurn: Math.tanh(2 * getSineWave(timeSec, 8)),
    gazeX: Math.tanh(4 * getSineWave(timeSec + 0.4, 8)),
    headTilt: 3 * getSineWave(timeSec, 8),
    browLift: 0.5,
  }),
  listen: (state) => ({
    leftArm: HAND_AT_EAR,
    headTilt: -5,
    eyeOpenness: 0,
    browLift: 0.5,
    soundWaves: getPulse(state),
  }),
  handOnHeart: (state) => ({
    rightArm: HAND_ON_HEART,
    chestGlow: getPulse(state),
    eyeOpenness: 0,
    headTilt: 4,
  }),
  holdCup: () => ({ ...getCupPose(0), gazeY: 1, eyeOpenness: 0.7, chinLift: -0.7 }),
  smellCup: () => ({ ...getCupPose(0.68), eyeOpenness: 0, browLift: 0.6 }),
  sipCup: ({ elapsedSec }) => ({
    ...getCupPose(1 - easeInOut((elapsedSec - 4) / 2.5)),
    eyeOpenness: 0,
    smile: 0.85,
  }),
  relaxFace: () => ({
    eyeOpenness: 0,
    smile: 0.3,
    mouthOpenness: 0.2,
    lipPurse: 0.3,
    browLift: 0.2,
    shoulderLift: -0.15,
  }),
  scrunchFace: (state) => ({
    eyeOpenness: 0,
    browLift: -1.6,
    smile: 0,
    lipPurse: 0.5,
    headGlow: getPulse(state),
  }),
  liftBrows: (state) => ({ browLift: 2, headGlow: getPulse(state) }),
  wiggleJaw: ({ timeSec }) => ({
    jawShift: getSineWave(timeSec, 2.2),
    smile: 0.2,
    mouthOpenness: 0.3,
    lipPurse: 0.4,
  }),
  scanHead: (state) => ({ eyeOpenness: 0, headGlow: getPulse(state) }),
  scanChest: (state) => ({ eyeOpenness: 0, chestGlow: getPulse(state) }),
  scanBelly: (state) => ({ eyeOpenness: 0, bellyGlow: getPulse(state) }),
  scanHands: (state) => ({
    ...setBothArms({
      handGlow: getPulse(state),
      fingerCurl: 0.25 + 0.2 * getSineWave(state.timeSec, 4),
    }),
    gazeY: 1,
    chinLift: -0.5,
  }),
  scanLeftArm: (state) => ({ leftArm: { armGlow: getPulse(state) } }),
  scanRightArm: (state) => ({ rightArm: { armGlow: getPulse(state) } }),
  scanLeftLeg: (state) => ({ leftLegGlow: getPulse(state) }),
  scanRightLeg: (state) => ({ rightLegGlow: getPulse(state) }),
  scanLegs: (state) => ({ leftLegGlow: getPulse(state), rightLegGlow: getPulse(state) }),
  scanFeet: (state) => ({ footGlow: getPulse(state) }),
};
