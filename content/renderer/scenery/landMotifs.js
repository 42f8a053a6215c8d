import { addOpacity, mixColors } from '../drawing/color.js';
import { createVerticalGradient, drawTransformed, fillPath } from '../drawing/shapes.js';
import { drawBalloon, drawCottage, drawTent, drawWindmill } from './landmarks.js';
import { getTerrainColor } from './palettes.js';
import { drawBroadleafTree, drawCactus, drawFlower, drawFrond, drawPine } from './plants.js';
import { drawHill, drawMountain, LANDSCAPE_SIZE } from './terrain.js';

// A motif draws everything but the sky. Its scenery parameter is { palette, random, light }.
// The sun or moon (light) is in the right half, so tall subjects stand in the left half.

const MESA_PATH = 'M-110 130L-62 62L-54 6L-46 0H18L24 22H44L52 66L112 130Z';
const RIVER_PATH =
  'M262 300C214 314 216 328 270 342C330 360 150 384 110 480H330C290 420 420 366 316 336C258 320 250 314 274 300Z';

function drawDistantHills(context, scenery) {
  drawHill(context, scenery, { y: 285, proximity: 0, amplitude: 20 });
  drawHill(context, scenery, { y: 330, proximity: 0.25 });
}

function drawPineRow(context, { palette, random }, { getY, proximity, scale, spacing }) {
  for (
    let x = random.getNumber(0, 20);
    x < LANDSCAPE_SIZE;
    x += spacing * random.getNumber(0.5, 1.5)
  ) {
    const transform = { x, y: getY(x) + 18 * scale, scale: scale * random.getNumber(0.7, 1.2) };
    drawPine(context, transform, getTerrainColor(palette, proximity));
  }
}

export function drawPeaks(context, scenery) {
  const { random } = scenery;
  drawMountain(context, scenery, { x: 400, y: random.getNumber(230, 260), proximity: 0.05 });
  drawMountain(context, scenery, { x: 20, y: random.getNumber(220, 260), proximity: 0.1 });
  const summit = { x: random.getNumber(140, 210), y: random.getNumber(140, 180) };
  drawMountain(context, scenery, { ...summit, scale: 1.25, proximity: 0.35, hasSnow: true });
  drawHill(context, scenery, { y: 385, proximity: 0.65 });
  drawHill(context, scenery, { y: 435, proximity: 1 });
}

export function drawRollingHills(context, scenery) {
  const { palette, random } = scenery;
  drawDistantHills(context, scenery);
  drawHill(context, scenery, { y: 380, proximity: 0.5, amplitude: 22 });
  drawHill(context, scenery, { y: 435, proximity: 0.75 });
  drawFrond(
    context,
    { x: 70, y: 480, rotation: -4, scale: random.getNumber(2.2, 2.7) },
    palette.near,
  );
  drawFrond(context, { x: 120, y: 495, rotation: 32, scale: 1.6 }, palette.near);
  drawFrond(context, { x: 450, y: 490, rotation: -18, scale: 1.2 }, palette.near);
}

export function drawForest(context, scenery) {
  const rows = [
    { y: 290, proximity: 0.08, scale: 0.4, spacing: 18 },
    { y: 355, proximity: 0.42, scale: 0.7, spacing: 36 },
    { y: 445, proximity: 1, scale: 1.4, spacing: 92 },
  ];
  for (const row of rows) {
    drawPineRow(context, scenery, { ...row, getY: drawHill(context, scenery, row) });
  }
}

export function drawDesert(context, scenery) {
  const { palette, random } = scenery;
  const mesas = [
    { x: random.getNumber(180, 240), y: 270, scale: 0.8, scaleX: -1, proximity: 0.05 },
    { x: random.getNumber(360, 420), y: 245, scale: 1.1, proximity: 0.25 },
  ];
  for (const { proximity, ...transform } of mesas) {
    drawTransformed(context, transform, () =>
      fillPath(context, MESA_PATH, getTerrainColor(palette, proximity)),
    );
  }
  drawHill(context, scenery, { y: 350, proximity: 0.35, amplitude: 8 });
  const getY = drawHill(context, scenery, { y: 395, proximity: 0.6 });
  drawCactus(context, { x: 340, y: getY(340), scale: 0.55 }, getTerrainColor(palette, 0.75));
  drawHill(context, scenery, { y: 445, proximity: 1, amplitude: 8 });
  drawCactus(context, { x: random.getNumber(80, 130), y: 450, scale: 2.1 }, palette.near);
}

export function drawBalloonFlight(context, scenery) {
  const { palette, random } = scenery;
  drawHill(context, scenery, { y: 350, proximity: 0.05, amplitude: 20 });
  drawHill(context, scenery, { y: 400, proximity: 0.45 });
  drawHill(context, scenery, { y: 445, proximity: 0.9 });
  drawBalloon(context, { x: random.getNumber(380, 420), y: 335, scale: 0.7 }, palette);
  drawBalloon(
    context,
    { x: random.getNumber(130, 170), y: random.getNumber(290, 330), scale: 2.1 },
    palette,
  );
}

export function drawFlowerMeadow(context, scenery) {
  const { palette, random } = scenery;
  drawDistantHills(context, scenery);
  drawHill(context, scenery, { y: 390, proximity: 0.55 });
  for (let index = 0; index < 8; index += 1) {
    const isTall = index % 2 === 0;
    const scale = isTall ? random.getNumber(2.2, 2.8) - index * 0.12 : random.getNumber(1.1, 1.5);
    drawFlower(
      context,
      { x: 50 + index * 57, y: 490, scale, rotation: random.getNumber(-8, 8) },
      {
        stemColor: palette.near,
        petalColor: isTall ? palette.accent : palette.highlight,
        centerColor: isTall ? palette.highlight : palette.accent,
      },
    );
  }
}

export function drawLoneTree(context, scenery) {
  const { palette, random } = scenery;
  drawDistantHills(context, scenery);
  drawHill(context, scenery, { y: 375, proximity: 0.55 });
  const getY = drawHill(context, scenery, { y: 420, proximity: 1 });
  const x = random.getNumber(140, 175);
  const leafColor = palette.isNight ? getTerrainColor(palette, 0.55) : palette.accent;
  drawBroadleafTree(
    context,
    { x, y: getY(x), scale: 2.5 },
    { trunkColor: palette.near, leafColor },
  );
}

export function drawHomestead(context, scenery) {
  const { palette, random } = scenery;
  const x = random.getNumber(160, 220);
  drawDistantHills(context, scenery);
  drawPine(context, { x: x - 100, y: 400, scale: 1.8 }, getTerrainColor(palette, 0.7));
  drawPine(context, { x: x + 112, y: 400, scale: 1.1 }, getTerrainColor(palette, 0.6));
  drawCottage(context, { x, y: 385, scale: 1.5 }, palette);
  drawHill(context, scenery, { y: 394, proximity: 0.7, amplitude: 4 });
  drawHill(context, scenery, { y: 445, proximity: 1 });
}

export function drawCampsite(context, scenery) {
  const { palette, random } = scenery;
  drawMountain(context, scenery, { x: random.getNumber(90, 170), y: 185, proximity: 0.1 });
  const getY = drawHill(context, scenery, { y: 345, proximity: 0.4, amplitude: 10 });
  drawPineRow(context, scenery, { getY, proximity: 0.4, scale: 0.6, spacing: 30 });
  drawHill(context, scenery, { y: 395, proximity: 0.85, amplitude: 5 });
  drawTent(context, { x: random.getNumber(190, 250), y: 428, scale: 1.6 }, palette);
  drawPine(context, { x: 36, y: 470, scale: 2.3 }, palette.near);
  drawPine(context, { x: 446, y: 480, scale: 1.7 }, palette.near);
}

export function drawFarmland(context, scenery) {
  const { palette, random } = scenery;
  drawDistantHills(context, scenery);
  drawWindmill(context, { x: random.getNumber(120, 160), y: 355, scale: 2.1 }, palette);
  fillPath(context, 'M0 366H480V480H0Z', getTerrainColor(palette, 0.8));
  for (let row = -5; row <= 5; row += 1) {
    const color = row % 2 === 0 ? palette.accent : palette.far;
    fillPath(
      context,
      `M${230 + row * 44} 366h22L${278 + row * 124} 480h-76Z`,
      addOpacity(color, 0.85),
    );
  }
}

export function drawRiverValley(context, scenery) {
  const { palette, random } = scenery;
  drawMountain(context, scenery, { x: random.getNumber(80, 130), y: 175, proximity: 0.15 });
  drawMountain(context, scenery, { x: 430, y: 225, scaleX: -1.3, proximity: 0.05 });
  const landColors = [getTerrainColor(palette, 0.35), getTerrainColor(palette, 0.9)];
  fillPath(
    context,
    'M0 288Q140 300 262 300T480 290V480H0Z',
    createVerticalGradient(context, 290, 480, landColors),
  );
  const waterColors = [palette.sky[2], mixColors(palette.sky[1], palette.highlight, 0.15)];
  fillPath(context, RIVER_PATH, createVerticalGradient(context, 300, 480, waterColors));
  const pines = [
    [160, 332],
    [384, 336],
    [120, 356],
    [424, 385],
    [68, 410],
    [20, 450],
    [440, 475],
  ];
  for (const [x, y] of pines) {
    const scale = ((y - 270) / 130) * random.getNumber(0.85, 1.15);
    drawPine(context, { x, y, scale }, getTerrainColor(palette, Math.min(1, (y - 220) / 180)));
  }
}
