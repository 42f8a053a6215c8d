import { interpolateNumber, toRadians } from '../drawing/interpolation.js';
import { fillCapsule } from '../drawing/shapes.js';
import { getSkinShade } from './face.js';
import { drawAttentionGlow } from './highlights.js';

// Hand coordinates have their origin at the wrist. Fingers point along +y; the thumb is on +x.

const FINGERS = [
  { x: -15, y: 38, length: 25, spreadAngle: -26 },
  { x: -5.2, y: 42, length: 31, spreadAngle: -10 },
  { x: 5, y: 43, length: 34, spreadAngle: 4 },
  { x: 15, y: 41, length: 31, spreadAngle: 19 },
];
export const INDEX_FINGER = 3;
const OUTLINE_WIDTH = 1.3;

/** Returns the point at length from start, at angle degrees from +y towards +x. */
export function getSegmentEnd(start, angle, length) {
  return {
    x: start.x + Math.sin(toRadians(angle)) * length,
    y: start.y + Math.cos(toRadians(angle)) * length,
  };
}

/** Returns { base, tip } for each digit, from the little finger to the thumb. */
export function getDigits({ fingerCurl, fingerSpread, indexExtension }) {
  const fingers = FINGERS.map(({ x, y, length, spreadAngle }, index) => {
    const curl = index === INDEX_FINGER ? fingerCurl * (1 - indexExtension) : fingerCurl;
    const base = { x, y };
    const angle = spreadAngle * (fingerSpread - 0.08);
    return {
      base,
      tip: getSegmentEnd(base, angle, interpolateNumber(length, 5, curl)),
      baseRadius: 5.6,
    };
  });
  const thumbBase = { x: 12, y: 16 };
  const thumbAngle = interpolateNumber(30 + fingerSpread * 28, 20, fingerCurl);
  const thumbTip = getSegmentEnd(thumbBase, thumbAngle, interpolateNumber(33, 24, fingerCurl));
  return [...fingers, { base: thumbBase, tip: thumbTip, baseRadius: 9 }];
}

/** Returns the horizontal scale of a hand, which narrows and then flips as the palm turns. */
export function getHandScaleX({ palmTurn }) {
  return (palmTurn < 0 ? -1 : 1) * interpolateNumber(0.6, 1, Math.abs(palmTurn));
}

export function drawHand(context, { skinColor }, arm) {
  const digits = getDigits(arm);
  const outlineColor = getSkinShade(skinColor, 0.24);
  const drawPalm = (margin, color) => {
    for (const side of [-1, 1]) {
      fillCapsule(
        context,
        { x: side * 2, y: 12 },
        { x: side * 8, y: 33 },
        13 + margin,
        12.6 + margin,
        color,
      );
    }
  };

  drawPalm(OUTLINE_WIDTH, outlineColor);
  for (const { base, tip, baseRadius } of digits) {
    fillCapsule(context, base, tip, baseRadius + OUTLINE_WIDTH, 4.8 + OUTLINE_WIDTH, outlineColor);
    fillCapsule(context, base, tip, baseRadius, 4.8, skinColor);
  }
  drawPalm(0, skinColor);
  fillCapsule(context, { x: 0, y: -2 }, { x: 0, y: 28 }, 14, 16, skinColor);
  drawAttentionGlow(context, { ...digits[INDEX_FINGER].tip, radius: 12 }, arm.indexExtension);
}
