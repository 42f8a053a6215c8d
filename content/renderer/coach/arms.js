import { addOpacity, darkenColor } from '../drawing/color.js';
import { interpolateNumber, interpolatePoint } from '../drawing/interpolation.js';
import { drawBothSides, drawTransformed, fillCapsule, fillRectangle } from '../drawing/shapes.js';
import { getArmJoints } from './armKinematics.js';
import { drawCup } from './cup.js';
import { getSkinShade } from './face.js';
import { drawHand, getHandScaleX, getSegmentEnd } from './hand.js';
import { drawAttentionGlow, drawLimbGlow } from './highlights.js';
import { getShoulderJoint, SHOULDER_RADIUS } from './torso.js';

const ELBOW_RADIUS = 25;
const WRIST_RADIUS = 14;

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

function drawForearm(context, { skinColor, topColor, sleeveRatio }, joints, wristRadius) {
  const { elbow, wrist, forearmAngle } = joints;
  const cuff = interpolatePoint(elbow, wrist, sleeveRatio);
  const cuffRadius = interpolateNumber(ELBOW_RADIUS, wristRadius + 4, sleeveRatio);
  fillCapsule(context, elbow, wrist, 23, wristRadius + 1.3, getSkinShade(skinColor, 0.24));
  fillCapsule(context, elbow, wrist, 22, wristRadius, skinColor);
  fillCapsule(
    context,
    elbow,
    cuff,
    ELBOW_RADIUS - 1,
    cuffRadius + 2,
    addOpacity(darkenColor(topColor, 0.3), 0.6),
  );
  fillCapsule(context, elbow, cuff, ELBOW_RADIUS, cuffRadius, topColor);
  drawTransformed(context, { ...cuff, rotation: -forearmAngle }, () => {
    const band = {
      x: -cuffRadius - 1,
      y: 4,
      width: 2 * cuffRadius + 2,
      height: cuffRadius - 1,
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
  drawCup(context, {
    y: getArmJoints(shoulder, pose.rightArm).wrist.y - 52,
    opacity: pose.cupOpacity ** 3,
  });
  drawBothSides(context, (side) => {
    const arm = getArm(side);
    const joints = getArmJoints(shoulder, arm);
    const palmCenter = getSegmentEnd(joints.wrist, joints.handAngle, 38 * arm.handScale);
    drawAttentionGlow(context, { ...palmCenter, radius: 62 * arm.handScale }, arm.handGlow);
    drawForearm(context, appearance, joints, WRIST_RADIUS * arm.handScale);
    const transform = {
      ...joints.wrist,
      rotation: -joints.handAngle,
      scale: arm.handScale,
      scaleX: getHandScaleX(arm),
    };
    drawTransformed(context, transform, () => drawHand(context, appearance, arm));
    drawLimbGlow(context, { start: shoulder, end: palmCenter, radius: 80 }, arm.armGlow);
  });
}
