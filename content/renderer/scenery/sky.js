import { addOpacity } from '../drawing/color.js';
import { drawTransformed, fillCircle, fillGlow, fillPath, strokePath } from '../drawing/shapes.js';

const CLOUD_PATH =
  'M-46 0A12 12 0 0 1-42-23A18 18 0 0 1-16-32A23 23 0 0 1 27-26A15 15 0 0 1 46-18A9 9 0 0 1 47 0Z';
const CRESCENT_PATH = 'M8-99.7A100 100 0 1 0 91 41.5A84 84 0 0 1 8-99.7Z';
const CRESCENT_RADIUS = 100;
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';

export function drawSun(context, { x, y, radius }, color) {
  fillGlow(context, { x, y, radius: radius * 3.4 }, color, 0.55);
  fillCircle(context, x, y, radius * 1.3, addOpacity(color, 0.18));
  fillCircle(context, x, y, radius, color);
}

export function drawMoon(context, { x, y, radius }, color) {
  fillGlow(context, { x, y, radius: radius * 3.2 }, color, 0.2);
  drawTransformed(context, { x, y, scale: radius / CRESCENT_RADIUS }, () =>
    fillPath(context, CRESCENT_PATH, color),
  );
}

export function drawCloud(context, transform, color) {
  drawTransformed(context, transform, () => fillPath(context, CLOUD_PATH, color));
}

export function drawSparkle(context, transform, color) {
  drawTransformed(context, transform, () => fillPath(context, SPARKLE_PATH, color));
}

export function drawStars(context, { width, height, count }, random) {
  for (let index = 0; index < count; index += 1) {
    const color = addOpacity('#FFFFFF', random.getNumber(0.2, 0.8));
    const radius = random.getNumber(0.7, 1.7);
    fillCircle(context, random.getNumber(0, width), random.getNumber(0, height), radius, color);
  }
}

export function drawBirds(context, { x, y }, color) {
  const birds = [
    { x, y, scale: 1 },
    { x: x + 32, y: y - 16, scale: 0.75 },
    { x: x + 44, y: y + 12, scale: 0.6 },
  ];
  for (const bird of birds) {
    drawTransformed(context, bird, () =>
      strokePath(context, 'M-12-3Q-5-8 0 1Q5-8 12-4', color, 2.4),
    );
  }
}
