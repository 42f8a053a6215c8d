import { drawArmsAndGlows, drawHeadAndTorso } from '../coach/drawCoach.js';
import { drawAttentionGlow, drawLimbGlow } from '../coach/highlights.js';
import { addOpacity, lightenColor, mixColors } from '../drawing/color.js';
import {
  createVerticalGradient,
  drawBothSides,
  drawTransformed,
  fillCapsule,
  fillEllipse,
  fillPath,
  fillRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawMoon, drawSparkle } from '../scenery/sky.js';
import { drawSky } from './background.js';
import { CENTER_X, FRAME } from './layout.js';

const FULL_LENGTH_TRANSFORM = { x: CENTER_X, y: 612, scale: 0.66 };
const CLOSE_UP_TRANSFORM = { x: CENTER_X, y: 860, scale: 1.5 };
const PILLOW_PATH = 'M-176-222Q0-246 176-222Q196-120 176-14Q0 6-176-14Q-196-120-176-222Z';
const DUVET_PATH =
  'M-262 150Q0 106 262 150Q282 460 266 760Q264 796 226 798H-226Q-264 796-266 760Q-282 460-262 150Z';
const DUVET_FOLD_PATH = 'M-262 132Q0 88 262 132Q276 160 266 190Q0 146-266 190Q-276 160-262 132Z';
const CLOUDS = [
  { x: 110, y: 1190, scale: 3.6, proximity: 0 },
  { x: 620, y: 1200, scale: 3.8, scaleX: -1, proximity: 0.1 },
  { x: 370, y: 1280, scale: 4, proximity: 0.45 },
  { x: 60, y: 1320, scale: 4.4, proximity: 0.9 },
  { x: 650, y: 1330, scale: 4.4, scaleX: -1, proximity: 1 },
];
const DIMMING_OPACITY = 0.38;

function getBedTransform({ isCloseUp }) {
  return isCloseUp ? CLOSE_UP_TRANSFORM : FULL_LENGTH_TRANSFORM;
}

function drawDuvet(context, palette, pose) {
  const color = lightenColor(palette.sky[2], 0.06);
  fillPath(context, DUVET_PATH, createVerticalGradient(context, 150, 800, [color, palette.far]));
  drawBothSides(context, (side) => {
    const leg = { start: { x: 46, y: 350 }, end: { x: 60, y: 640 }, radius: 90 };
    const bulgeColor = lightenColor(color, 0.08);
    fillCapsule(context, { x: 38, y: 200 }, leg.start, 46, 48, bulgeColor);
    fillCapsule(context, leg.start, leg.end, 48, 27, bulgeColor);
    fillEllipse(context, 68, 668, 33, 44, bulgeColor);
    for (let row = 0; row < 4; row += 1) {
      drawSparkle(
        context,
        { x: 218 - (row % 2) * 50, y: 440 + row * 95, scale: 1.4 },
        addOpacity(palette.light, 0.25),
      );
    }
    drawLimbGlow(context, leg, side < 0 ? pose.leftLegGlow : pose.rightLegGlow);
    drawAttentionGlow(context, { x: 68, y: 668, radius: 62 }, pose.footGlow);
  });
  drawTransformed(context, { y: -pose.breath * 16 }, () =>
    fillPath(context, DUVET_FOLD_PATH, lightenColor(color, 0.22)),
  );
}

function drawBackground(context, shot) {
  const { palette } = shot;
  // The horizon colour is left out, because no landscape covers it here.
  drawSky(context, { ...shot, palette: { ...palette, sky: palette.sky.slice(0, 2) } });
  drawMoon(context, { x: 612, y: 450, radius: 28 }, palette.light);
  drawTransformed(context, getBedTransform(shot), () => {
    fillRectangle(
      context,
      { x: -274, y: -310, width: 548, height: 200, radius: 56 },
      mixColors(palette.far, palette.near, 0.25),
    );
    fillRectangle(
      context,
      { x: -250, y: -266, width: 500, height: 1000, radius: 40 },
      palette.sky[2],
    );
    fillPath(context, PILLOW_PATH, lightenColor(palette.sky[2], 0.3));
  });
}

function drawForeground(context, shot, { pose }) {
  const { palette, coach } = shot;
  drawTransformed(context, getBedTransform(shot), () => {
    drawHeadAndTorso(context, coach.appearance, pose);
    drawDuvet(context, palette, pose);
    drawArmsAndGlows(context, coach.appearance, pose);
  });
  for (const { proximity, ...cloud } of CLOUDS) {
    drawCloud(context, cloud, mixColors(palette.sky[2], palette.sky[1], proximity));
  }
  fillRectangle(context, FRAME, addOpacity(palette.sky[0], DIMMING_OPACITY));
}

/** The coach in bed, seen from above, with a glow on the part of the body in focus. */
export const BED_SCENE = { drawBackground, drawForeground };
