import { createCanvas } from '@napi-rs/canvas';

import { mixColors } from '../drawing/color.js';
import { drawTransformed, fillPath, strokePath } from '../drawing/shapes.js';

// These paths match app/src/components/LogoMark.js.
const MARK_SIZE = 64;
const MAINSAIL_PATH = 'M34 7C45 15 51 27 52 40H34Z';
const JIB_PATH = 'M28 17V40H13C15 31 20 23 28 17Z';
const WAVE_PATH = 'M9 53C17 47 24 47 32 51S47 55 55 49';
const MARK_COLOR = '#FFFFFF';
// Opaque, because Expo's image resizing turns translucent white grey.
const JIB_COLOR = '#C8E3F4';

/** markRatio is the mark's share of the width. Android masks the outer third of an adaptive icon. */
export const ICONS = [
  { name: 'icon', size: 1024, markRatio: 0.7, hasBackground: true },
  { name: 'adaptive-icon', size: 1024, markRatio: 0.48, hasBackground: false },
  { name: 'splash-icon', size: 512, markRatio: 0.62, hasBackground: false },
  { name: 'notification-icon', size: 96, markRatio: 1, hasBackground: false },
];

/** Draws a diagonal gradient as flat bands: canvas gradients are dithered, which inflates a PNG. */
function drawBackground(context, size) {
  for (let offset = 2 * size; offset > 0; offset -= 8) {
    fillPath(
      context,
      `M0 0H${offset + 2}L0 ${offset + 2}Z`,
      mixColors('#166CB5', '#31C6FE', offset / (2 * size)),
    );
  }
}

function drawSail(context, pathData, color) {
  fillPath(context, pathData, color);
  strokePath(context, pathData, color, 2);
}

export function renderIcon({ size, markRatio, hasBackground }) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const margin = (size * (1 - markRatio)) / 2;
  const markTransform = { x: margin, y: margin, scale: (size * markRatio) / MARK_SIZE };

  if (hasBackground) {
    drawBackground(context, size);
  }

  drawTransformed(context, markTransform, () => {
    drawSail(context, MAINSAIL_PATH, MARK_COLOR);
    drawSail(context, JIB_PATH, JIB_COLOR);
    strokePath(context, WAVE_PATH, MARK_COLOR, 5);
  });
  return canvas;
}
