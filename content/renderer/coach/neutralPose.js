/**
 * Angles are in degrees, and positive angles turn away from the body. shoulderAngle is measured
 * from straight down, elbowAngle from the upper arm and wristAngle from the forearm. A scale below
 * 1 foreshortens a segment. palmTurn runs from -1 (back of the hand visible) to 1 (palm visible).
 */
export const HANGING_ARM = {
  shoulderAngle: 11,
  elbowAngle: -9,
  wristAngle: -4,
  upperArmScale: 1,
  forearmScale: 1,
  palmTurn: -0.7,
  fingerCurl: 0.2,
  fingerSpread: 0.1,
  indexExtension: 0,
};

const ARM_ON_KNEE = {
  ...HANGING_ARM,
  shoulderAngle: 13,
  elbowAngle: 10,
  wristAngle: 2,
  forearmScale: 0.88,
  palmTurn: -1,
  fingerCurl: 0.3,
  fingerSpread: 0.3,
};

/** Left and right are the viewer's, so the member copies the coach as in a mirror. */
const STANDING_POSE = {
  breath: 0,
  bellyExpansion: 0,
  lean: 0,
  hipShift: 0,
  bounce: 0,
  shoulderLift: 0,
  shoulderSpread: 0,
  headTilt: 0,
  headTurn: 0,
  chinLift: 0,
  eyeOpenness: 1,
  gazeX: 0,
  gazeY: 0,
  browLift: 0,
  smile: 0.55,
  mouthOpenness: 0,
  lipPurse: 0,
  leftKneeLift: 0,
  rightKneeLift: 0,
  headGlow: 0,
  chestGlow: 0,
  bellyGlow: 0,
  handGlow: 0,
  soundWaves: 0,
  leftArm: HANGING_ARM,
  rightArm: HANGING_ARM,
};

export const NEUTRAL_POSES = {
  standing: STANDING_POSE,
  seated: { ...STANDING_POSE, leftArm: ARM_ON_KNEE, rightArm: ARM_ON_KNEE },
};
