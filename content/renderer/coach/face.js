import { addOpacity, mixColors } from '../drawing/color.js';
import { interpolateNumber } from '../drawing/interpolation.js';
import {
  drawBothSides,
  drawClipped,
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  strokeArc,
  strokePath,
} from '../drawing/shapes.js';

const EYE = { x: 28, y: 2 };
const LASH_COLOR = '#2A1A26';
const MOUTH_Y = 52;

export function getSkinShade(skinColor, ratio) {
  return mixColors(skinColor, '#5A1F1C', ratio);
}

function drawEye(context, pose, side) {
  const upperLidY = interpolateNumber(8, -13.5, pose.eyeOpenness);
  const upperLid = `M-12 1C-8 ${upperLidY} 8 ${upperLidY} 12.5 1`;
  if (pose.eyeOpenness > 0.1) {
    const outline = `${upperLid}C8 8.5-8 8.5-12 1Z`;
    const irisX = side * pose.gazeX * 4;
    const irisY = pose.gazeY * 3 - 1.2;
    fillPath(context, outline, '#FFFBF5');
    drawClipped(context, outline, () => {
      fillCircle(context, irisX, irisY, 8.2, '#42261F');
      fillCircle(context, irisX, irisY, 5, '#1E1220');
      fillCircle(context, irisX + side * 2.6, irisY - 2.6, 2.1, '#FFFFFF');
    });
  }
  strokePath(context, upperLid, LASH_COLOR, 2.8);
}

function drawMouth(context, { lipColor }, { smile, mouthOpenness, lipPurse }) {
  const halfWidth = interpolateNumber(14 + smile * 8, 6.5, lipPurse);
  const curve = smile * 9 * (1 - lipPurse);
  const cornerY = MOUTH_Y - curve * 0.5 + lipPurse * 3;
  const upperY = cornerY + curve * (1 - mouthOpenness * 0.6) - lipPurse * 7;
  const lowerY = cornerY + curve + mouthOpenness * 13 + lipPurse * 7;
  const controlX = halfWidth * interpolateNumber(0.55, 1, lipPurse);
  const buildOutline = (top, bottom) =>
    `M${-halfWidth} ${cornerY}C${-controlX} ${top} ${controlX} ${top} ${halfWidth} ${cornerY}` +
    `C${controlX} ${bottom} ${-controlX} ${bottom} ${-halfWidth} ${cornerY}Z`;
  const opening = buildOutline(upperY, lowerY);

  fillPath(context, buildOutline(upperY - 3.5, lowerY + 6), lipColor);
  fillPath(context, opening, '#4D1824');
  drawClipped(context, opening, () => {
    fillEllipse(context, 0, cornerY + 2, halfWidth, 8, addOpacity('#FFFFFF', 1 - lipPurse * 2));
  });
  strokePath(context, opening, mixColors(lipColor, '#4D1824', 0.25), 2 + lipPurse * 2);
}

function drawGlasses(context, color) {
  drawBothSides(context, () => {
    fillCircle(context, EYE.x + 1, EYE.y, 21, addOpacity('#FFFFFF', 0.12));
    strokeArc(context, { x: EYE.x + 1, y: EYE.y, radius: 21 }, color, 3);
    strokePath(context, 'M0-3Q5-3 8 0M50-1L60-4', color, 3);
  });
}

/** Draws the features, with the origin at the centre of the face. */
export function drawFace(context, appearance, pose) {
  const { skinColor, browColor, glassesColor, hasSmileLines } = appearance;
  const browY = (glassesColor ? -25 : -20) - pose.browLift * 5;

  drawBothSides(context, (side) => {
    fillGlow(
      context,
      { x: 41, y: 28 - pose.smile * 3, radius: 21 },
      mixColors(skinColor, '#F2504C', 0.6),
      0.45,
    );
    drawTransformed(context, EYE, () => drawEye(context, pose, side));
    drawTransformed(context, { x: EYE.x, y: browY }, () =>
      fillPath(context, 'M-12-3Q4-8 16 2Q3-3-12 2A2.5 2.5 0 0 1-12-3Z', browColor),
    );
    if (hasSmileLines) {
      strokePath(context, 'M20 34Q28 40 30 50', getSkinShade(skinColor, 0.16), 1.8);
    }
  });
  strokePath(context, 'M-8 27Q0 35 8 27', getSkinShade(skinColor, 0.34), 2.8);
  drawTransformed(context, { x: pose.jawShift * 7 }, () => drawMouth(context, appearance, pose));
  if (glassesColor) {
    drawGlasses(context, glassesColor);
  }
}
