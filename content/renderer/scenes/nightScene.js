import { addOpacity, mixColors } from '../drawing/color.js';
import { getSineWave } from '../drawing/interpolation.js';
import { fillCircle } from '../drawing/shapes.js';
import { drawMoon, drawSparkle } from '../scenery/sky.js';
import { drawLandscape, drawSky } from './background.js';
import { CENTER_X } from './layout.js';
import { drawProgressRing } from './progressRing.js';

const RING = { x: CENTER_X, y: 580, radius: 160, bottomAngle: 90 };
const SPARKLES = [
  { x: 112, y: 450, periodSec: 7 },
  { x: 604, y: 500, periodSec: 9 },
  { x: 150, y: 700, periodSec: 11 },
  { x: 580, y: 740, periodSec: 8 },
];

function drawBackground(context, shot) {
  drawSky(context, shot);
  drawLandscape(context, shot, shot.drawMotif);
}

function drawForeground(context, { palette }, { playhead, pose }) {
  const color = mixColors(palette.light, palette.sky[2], 0.2);
  for (const { x, y, periodSec } of SPARKLES) {
    drawSparkle(
      context,
      { x, y, opacity: 0.5 + 0.35 * getSineWave(playhead.timeSec, periodSec) },
      color,
    );
  }
  fillCircle(context, RING.x, RING.y, 92 + pose.breath * 58, addOpacity(color, 0.07));
  drawMoon(context, { ...RING, radius: 58 + pose.breath * 24 }, color);
  drawProgressRing(context, { ...RING, color: mixColors(color, palette.sky[1], 0.35) }, playhead);
}

/** A dark landscape under a moon that swells and shrinks with the breath. */
export const NIGHT_SCENE = { drawBackground, drawForeground };
