import { createCanvas } from '@napi-rs/canvas';

import { formatThumbnailName, THUMBNAIL_COUNTS } from '../../library/thumbnails.js';
import { addOpacity } from '../drawing/color.js';
import { createRandom } from '../drawing/random.js';
import { createVerticalGradient, fillRectangle } from '../drawing/shapes.js';
import { DAY_MOTIFS, NIGHT_MOTIFS } from '../scenery/motifs.js';
import { DAY_PALETTES, NIGHT_PALETTES } from '../scenery/palettes.js';
import { drawBirds, drawCloud, drawMoon, drawSparkle, drawStars, drawSun } from '../scenery/sky.js';
import { LANDSCAPE_SIZE } from '../scenery/terrain.js';

const THUMBNAIL_SETS = {
  day: { motifs: DAY_MOTIFS, palettes: Object.values(DAY_PALETTES) },
  night: { motifs: NIGHT_MOTIFS, palettes: Object.values(NIGHT_PALETTES) },
};

/** Returns { name, drawMotif, palette } for every thumbnail, from day-001 to night-048. */
export function listThumbnails() {
  return Object.entries(THUMBNAIL_SETS).flatMap(([setName, { motifs, palettes }]) =>
    Array.from({ length: THUMBNAIL_COUNTS[setName] }, (_, index) => ({
      name: formatThumbnailName(setName, index),
      drawMotif: motifs[index % motifs.length],
      palette: palettes[index % palettes.length],
    })),
  );
}

function drawDaySky(context, { palette, random, light }) {
  drawSun(context, light, palette.light);
  for (const x of [random.getNumber(30, 170), random.getNumber(400, 480)]) {
    const cloud = { x, y: random.getNumber(70, 140), scale: random.getNumber(0.8, 1.2) };
    drawCloud(context, { ...cloud, opacity: 0.5 }, '#FFFFFF');
  }
  if (random.getNumber(0, 1) < 0.5) {
    drawBirds(
      context,
      { x: random.getNumber(215, 250), y: random.getNumber(60, 90) },
      addOpacity(palette.near, 0.6),
    );
  }
}

function drawNightSky(context, { palette, random, light }) {
  drawStars(context, { width: LANDSCAPE_SIZE, height: 290, count: 70 }, random);
  for (const x of [60, 150, 240]) {
    drawSparkle(
      context,
      { x, y: random.getNumber(30, 150), scale: random.getNumber(0.4, 0.8) },
      palette.light,
    );
  }
  drawMoon(context, { x: light.x, y: light.y - 30, radius: light.radius * 0.9 }, palette.light);
}

export function renderThumbnail({ name, drawMotif, palette }) {
  const canvas = createCanvas(LANDSCAPE_SIZE, LANDSCAPE_SIZE);
  const context = canvas.getContext('2d');
  const random = createRandom(name);
  const light = {
    x: random.getNumber(305, 365),
    y: random.getNumber(125, 205),
    radius: random.getNumber(40, 58),
  };
  const scenery = { palette, random, light };

  const isMirrored = random.getNumber(0, 1) < 0.5;
  if (isMirrored) {
    context.setTransform(-1, 0, 0, 1, LANDSCAPE_SIZE, 0);
  }
  fillRectangle(
    context,
    { x: 0, y: 0, width: LANDSCAPE_SIZE, height: LANDSCAPE_SIZE },
    createVerticalGradient(context, 0, 320, palette.sky),
  );
  const drawSky = palette.isNight ? drawNightSky : drawDaySky;
  drawSky(context, scenery);
  drawMotif(context, scenery);
  return canvas;
}
