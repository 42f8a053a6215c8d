import { darkenColor, getContrastRatio, mixColors } from '../drawing/color.js';
import { createVerticalGradient, drawTransformed, fillRectangle } from '../drawing/shapes.js';
import { drawCloud, drawStars } from '../scenery/sky.js';
import { LANDSCAPE_SIZE } from '../scenery/terrain.js';
import { FRAME } from './layout.js';

const MIN_TEXT_CONTRAST = 4.5;
const LANDSCAPE_TRANSFORM = { y: FRAME.height - FRAME.width, scale: FRAME.width / LANDSCAPE_SIZE };

function hasDarkZenith(palette) {
  return getContrastRatio('#FFFFFF', palette.sky[0]) >= MIN_TEXT_CONTRAST;
}

export function getTextColor(palette) {
  if (palette.isNight) {
    return mixColors(palette.light, palette.sky[2], 0.25);
  }
  return hasDarkZenith(palette) ? '#FFFFFF' : darkenColor(palette.near, 0.45);
}

/** The gradient is placed so that light text lies on the zenith colour, and dark text below it. */
function createSkyGradient(context, palette) {
  const [zenithColor] = palette.sky;
  if (palette.isNight) {
    return createVerticalGradient(context, 140, 1040, palette.sky);
  }
  return hasDarkZenith(palette)
    ? createVerticalGradient(context, 100, 880, [darkenColor(zenithColor, 0.35), ...palette.sky])
    : createVerticalGradient(context, -160, 860, palette.sky);
}

export function drawSky(context, { palette, random }) {
  fillRectangle(context, FRAME, createSkyGradient(context, palette));

  if (palette.isNight) {
    // No star lies behind the cues, where it would read as punctuation.
    drawStars(context, { width: FRAME.width, height: 220, count: 36 }, random);
    drawTransformed(context, { y: 385 }, () =>
      drawStars(context, { width: FRAME.width, height: 500, count: 70 }, random),
    );
  } else {
    drawCloud(
      context,
      { x: random.getNumber(120, 600), y: 190, scale: 1.5, opacity: 0.25 },
      '#FFFFFF',
    );
  }
}

/** Draws a motif or backdrop across the bottom of the frame, lit from the centre. */
export function drawLandscape(context, { palette, random }, drawMotif) {
  drawTransformed(context, LANDSCAPE_TRANSFORM, () =>
    drawMotif(context, { palette, random, light: { x: LANDSCAPE_SIZE / 2 } }),
  );
}
