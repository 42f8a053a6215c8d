import { mixColors } from '../drawing/color.js';
import { fillEllipse } from '../drawing/shapes.js';
import {
  drawBalloon,
  drawCairn,
  drawCottage,
  drawLighthouse,
  drawSailboat,
  drawWindmill,
} from './landmarks.js';
import { getTerrainColor } from './palettes.js';
import {
  drawBroadleafTree,
  drawFlower,
  drawFrond,
  drawLotus,
  drawPine,
  drawReeds,
} from './plants.js';
import { drawHill, drawIsland, drawMountain, drawWater } from './terrain.js';

// A backdrop is a coach's own landscape. Unlike a motif, it leaves the centre free for the coach
// and has level ground in front.

const HORIZON_Y = 170;

function drawGround(context, scenery) {
  drawHill(context, scenery, { y: 268, proximity: 0.45, amplitude: 5 });
  drawHill(context, scenery, { y: 425, proximity: 0.75, amplitude: 10 });
}

function drawFields(context, scenery) {
  const getY = drawHill(context, scenery, { y: HORIZON_Y, proximity: 0, amplitude: 12 });
  drawHill(context, scenery, { y: 220, proximity: 0.22, amplitude: 10 });
  return getY;
}

/** Calls drawPlant(transform) for a cluster of plants in each bottom corner. */
function drawCornerPlants({ random }, drawPlant) {
  const plants = [
    { x: 26, rotation: 3, scale: 2 },
    { x: 66, rotation: 16, scale: 1.2 },
    { x: 456, rotation: -4, scale: 1.8 },
    { x: 418, rotation: -18, scale: 1.05 },
  ];
  for (const plant of plants) {
    drawPlant({ ...plant, y: 486, scale: plant.scale * random.getNumber(0.9, 1.1) });
  }
}

function drawCornerFlowers(context, scenery, petalColor, centerColor) {
  const colors = { stemColor: scenery.palette.near, petalColor, centerColor };
  drawCornerPlants(scenery, (plant) => drawFlower(context, plant, colors));
}

function drawCoast(context, scenery) {
  const { palette, random } = scenery;
  drawLighthouse(context, { x: 410, y: HORIZON_Y - 18, scale: 0.62 }, palette);
  drawIsland(context, { x: 420, y: HORIZON_Y, scale: 0.6 }, getTerrainColor(palette, 0.35));
  drawWater(context, scenery, HORIZON_Y);
  drawSailboat(context, { x: random.getNumber(70, 90), y: 205, scale: 0.62 }, palette);
  const sandPalette = { ...palette, far: '#FFE9C2', near: mixColors('#F0B070', palette.near, 0.2) };
  drawGround(context, { ...scenery, palette: sandPalette });
  drawCornerPlants(scenery, (plant) => drawReeds(context, plant, palette.near));
}

function drawHighlands(context, scenery) {
  const { palette, random } = scenery;
  drawMountain(context, scenery, {
    x: 410,
    y: random.getNumber(110, 130),
    scale: 0.75,
    proximity: 0.1,
    hasSnow: true,
  });
  drawMountain(context, scenery, {
    x: 76,
    y: random.getNumber(75, 95),
    scale: 0.9,
    proximity: 0.25,
    hasSnow: true,
  });
  drawHill(context, scenery, { y: 238, proximity: 0.32, amplitude: 8 });
  for (const x of [14, 44, 72, 416, 444, 470]) {
    drawPine(
      context,
      { x, y: 278, scale: random.getNumber(0.5, 0.85) },
      getTerrainColor(palette, 0.55),
    );
  }
  drawGround(context, scenery);
  drawCornerPlants(scenery, (plant) =>
    drawPine(context, { ...plant, rotation: 0, y: 505 }, palette.near),
  );
}

function drawWaterGarden(context, scenery) {
  const { palette } = scenery;
  drawHill(context, scenery, { y: 148, proximity: 0.1, amplitude: 12 });
  drawWater(context, scenery, HORIZON_Y);
  drawCairn(context, { x: 84, y: 222, scale: 0.8 }, palette);
  fillEllipse(context, 398, 227, 40, 8, getTerrainColor(palette, 0.75));
  drawLotus(
    context,
    { x: 398, y: 226, scale: 0.4 },
    { outerColor: palette.accent, innerColor: palette.highlight },
  );
  drawGround(context, scenery);
  drawCornerPlants(scenery, (plant) =>
    drawFrond(context, { ...plant, scale: plant.scale * 1.2 }, palette.near),
  );
}

function drawBalloonField(context, scenery) {
  const { palette, random } = scenery;
  drawFields(context, scenery);
  drawBalloon(context, { x: 72, y: random.getNumber(130, 160), scale: 0.72 }, palette);
  drawBalloon(context, { x: 416, y: random.getNumber(70, 120), scale: 0.44 }, palette);
  drawGround(context, scenery);
  drawCornerFlowers(context, scenery, palette.accent, palette.highlight);
}

function drawCountryside(context, scenery, drawBuilding) {
  const { palette } = scenery;
  const getY = drawFields(context, scenery);
  drawBuilding(context, { x: 84, y: getY(84) + 8, scale: 0.68 }, palette);
  const colors = {
    trunkColor: palette.near,
    leafColor: mixColors(palette.accent, palette.far, 0.2),
  };
  drawBroadleafTree(context, { x: 408, y: 232, scale: 1 }, colors);
  drawGround(context, scenery);
  drawCornerFlowers(context, scenery, palette.highlight, palette.accent);
}

export const COACH_BACKDROPS = {
  maya: drawCoast,
  theo: drawHighlands,
  hana: drawWaterGarden,
  imani: drawBalloonField,
  owen: (context, scenery) => drawCountryside(context, scenery, drawWindmill),
  ruth: (context, scenery) => drawCountryside(context, scenery, drawCottage),
};
