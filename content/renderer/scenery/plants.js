import { mixColors } from '../drawing/color.js';
import {
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../drawing/shapes.js';

// Each plant is about 100 units high, with its base at the origin of its transform.

const PINE_PATH =
  'M0-100Q7-80 17-68L9-68Q15-52 25-41L14-41Q21-24 32-13L4-13V6H-4V-13L-32-13Q-21-24-14-41L-25-41Q-15-52-9-68L-17-68Q-7-80 0-100Z';
const LEAF_PATH = 'M0 0C-9-8-8-22 0-32C8-22 9-8 0 0Z';
const PALM_LEAF_PATH = 'M0 0C12-18 38-16 52 6C36-4 18-5 0 0Z';

function drawLeaf(context, transform, color) {
  drawTransformed(context, transform, () => fillPath(context, LEAF_PATH, color));
}

export function drawPine(context, transform, color) {
  drawTransformed(context, transform, () => fillPath(context, PINE_PATH, color));
}

export function drawFrond(context, transform, color) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M0 6V-78', color, 1.8);
    drawLeaf(context, { y: -74, scale: 0.85 }, color);
    for (let row = 0; row < 4; row += 1) {
      for (const rotation of [-52, 52]) {
        drawLeaf(context, { y: -10 - row * 18, rotation, scale: 1 - row * 0.07 }, color);
      }
    }
  });
}

export function drawPalm(context, transform, color) {
  drawTransformed(context, transform, () => {
    fillPath(context, 'M-5 4Q-2-52 18-92L22-91Q6-50 5 4Z', color);
    for (const side of [-1, 1]) {
      for (const angle of [-52, -14, 26]) {
        drawTransformed(context, { x: 20, y: -91, rotation: side * angle, scaleX: side }, () =>
          fillPath(context, PALM_LEAF_PATH, color),
        );
      }
    }
    fillCircle(context, 20, -89, 4.5, color);
  });
}

export function drawBroadleafTree(context, transform, { trunkColor, leafColor }) {
  const shadeColor = mixColors(leafColor, trunkColor, 0.22);
  drawTransformed(context, transform, () => {
    fillCircle(context, -29, -52, 20, shadeColor);
    fillCircle(context, 29, -54, 22, shadeColor);
    fillCircle(context, 0, -56, 23, shadeColor);
    fillCircle(context, -18, -73, 22, leafColor);
    fillCircle(context, 6, -83, 21, leafColor);
    fillCircle(context, 22, -70, 19, leafColor);
    fillCircle(context, 0, -65, 16, leafColor);
    fillPath(context, 'M-6 5Q-1-24-1.5-62H1.5Q2-24 6 5Z', trunkColor);
    strokePath(context, 'M0-26Q-6-40-19-49M0-34Q8-44 17-56', trunkColor, 2.4);
  });
}

export function drawFlower(context, transform, { stemColor, petalColor, centerColor }) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M0 6Q-6-40 0-84', stemColor, 2);
    drawLeaf(context, { x: -3, y: -26, rotation: 44, scale: 0.8 }, stemColor);
    drawLeaf(context, { x: -3, y: -40, rotation: -48, scale: 0.65 }, stemColor);
    for (let rotation = 0; rotation < 360; rotation += 45) {
      drawTransformed(context, { y: -84, rotation }, () =>
        fillEllipse(context, 0, -10, 4.4, 8, petalColor),
      );
    }
    fillCircle(context, 0, -84, 5, centerColor);
  });
}

export function drawReeds(context, transform, color) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M0 4Q0-50 5-100M-8 4Q-10-40-17-78M9 4Q13-30 23-64', color, 1.5);
    strokePath(context, 'M3-78L4.4-93M-14-59L-16-72M18-47L21.4-59', color, 5);
    fillPath(context, 'M-6 4Q-16-34-36-50Q-18-24-12 4ZM6 4Q20-26 42-36Q22-18 13 4Z', color);
  });
}

export function drawCactus(context, transform, color) {
  drawTransformed(context, transform, () => {
    strokePath(context, 'M0 4V-92', color, 16);
    strokePath(context, 'M0-34H-12Q-25-34-25-48V-64M0-48H12Q24-48 24-60V-76', color, 11);
  });
}

export function drawLotus(context, transform, { outerColor, innerColor }) {
  drawTransformed(context, transform, () => {
    for (const rotation of [-78, 78, -52, 52, -26, 26, 0]) {
      const color = mixColors(innerColor, outerColor, Math.abs(rotation) / 78);
      drawLeaf(context, { rotation, scale: 3, scaleX: 1.15 }, color);
    }
  });
}
