import { darkenColor } from '../drawing/color.js';
import { interpolate, interpolatePoint } from '../drawing/interpolation.js';
import { drawBothSides, drawTransformed, fillCapsule, fillRectangle } from '../drawing/shapes.js';
import { getSkinShade } from './face.js';
import { drawHand, getHandScaleX, getSegmentEnd } from './hand.js';
import { drawAttentionGlow } from './highlights.js';
import { SHOULDER_RADIUS, getShoulderJoint } from './torso.js';

export const UPPER_ARM_LENGTH = 142;
export const FOREARM_LENGTH = 132;
export const HAND_SCALE = 1.12;
const ELBOW_RADIUS = 25;
const WRIST_RADIUS = 14.5;

/** Returns the joints of arm as a right arm. The left arm is drawn reflected. */
export function getArmJoints(shoulder, arm) {
  const forearmAngle = arm.shoulderAngle + arm.elbowAngle;
  const elbow = getSegmentEnd(shoulder, arm.shoulderAngle, UPPER_ARM_LENGTH * arm.upperArmScale);
  const wrist = getSegmentEnd(elbow, forearmAngle, FOREARM_LENGTH * arm.forearmScale);
  return { shoulder, elbow, wrist, forearmAngle, handAngle: forearmAngle + arm.wristAngle };
}

function drawUpperArm(context, { topColor }, { shoulder, elbow }) {
  // The outline starts below the shoulder, so that the sleeve joins the torso without a seam.
  const outlineStart = interpolatePoint(shoulder, elbow, 0.25);
  fillCapsule(
    context,
    outlineStart,
    elbow,
    SHOULDER_RADIUS - 2,
    ELBOW_RADIUS + 2.5,
    darkenColor(topColor, 0.17),
  );
  fillCapsule(context, shoulder, elbow, SHOULDER_RADIUS, ELBOW_RADIUS, topColor);
}

function drawForearm(
  context,
  { skinColor, topColor, sleeveRatio },
  { elbow, wrist, forearmAngle },
) {
  const cuff = interpolatePoint(elbow, wrist, sleeveRatio);
  const cuffRadius = interpolate(ELBOW_RADIUS, WRIST_RADIUS + 4, sleeveRatio);
  fillCapsule(context, elbow, wrist, 23, WRIST_RADIUS + 1.3, getSkinShade(skinColor, 0.24));
  fillCapsule(context, elbow, wrist, 22, WRIST_RADIUS, skinColor);
  fillCapsule(context, elbow, cuff, ELBOW_RADIUS - 1, cuffRadius + 2, darkenColor(topColor, 0.17));
  fillCapsule(context, elbow, cuff, ELBOW_RADIUS, cuffRadius, topColor);
  drawTransformed(context, { ...cuff, rotation: -forearmAngle }, () => {
    const band = {
      x: -cuffRadius - 1,
      y: 6,
      width: 2 * cuffRadius + 2,
      height: cuffRadius - 3,
      radius: 7,
    };
    fillRectangle(context, band, darkenColor(topColor, 0.13));
  });
}

export function drawArms(context, appearance, pose) {
  const shoulder = getShoulderJoint(appearance, pose);
  const getArm = (side) => (side < 0 ? pose.leftArm : pose.rightArm);

  // Both upper arms come first, because a hand can rest on the opposite arm.
  drawBothSides(context, (side) =>
    drawUpperArm(context, appearance, getArmJoints(shoulder, getArm(side))),
  );
  drawBothSides(context, (side) => {
    const arm = getArm(side);
    const joints = getArmJoints(shoulder, arm);
    const palmCenter = getSegmentEnd(joints.wrist, joints.handAngle, 36);
    drawAttentionGlow(context, { ...palmCenter, radius: 72 }, pose.handGlow);
    drawForearm(context, appearance, joints);
    const transform = {
      ...joints.wrist,
      rotation: -joints.handAngle,
      scale: HAND_SCALE,
      scaleX: getHandScaleX(arm),
    };
    drawTransformed(context, transform, () => drawHand(context, appearance, arm));
  });
}
