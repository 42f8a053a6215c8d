import { clampNumber, toDegrees, wrapAngle } from '../drawing/interpolation.js';
import { getHandScaleX, getSegmentEnd } from './hand.js';

// Every arm is described as a right arm. The left arm is drawn reflected.

const UPPER_ARM_LENGTH = 142;
const FOREARM_LENGTH = 132;

export function getArmJoints(shoulder, arm) {
  const forearmAngle = arm.shoulderAngle + arm.elbowAngle;
  const elbow = getSegmentEnd(shoulder, arm.shoulderAngle, UPPER_ARM_LENGTH * arm.upperArmScale);
  const wrist = getSegmentEnd(elbow, forearmAngle, FOREARM_LENGTH * arm.forearmScale);
  return { shoulder, elbow, wrist, forearmAngle, handAngle: forearmAngle + arm.wristAngle };
}

/** Returns the angle between the first two sides of a triangle, by the law of cosines. */
function getTriangleAngle(firstSide, secondSide, oppositeSide) {
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) / (2 * firstSide * secondSide);
  return toDegrees(Math.acos(clampNumber(cosine, -1, 1)));
}

/** Returns the joint angles that put the wrist at wrist and point the fingers along handAngle. */
export function solveArmAngles(shoulder, { wrist, handAngle, upperArmScale, forearmScale }) {
  const upperArmLength = UPPER_ARM_LENGTH * upperArmScale;
  const forearmLength = FOREARM_LENGTH * forearmScale;
  const distance = Math.hypot(wrist.x - shoulder.x, wrist.y - shoulder.y);
  const direction = toDegrees(Math.atan2(wrist.x - shoulder.x, wrist.y - shoulder.y));
  const shoulderAngle = direction + getTriangleAngle(upperArmLength, distance, forearmLength);
  const elbowAngle = getTriangleAngle(upperArmLength, forearmLength, distance) - 180;
  return {
    shoulderAngle,
    elbowAngle,
    wristAngle: wrapAngle(handAngle - shoulderAngle - elbowAngle),
  };
}

/** Converts point from hand coordinates to an offset from the wrist in body coordinates. */
export function getOffsetFromWrist(point, { handAngle, handScale, palmTurn }) {
  const alongFingers = getSegmentEnd({ x: 0, y: 0 }, handAngle, point.y * handScale);
  return getSegmentEnd(
    alongFingers,
    handAngle + 90,
    point.x * handScale * getHandScaleX({ palmTurn }),
  );
}
