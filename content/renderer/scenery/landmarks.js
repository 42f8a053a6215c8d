import { addOpacity, mixColors } from '../drawing/color.js';
import {
  drawClipped,
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillGlow,
  fillPath,
  strokePath,
} from '../drawing/shapes.js';
import { getTerrainColor } from './palettes.js';

// Each landmark is about 100 units high, with its base at the origin of its transform.

const LAMP_COLOR = '#FFD98A';
const BALLOON_PATH = 'M-8-20C-18-34-36-46-36-68A36 35 0 0 1 36-68C36-46 18-34 8-20Z';
const TOWER_PATH = 'M-15 4L-9-72H9L15 4Z';

export function drawSailboat(context, transform, palette) {
  drawTransformed(context, transform, () => {
    fillEllipse(context, 0, 3, 44, 4, addOpacity(palette.near, 0.25));
    fillPath(context, 'M3-98Q32-62 38-19H3Z', palette.highlight);
    fillPath(context, 'M-3-84Q-16-46-34-19H-3Z', mixColors(palette.highlight, palette.accent, 0.7));
    strokePath(context, 'M0-102V-12', palette.near, 2);
    fillPath(context, 'M-42-14H44Q38 2 24 2H-26Q-38 2-42-14Z', palette.near);
  });
}

export function drawLighthouse(context, transform, palette) {
  drawTransformed(context, transform, () => {
    fillGlow(context, { x: 0, y: -81, radius: 46 }, LAMP_COLOR, 0.7);
    fillPath(context, TOWER_PATH, palette.highlight);
    drawClipped(context, TOWER_PATH, () => {
      fillPath(context, 'M-20-58H20v14H-20ZM-20-29H20v14H-20Z', palette.accent);
      fillPath(context, 'M4-72H20V4H6Z', addOpacity(palette.near, 0.16));
    });
    fillPath(context, 'M-7-88H7V-73H-7Z', LAMP_COLOR);
    fillPath(context, 'M-11-87L0-100L11-87ZM-13-75H13v4H-13Z', palette.near);
  });
}

export function drawBalloon(context, transform, palette) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M-7-20L-5-8M7-20L5-8', palette.near, 1);
    fillPath(context, 'M-7-9H7L5 0H-5Z', palette.near);
    fillPath(context, BALLOON_PATH, palette.accent);
    drawTransformed(context, { scaleX: 0.66 }, () =>
      fillPath(context, BALLOON_PATH, palette.highlight),
    );
    drawTransformed(context, { scaleX: 0.26 }, () =>
      fillPath(context, BALLOON_PATH, palette.accent),
    );
  });
}

export function drawCottage(context, transform, palette) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M27-80C18-92 38-96 30-110', addOpacity(palette.highlight, 0.5), 5);
    fillPath(context, 'M-48 12V-34L-22-62L4-34V12Z', palette.highlight);
    fillPath(context, 'M4 12V-34H52V12Z', mixColors(palette.highlight, palette.near, 0.22));
    fillPath(context, 'M-22-66H22V-75H32V-66H36L60-31H3L-22-58L-49-29L-54-32Z', palette.near);
    fillPath(context, 'M-30 12V-14A8 8 0 0 1-14-14V12Z', palette.accent);
    fillPath(context, 'M13-22h11v13H13ZM33-22h11v13H33Z', LAMP_COLOR);
    fillCircle(context, -22, -37, 4.5, getTerrainColor(palette, 0.7));
  });
}

export function drawTent(context, transform, palette) {
  drawTransformed(context, transform, () => {
    fillGlow(context, { x: -10, y: -16, radius: 90 }, LAMP_COLOR, 0.3);
    fillPath(context, 'M-18-60L36-54L74 0H20Z', mixColors(palette.accent, palette.near, 0.3));
    fillPath(context, 'M-18-60L24 0H-60Z', palette.accent);
    fillPath(context, 'M-18-44Q-14-16-2 0H-34Q-22-16-18-44Z', LAMP_COLOR);
  });
}

export function drawWindmill(context, transform, palette) {
  drawTransformed(context, transform, () => {
    fillPath(context, 'M-18 8L-10-56H10L18 8Z', palette.highlight);
    fillPath(context, 'M-13-55Q0-80 13-55ZM-5 8V-8A5 5 0 0 1 5-8V8Z', palette.accent);
    for (let rotation = 35; rotation < 360; rotation += 90) {
      drawTransformed(context, { y: -58, rotation }, () => {
        fillPath(context, 'M0-11H9L11-47H0Z', getTerrainColor(palette, 0.65));
        strokePath(context, 'M0 0V-48', palette.near, 1.8);
      });
    }
    fillCircle(context, 0, -58, 3, palette.near);
  });
}

export function drawCairn(context, transform, palette) {
  const stones = [
    { x: 0, y: -13, radius: 42, proximity: 0.95 },
    { x: 3, y: -39, radius: 32, proximity: 0.72 },
    { x: -2, y: -59, radius: 24, proximity: 0.88 },
    { x: 2, y: -74, radius: 17, proximity: 0.62 },
    { x: 0, y: -84, radius: 10, proximity: 0.8 },
  ];
  drawTransformed(context, transform, () => {
    fillEllipse(context, 0, 0, 62, 7, addOpacity(palette.highlight, 0.22));
    for (const { x, y, radius, proximity } of stones) {
      fillEllipse(context, x, y, radius, radius * 0.39, getTerrainColor(palette, proximity));
      const sheenColor = addOpacity(palette.highlight, 0.16);
      fillEllipse(
        context,
        x + radius * 0.2,
        y - radius * 0.15,
        radius * 0.55,
        radius * 0.14,
        sheenColor,
      );
    }
  });
}
