import { drawTransformed, fillPath, strokePath } from '../drawing/shapes.js';

export function drawCup(context, transform) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M-11-52q-8-10 0-19t0-19M11-52q-8-10 0-19t0-19', '#FFFFFF80', 4);
    fillPath(context, 'M-42-42H42L37 24Q35 42 18 42H-18Q-35 42-37 24Z', '#2F9C9A');
    strokePath(context, 'M-41-41H41', '#D9F5EE', 7);
  });
}
