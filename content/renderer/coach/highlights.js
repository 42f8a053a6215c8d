import { addOpacity } from '../drawing/color.js';
import { interpolatePoint } from '../drawing/interpolation.js';
import { drawBothSides, drawTransformed, fillGlow, strokeArc } from '../drawing/shapes.js';

const GLOW_COLOR = '#FFC95E';

/** Marks the part of the body that the member attends to. intensity runs from 0 to 1. */
export function drawAttentionGlow(context, { x, y, radius }, intensity) {
  drawTransformed(context, { x, y, scale: 0.7 + 0.3 * intensity, opacity: intensity }, () => {
    fillGlow(context, { x: 0, y: 0, radius: radius * 1.5 }, GLOW_COLOR, 0.85);
    strokeArc(context, { x: 0, y: 0, radius }, addOpacity('#FFE9B8', 0.9), 3.5);
  });
}

/** Draws arcs beside both ears, with the origin at the centre of the face. */
export function drawSoundWaves(context, intensity) {
  drawBothSides(context, () => {
    for (let index = 0; index < 3; index += 1) {
      const arc = {
        x: 50,
        y: 14,
        radius: 70 + index * 20 + intensity * 14,
        startAngle: -22,
        endAngle: 22,
      };
      strokeArc(context, arc, addOpacity('#FFFFFF', intensity * (1 - index * 0.25)), 5);
    }
  });
}

export function drawLimbGlow(context, { start, end, radius }, intensity) {
  drawTransformed(context, { opacity: intensity }, () => {
    context.globalCompositeOperation = 'screen';
    for (let ratio = 0; ratio <= 1; ratio += 0.125) {
      fillGlow(context, { ...interpolatePoint(start, end, ratio), radius }, GLOW_COLOR, 0.55);
    }
  });
}
