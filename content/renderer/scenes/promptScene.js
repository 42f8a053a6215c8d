import { drawUpperBody } from '../coach/drawCoach.js';
import { addOpacity, darkenColor, lightenColor } from '../drawing/color.js';
import { clampNumber, easeInOut } from '../drawing/interpolation.js';
import { drawClipped, drawTransformed, fillRectangle } from '../drawing/shapes.js';
import { drawCloud } from '../scenery/sky.js';
import { drawLandscape, drawSky } from './background.js';
import { drawHalo } from './halo.js';
import { CENTER_X, FRAME, TEXT_AREA } from './layout.js';
import { drawCenteredText, drawStepField, splitIntoLines, TEXT_STYLES } from './text.js';

const CARD_HEIGHT = 172;
const CARD = { ...TEXT_AREA, y: 646, height: CARD_HEIGHT, radius: 30 };
const SEGMENT = { width: 44, height: 6, gap: 10, y: CARD.y + CARD_HEIGHT - 22 };

export const CARD_TEXT_LAYOUT = { style: TEXT_STYLES.card, maxWidth: CARD.width - 48 };

function drawCardText(context, { label, text }, palette) {
  const lines = splitIntoLines(context, text, CARD_TEXT_LAYOUT);
  drawCenteredText(context, label.toUpperCase(), {
    y: CARD.y + 40,
    style: TEXT_STYLES.label,
    color: lightenColor(palette.near, 0.16),
  });
  lines.forEach((line, index) => {
    const y = CARD.y + 104 + (index - (lines.length - 1) / 2) * 41;
    drawCenteredText(context, line, {
      y,
      style: TEXT_STYLES.card,
      color: darkenColor(palette.near, 0.5),
    });
  });
}

function drawStepSegments(context, cardSteps, { palette, timeSec }) {
  const stride = SEGMENT.width + SEGMENT.gap;
  cardSteps.forEach((step, index) => {
    const x = CENTER_X + (index - cardSteps.length / 2) * stride + SEGMENT.gap / 2;
    const segment = { ...SEGMENT, x, radius: 3 };
    const progress = clampNumber((timeSec - step.startSec) / step.durationSec);
    fillRectangle(context, segment, addOpacity(palette.near, 0.14));
    fillRectangle(
      context,
      { ...segment, width: segment.width * progress },
      lightenColor(palette.near, 0.16),
    );
  });
}

function drawCard(context, { palette, timeline }, playhead) {
  const cardSteps = timeline.steps.filter(({ card }) => card);
  const isOpening = playhead.timeSec < timeline.durationSec / 2;
  const defaultCard = isOpening
    ? { label: `${cardSteps.length} short steps`, text: 'Answer in your head.' }
    : { label: 'All done', text: 'Keep what helped.' };

  fillRectangle(context, { ...CARD, y: CARD.y + 7 }, addOpacity(palette.near, 0.14));
  fillRectangle(context, CARD, '#FFFFFF');
  drawStepField(context, playhead, 'card', (card) =>
    drawCardText(context, card ?? defaultCard, palette),
  );
  drawStepSegments(context, cardSteps, { palette, timeSec: playhead.timeSec });
}

/** The clouds around the coach part and whiten as clearance runs from 0 to 1. */
function drawPartingClouds(context, clearance) {
  const color = lightenColor('#B7C0DB', clearance);
  const clouds = [
    { x: 220 - clearance * 120, y: 520, scale: 1.8 },
    { x: 495 + clearance * 125, y: 585, scale: 2.1, scaleX: -1 },
  ];
  for (const cloud of clouds) {
    drawCloud(context, { ...cloud, y: cloud.y + 6 }, darkenColor(color, 0.1));
    drawCloud(context, cloud, color);
  }
}

function drawBackground(context, shot) {
  drawSky(context, shot);
  // The landscape is lowered so that its subject clears the card.
  drawTransformed(context, { y: 70 }, () => drawLandscape(context, shot, shot.drawMotif));
}

function drawForeground(context, shot, { playhead, pose }) {
  const { appearance } = shot.coach;
  drawHalo(context, { x: CENTER_X, y: 556, radius: 132 + pose.breath * 30 }, appearance);
  drawPartingClouds(context, easeInOut(playhead.timeSec / shot.timeline.durationSec));
  drawClipped(context, `M0 0H${FRAME.width}V${CARD.y + CARD.radius}H0Z`, () =>
    drawTransformed(context, { x: CENTER_X, y: 584, scale: 0.74 }, () =>
      drawUpperBody(context, appearance, pose),
    ),
  );
  drawCard(context, shot, playhead);
}

/** The coach behind a card that asks one question at a time. */
export const PROMPT_SCENE = { drawBackground, drawForeground };
