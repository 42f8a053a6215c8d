import { createCanvas } from '@napi-rs/canvas';

import { drawUpperBody } from '../coach/drawCoach.js';
import { NEUTRAL_POSES } from '../coach/neutralPose.js';
import { addOpacity } from '../drawing/color.js';
import {
  createVerticalGradient,
  drawTransformed,
  fillCircle,
  fillRectangle,
} from '../drawing/shapes.js';

const SIZE = 600;
const PORTRAIT_POSE = {
  ...NEUTRAL_POSES.crossLegged,
  smile: 1,
  mouthOpenness: 0.75,
  browLift: 0.4,
  eyeOpenness: 0.94,
  headTilt: 3,
};

/** Returns a square portrait whose face stays whole under a circular crop. */
export function renderPortrait(appearance) {
  const canvas = createCanvas(SIZE, SIZE);
  const context = canvas.getContext('2d');
  const background = createVerticalGradient(context, 0, SIZE, appearance.portraitColors);
  fillRectangle(context, { x: 0, y: 0, width: SIZE, height: SIZE }, background);
  fillCircle(context, SIZE / 2, SIZE / 2, 244, addOpacity('#FFFFFF', 0.2));
  drawTransformed(context, { x: SIZE / 2 - 4, y: 452, scale: 1.6 }, () =>
    drawUpperBody(context, appearance, PORTRAIT_POSE),
  );
  return canvas;
}
