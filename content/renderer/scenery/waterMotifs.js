import { addOpacity, mixColors } from '../drawing/color.js';
import { getSineWave } from '../drawing/interpolation.js';
import { fillEllipse, fillPath } from '../drawing/shapes.js';
import { drawCairn, drawLighthouse, drawSailboat } from './landmarks.js';
import { getTerrainColor } from './palettes.js';
import { drawLotus, drawPalm, drawPine, drawReeds } from './plants.js';
import { drawHill, drawIsland, drawMountain, drawWater, fillBelowCurve } from './terrain.js';

const HORIZON_Y = 305;

function drawOpenSea(context, scenery) {
  const { palette, random } = scenery;
  drawIsland(context, { x: random.getNumber(0, 90), y: HORIZON_Y }, getTerrainColor(palette, 0.15));
  drawIsland(
    context,
    { x: random.getNumber(420, 480), y: HORIZON_Y, scale: 0.7 },
    getTerrainColor(palette, 0.3),
  );
  drawWater(context, scenery, HORIZON_Y);
}

export function drawSailing(context, scenery) {
  const { palette, random } = scenery;
  drawOpenSea(context, scenery);
  drawSailboat(
    context,
    { x: random.getNumber(120, 180), y: 400, scale: random.getNumber(1.5, 1.9) },
    palette,
  );
}

export function drawMountainLake(context, scenery) {
  const { palette, random } = scenery;
  drawMountain(context, scenery, { x: 410, y: 240, scale: 0.7, scaleX: 1.4, proximity: 0 });
  drawMountain(context, scenery, {
    x: random.getNumber(150, 210),
    y: 190,
    scale: 0.8,
    scaleX: 1.2,
    proximity: 0.25,
    hasSnow: true,
  });
  drawHill(context, scenery, { y: 302, proximity: 0.5, amplitude: 7 });
  drawWater(context, scenery, 318);
  fillPath(context, 'M0 430Q100 430 190 480H0ZM480 446Q420 450 370 480H480Z', palette.near);
  drawPine(context, { x: 28, y: 440, scale: random.getNumber(1.8, 2.2) }, palette.near);
  drawPine(context, { x: 92, y: 450, scale: 1.2 }, palette.near);
  drawPine(context, { x: 458, y: 455, scale: 1.4 }, palette.near);
}

export function drawHeadland(context, scenery) {
  const { palette, random } = scenery;
  drawOpenSea(context, scenery);
  drawLighthouse(context, { x: random.getNumber(95, 135), y: 350, scale: 2.1 }, palette);
  fillPath(
    context,
    'M0 338Q90 334 176 350L204 392L236 408L270 480H0Z',
    getTerrainColor(palette, 0.75),
  );
  fillPath(context, 'M0 396Q70 388 122 416L150 448L206 480H0Z', palette.near);
}

export function drawBeach(context, scenery) {
  const { palette, random } = scenery;
  drawOpenSea(context, scenery);
  fillPath(
    context,
    'M0 366C150 366 190 424 300 428S430 450 480 452V480H0Z',
    addOpacity(palette.highlight, 0.55),
  );
  const sandColor = palette.isNight
    ? getTerrainColor(palette, 0.5)
    : mixColors('#FFE2B0', palette.far, 0.25);
  fillPath(context, 'M0 378C130 378 180 436 290 442S420 466 480 468V480H0Z', sandColor);
  drawPalm(context, { x: 80, y: 440, scale: random.getNumber(2.2, 2.5) }, palette.near);
  drawPalm(context, { x: 52, y: 446, scale: 1.4, scaleX: -1 }, palette.near);
}

export function drawLotusPond(context, scenery) {
  const { palette, random } = scenery;
  const x = random.getNumber(170, 220);
  drawHill(context, scenery, { y: 262, proximity: 0.15, amplitude: 12 });
  drawWater(context, scenery, 285);
  fillEllipse(context, 60, 345, 44, 9, getTerrainColor(palette, 0.65));
  fillEllipse(context, 340, 452, 54, 12, getTerrainColor(palette, 0.95));
  fillEllipse(context, x, 412, 150, 30, addOpacity(palette.highlight, 0.14));
  fillEllipse(context, x, 408, 118, 22, getTerrainColor(palette, 0.9));
  drawLotus(
    context,
    { x, y: 406, scale: 1.35 },
    { outerColor: palette.accent, innerColor: palette.isNight ? palette.light : palette.highlight },
  );
  drawReeds(context, { x: 436, y: 480, scale: 2 }, palette.near);
}

export function drawBalancedStones(context, scenery) {
  const { palette, random } = scenery;
  drawOpenSea(context, scenery);
  drawCairn(context, { x: random.getNumber(145, 185), y: 430, scale: 2.5 }, palette);
  drawReeds(context, { x: 440, y: 484, scale: 1.4 }, palette.near);
}

export function drawWaves(context, { palette, random }) {
  for (let row = 0; row < 5; row += 1) {
    const offset = random.getNumber(0, 400);
    const getY = (x) =>
      255 + row * 42 + (12 + row * 5) * Math.abs(getSineWave(x + offset, 150 + row * 50));
    fillBelowCurve(context, getY, mixColors(palette.highlight, palette.far, 0.3));
    fillBelowCurve(
      context,
      (x) => getY(x + 2) + 3 + row,
      getTerrainColor(palette, 0.08 + row * 0.23),
    );
  }
}
