import { getOffsetFromWrist } from '../coach/armKinematics.js';
import { getDigits, INDEX_FINGER } from '../coach/hand.js';
import { interpolatePoint } from '../drawing/interpolation.js';

const TRACED_HAND = {
  wrist: { x: 104, y: 132 },
  handAngle: -184,
  forearmScale: 0.6,
  handScale: 1.8,
  palmTurn: 1,
  fingerCurl: 0,
  fingerSpread: 1.3,
  indexExtension: 0,
};
const POINTING_HAND = {
  handAngle: -138,
  forearmScale: 1,
  handScale: 1,
  palmTurn: -1,
  fingerCurl: 1,
  fingerSpread: 0.1,
  indexExtension: 1,
};

/** Returns arms whose right index finger follows one left digit per breath, thumb first. */
export function getTracingArms({ step, breath }) {
  const digits = getDigits(TRACED_HAND).reverse();
  const { base, tip } = digits[step.repetitionIndex % digits.length];
  const target = getOffsetFromWrist(interpolatePoint(base, tip, breath), TRACED_HAND);
  const fingertip = getOffsetFromWrist(getDigits(POINTING_HAND)[INDEX_FINGER].tip, POINTING_HAND);

  // The left arm's coordinates are reflected, so its x changes sign for the right arm.
  const wrist = {
    x: -(TRACED_HAND.wrist.x + target.x) - fingertip.x,
    y: TRACED_HAND.wrist.y + target.y - fingertip.y,
  };
  return { leftArm: TRACED_HAND, rightArm: { ...POINTING_HAND, wrist } };
}
