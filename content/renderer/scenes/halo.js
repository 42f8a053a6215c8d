import { addOpacity } from '../drawing/color.js';
import { createVerticalGradient, fillCircle } from '../drawing/shapes.js';

/** Draws the disc behind the coach, in the colours of the coach's portrait. */
export function drawHalo(context, { x, y, radius }, { portraitColors }) {
  fillCircle(context, x, y, radius + 9, addOpacity('#FFFFFF', 0.35));
  fillCircle(
    context,
    x,
    y,
    radius,
    createVerticalGradient(context, y - radius, y + radius, portraitColors),
  );
}
