import { addOpacity, darkenColor } from '../drawing/color.js';
import {
  createVerticalGradient,
  drawBothSides,
  drawClipped,
  drawTransformed,
  fillCapsule,
  fillCircle,
  fillPath,
  strokePath,
} from '../drawing/shapes.js';
import { getSkinShade } from './face.js';

// Body coordinates have their origin at the base of the neck, and y points down.

export const HIP_Y = 300;
export const SHOULDER_RADIUS = 33;

/** Returns the right shoulder joint. The left one is its reflection. */
export function getShoulderJoint({ shoulderX }, pose) {
  return {
    x: shoulderX + pose.breath * 5 + pose.shoulderSpread * 10 - pose.shoulderLift * 4,
    y: 50 - pose.breath * 14 - pose.shoulderLift * 30,
  };
}

function buildTorsoPath(appearance, pose) {
  const shoulder = getShoulderJoint(appearance, pose);
  const neckY = -7 - pose.breath * 7;
  const topY = shoulder.y - SHOULDER_RADIUS + 1;
  const topX = shoulder.x + 8;
  const chestX = appearance.shoulderX + 4 + pose.breath * 13;
  const waistX = appearance.shoulderX - 16 + pose.breath * 5 + pose.bellyExpansion * 30;
  const hipX = appearance.shoulderX + 4;
  return (
    `M-30 ${neckY}H30Q50 ${(neckY + topY) / 2 + 2} ${topX} ${topY}` +
    `C${chestX} 150 ${waistX} 200 ${hipX} ${HIP_Y}Q0 ${HIP_Y + 26} ${-hipX} ${HIP_Y}` +
    `C${-waistX} 200 ${-chestX} 150 ${-topX} ${topY}Q-50 ${(neckY + topY) / 2 + 2} -30 ${neckY}Z`
  );
}

function drawNeck(context, { skinColor, topColor, undershirtColor, necklineDepth }, pose) {
  const controlY = necklineDepth * 1.3;
  const neckline = `M-37-4C-33 ${controlY} 33 ${controlY} 37-4`;
  const skin = createVerticalGradient(context, -26, 8, [
    getSkinShade(skinColor, 0.24),
    getSkinShade(skinColor, 0.04),
  ]);
  const trim = `M-36-5L-45 0C-39 ${controlY + 9} 39 ${controlY + 9} 45 0L36-5Z`;
  fillPath(context, trim, darkenColor(undershirtColor ?? topColor, 0.12));
  fillPath(context, `${neckline}Q26-9 25-26H-25Q-26-9-37-4Z`, skin);
  fillCapsule(context, { x: 0, y: -12 }, { x: pose.headTilt * 0.5, y: -56 }, 26, 26, skin);
}

function drawNeckwear(context, { collarColor, necklaceColor }) {
  if (collarColor) {
    drawBothSides(context, () =>
      fillPath(context, 'M0 23Q26 18 35-9L50-1C54 34 18 60 0 23Z', collarColor),
    );
  }
  if (necklaceColor) {
    strokePath(context, 'M-30-6Q-26 44 0 68Q26 44 30-6', necklaceColor, 2);
    fillCircle(context, 0, 73, 8, necklaceColor);
  }
}

export function drawTorso(context, appearance, pose) {
  const { topColor, undershirtColor } = appearance;
  const outline = buildTorsoPath(appearance, pose);
  fillPath(
    context,
    outline,
    createVerticalGradient(context, 80, HIP_Y, [topColor, darkenColor(topColor, 0.09)]),
  );
  if (undershirtColor) {
    drawClipped(context, outline, () => {
      const opening = 'M-44-20C-42 90-26 160-32 330H32C26 160 42 90 44-20Z';
      fillPath(context, opening, undershirtColor);
      strokePath(context, opening, darkenColor(topColor, 0.2), 8);
    });
  } else {
    strokePath(
      context,
      'M-52 268Q-20 280 14 276M20 256Q40 256 54 248',
      addOpacity('#1C1030', 0.08),
      3,
    );
  }
  drawTransformed(context, { y: -pose.breath * 7 }, () => {
    drawNeck(context, appearance, pose);
    drawNeckwear(context, appearance);
  });
}
