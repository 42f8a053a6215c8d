import { createRequire } from 'node:module';

import { GlobalFonts } from '@napi-rs/canvas';

import { easeInOut } from '../drawing/interpolation.js';
import { drawTransformed } from '../drawing/shapes.js';
import { CENTER_X, TEXT_AREA } from './layout.js';

const require = createRequire(import.meta.url);
for (const weight of ['600SemiBold', '800ExtraBold']) {
  GlobalFonts.registerFromPath(
    require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`),
    `Nunito${weight}`,
  );
}

const FADE_SEC = 0.2;

export const TEXT_STYLES = {
  label: { font: '21px Nunito800ExtraBold', letterSpacing: '3px' },
  cue: { font: '48px Nunito800ExtraBold', letterSpacing: '0px' },
  hint: { font: '30px Nunito600SemiBold', letterSpacing: '0px' },
  card: { font: '34px Nunito800ExtraBold', letterSpacing: '0px' },
};

export function measureTextWidth(context, text, style) {
  Object.assign(context, style);
  return context.measureText(text).width;
}

export function drawCenteredText(context, text, { y, style, color }) {
  const x = CENTER_X - measureTextWidth(context, text, style) / 2;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

/** Returns text as one line if it fits maxWidth, and otherwise as the two most even lines. */
export function splitIntoLines(context, text, { style, maxWidth }) {
  const getWidth = (lines) =>
    Math.max(...lines.map((line) => measureTextWidth(context, line, style)));
  if (getWidth([text]) <= maxWidth) {
    return [text];
  }
  const words = text.split(' ');
  const candidates = words.map((_, index) => [
    words.slice(0, index).join(' '),
    words.slice(index).join(' '),
  ]);
  return candidates.sort((first, second) => getWidth(first) - getWidth(second))[0];
}

/** Calls draw(step[field]). When the field changes, the old value fades out and the new one in. */
export function drawStepField(context, { step, previousStep, elapsedSec }, field, draw) {
  if (!previousStep || previousStep[field] === step[field]) {
    draw(step[field]);
    return;
  }
  const visibleStep = elapsedSec < FADE_SEC ? previousStep : step;
  const opacity = easeInOut(Math.abs(elapsedSec - FADE_SEC) / FADE_SEC);
  drawTransformed(context, { opacity }, () => draw(visibleStep[field]));
}

export function drawCues(context, { name, color }, playhead) {
  drawCenteredText(context, name.toUpperCase(), {
    y: TEXT_AREA.y + 22,
    style: TEXT_STYLES.label,
    color,
  });
  drawStepField(context, playhead, 'cue', (cue) =>
    drawCenteredText(context, cue, { y: TEXT_AREA.y + 82, style: TEXT_STYLES.cue, color }),
  );
  drawStepField(context, playhead, 'hint', (hint) =>
    drawCenteredText(context, hint, { y: TEXT_AREA.y + 128, style: TEXT_STYLES.hint, color }),
  );
}
