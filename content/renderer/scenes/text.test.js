import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { EXERCISES } from '../../library/exercises/index.js';
import { getContrastRatio } from '../drawing/color.js';
import { createRandom } from '../drawing/random.js';
import { DAY_PALETTES, NIGHT_PALETTES } from '../scenery/palettes.js';
import { drawSky, getTextColor } from './background.js';
import { FRAME, TEXT_AREA } from './layout.js';
import { CARD_TEXT_LAYOUT } from './promptScene.js';
import { measureTextWidth, splitIntoLines, TEXT_STYLES } from './text.js';

const STEPS = EXERCISES.flatMap(({ steps }) => steps);
const context = createCanvas(1, FRAME.height).getContext('2d');

function findOverflowingTexts(texts, { style, maxWidth = TEXT_AREA.width }) {
  return texts.filter((text) => measureTextWidth(context, text, style) > maxWidth);
}

function readPixelColor(y) {
  return `#${Buffer.from(context.getImageData(0, y, 1, 1).data).toString('hex', 0, 3)}`;
}

test('every cue fits the text area', () => {
  const cues = STEPS.map(({ cue }) => cue);

  assert.deepEqual(findOverflowingTexts(cues, { style: TEXT_STYLES.cue }), []);
});

test('every hint fits the text area', () => {
  const hints = STEPS.map(({ hint }) => hint);

  assert.deepEqual(findOverflowingTexts(hints, { style: TEXT_STYLES.hint }), []);
});

test('every prompt fits its card', () => {
  const lines = STEPS.filter(({ card }) => card).flatMap(({ card }) =>
    splitIntoLines(context, card.text, CARD_TEXT_LAYOUT),
  );

  assert.deepEqual(findOverflowingTexts(lines, CARD_TEXT_LAYOUT), []);
});

test('a long prompt is split into two even lines', () => {
  const lines = splitIntoLines(
    context,
    'What can you start in the next two minutes?',
    CARD_TEXT_LAYOUT,
  );

  assert.deepEqual(lines, ['What can you start in', 'the next two minutes?']);
});

test('cues have a contrast of at least 4.5 against every sky', () => {
  for (const [name, palette] of Object.entries({ ...DAY_PALETTES, ...NIGHT_PALETTES })) {
    drawSky(context, { palette, random: createRandom(name) });

    for (const y of [235, 360]) {
      const contrast = getContrastRatio(getTextColor(palette), readPixelColor(y));
      assert.ok(contrast >= 4.5, `${name} has contrast ${contrast} at y ${y}`);
    }
  }
});
