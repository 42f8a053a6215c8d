import { addOpacity, mixColors } from '../drawing/color.js';
import { getSineWave } from '../drawing/interpolation.js';
import {
  createVerticalGradient,
  drawClipped,
  drawTransformed,
  fillPath,
  fillRectangle,
  strokePath,
} from '../drawing/shapes.js';
import { getTerrainColor } from './palettes.js';

/** Landscapes are drawn in a square of this size. */
export const LANDSCAPE_SIZE = 480;

const MOUNTAIN_PATH = 'M-230 230L-112 104L-88 92L-40 34L-8 4Q0-3 8 5L52 58L72 66L124 124L230 230Z';
const MOUNTAIN_SHADOW_PATH = 'M0-4L-8 44L14 78L-4 126L34 176L20 230H240V-4Z';
const SNOW_PATH = 'M-80-4H80V74L50 68L34 52L18 72L-4 54L-26 76L-36 56L-80 72Z';

/** Fills the area below the curve y = getY(x). */
export function fillBelowCurve(context, getY, fillStyle) {
  const points = [];
  for (let x = 0; x <= LANDSCAPE_SIZE; x += 2) {
    points.push(`L${x} ${getY(x)}`);
  }
  fillPath(context, `M0 ${LANDSCAPE_SIZE}${points.join('')}V${LANDSCAPE_SIZE}Z`, fillStyle);
}

function createHazeGradient(context, palette, { top, bottom, proximity }) {
  const color = getTerrainColor(palette, proximity);
  const hazeColor = mixColors(color, palette.sky.at(-1), 0.45 * (1 - proximity));
  return createVerticalGradient(context, top, bottom, [color, hazeColor]);
}

/** Draws a rolling ridge around y, and returns its getY(x) for placing objects on it. */
export function drawHill(context, { palette, random }, { y, proximity, amplitude = 16 }) {
  const offset = random.getNumber(0, 1000);
  const wavelength = random.getNumber(400, 640);
  const getY = (x) =>
    y +
    amplitude * getSineWave(x + offset, wavelength) +
    0.3 * amplitude * getSineWave(x + 2 * offset, wavelength * 0.43);
  const gradient = createHazeGradient(context, palette, { top: y, bottom: y + 110, proximity });
  fillBelowCurve(context, getY, gradient);
  return getY;
}

/** Draws a mountain with its summit at x, y. */
export function drawMountain(context, { palette }, { proximity, hasSnow, ...transform }) {
  drawTransformed(context, transform, () => {
    const gradient = createHazeGradient(context, palette, { top: 40, bottom: 200, proximity });
    fillPath(context, MOUNTAIN_PATH, gradient);
    drawClipped(context, MOUNTAIN_PATH, () => {
      if (hasSnow) {
        fillPath(context, SNOW_PATH, palette.highlight);
      }
      fillPath(context, MOUNTAIN_SHADOW_PATH, addOpacity(palette.near, 0.16));
    });
  });
}

/** Draws still water from y down, with the reflection of the sun or moon. */
export function drawWater(context, { palette, random, light }, y) {
  const colors = [
    mixColors(palette.sky[2], palette.far, 0.45),
    mixColors(palette.sky[1], palette.near, 0.3),
    mixColors(palette.sky[0], palette.near, 0.6),
  ];
  fillRectangle(
    context,
    { x: 0, y, width: LANDSCAPE_SIZE, height: LANDSCAPE_SIZE - y },
    createVerticalGradient(context, y, LANDSCAPE_SIZE, colors),
  );
  for (let row = 0; row < 11; row += 1) {
    const width = random.getNumber(26, 64) + row * 4;
    const left = light.x - width / 2 + random.getNumber(-10, 10);
    const color = addOpacity(palette.light, (palette.isNight ? 0.5 : 0.8) * (1 - row / 11));
    strokePath(context, `M${left} ${y + 8 + row * (7 + row * 0.4)}h${width}`, color, 2.6);
  }
  for (let index = 0; index < 9; index += 1) {
    const start = `${random.getNumber(0, 450)} ${random.getNumber(y + 20, 470)}`;
    const color = addOpacity(palette.highlight, 0.16);
    strokePath(context, `M${start}h${random.getNumber(16, 46)}`, color, 2);
  }
}

/** Draws a low island whose base is centred at x, y. */
export function drawIsland(context, transform, color) {
  drawTransformed(context, transform, () =>
    fillPath(context, 'M-130 0C-80-8-56-40-14-40C22-40 36-20 64-18C90-16 108-4 130 0Z', color),
  );
}
