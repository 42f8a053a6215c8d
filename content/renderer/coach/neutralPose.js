/**
 * Angles are in degrees, and positive angles turn away from the body. shoulderAngle is measured
 * from straight down, elbowAngle from the upper arm and wristAngle from the forearm. A scale below
 * 1 foreshortens a segment. palmTurn runs from -1 (back of the hand visible) to 1 (palm visible).
 */
const RESTING_ARM = {
  shoulderAngle: 12,
  elbowAngle: 10,
  wristAngle: 0,
  upperArmScale: 1,
  forearmScale: 0.9,
  handScale: 1,
  palmTurn: -1,
  fingerCurl: 0.2,
  fingerSpread: 0.2,
  indexExtension: 0,
  handGlow: 0,
  armGlow: 0,
};

/**
 * lean and headTilt are in degrees; other values run from 0 (or -1) to 1. Left and right are the
 * viewer's, so the member copies the coach as in a mirror.
 */
const BASE_POSE = {
  breath: 0,
  bellyExpansion: 0,
  lean: 0,
  shoulderLift: 0,
  shoulderSpread: 0,
  headTilt: 0,
  headTurn: 0,
  chinLift: 0,
  eyeOpenness: 0.92,
  gazeX: 0,
  gazeY: 0,
  browLift: 0,
  smile: 0.6,
  mouthOpenness: 0,
  lipPurse: 0,
  jawShift: 0,
  leftKneeLift: 0,
  rightKneeLift: 0,
  headGlow: 0,
  chestGlow: 0,
  bellyGlow: 0,
  leftLegGlow: 0,
  rightLegGlow: 0,
  footGlow: 0,
  soundWaves: 0,
  cupOpacity: 0,
};

function createNeutralPose(arm, overrides) {
  return { ...BASE_POSE, ...overrides, leftArm: arm, rightArm: arm };
}

/** The pose that each stance returns to between actions. */
export const NEUTRAL_POSES = {
  crossLegged: createNeutralPose(RESTING_ARM),
  onBench: createNeutralPose({ ...RESTING_ARM, elbowAngle: -32, wristAngle: 14 }),
  inBed: createNeutralPose(
    { ...RESTING_ARM, shoulderAngle: 14, elbowAngle: 2, forearmScale: 1 },
    { eyeOpenness: 0, smile: 0.45, headTilt: 4 },
  ),
};
