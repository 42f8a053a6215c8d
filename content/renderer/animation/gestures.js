// An arm is given either by joint angles (see neutralPose.js) or by a wrist position and a
// handAngle, from which the joint angles are solved.

export const HAND_ON_HEART = {
  wrist: { x: 32, y: 132 },
  handAngle: -124,
  forearmScale: 0.85,
  handScale: 1.1,
  fingerCurl: 0,
};
export const HAND_ON_BELLY = {
  wrist: { x: 42, y: 226 },
  handAngle: -82,
  forearmScale: 0.85,
  handScale: 1.1,
  fingerCurl: 0,
};
export const RAISED_HAND = {
  shoulderAngle: 14,
  elbowAngle: 142,
  wristAngle: 14,
  upperArmScale: 0.95,
  forearmScale: 0.85,
  handScale: 1.15,
  palmTurn: 1,
  fingerCurl: 0,
  fingerSpread: 0.6,
};

export function setBothArms(arm) {
  return { leftArm: arm, rightArm: arm };
}
