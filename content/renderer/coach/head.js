import { darkenColor, mixColors } from '../drawing/color.js';
import {
  drawBothSides,
  drawClipped,
  drawTransformed,
  fillEllipse,
  fillPath,
  strokeArc,
  strokePath,
} from '../drawing/shapes.js';
import { drawFace, getSkinShade } from './face.js';

const FACE_PATH =
  'M-68-14C-68-66-38-86 0-86C38-86 68-66 68-14C68 20 65 42 50 61C37 77 19 86 0 86C-19 86-37 77-50 61C-65 42-68 20-68-14Z';
const HEADBAND_PATH = 'M-73-24C-78-112 78-112 73-24C62-88-62-88-73-24Z';
const PIVOT_Y = -36;
const PIVOT_TO_FACE_CENTER = 72;

/** Calls draw with the origin at the centre of the face, tilted about the top of the neck. */
export function drawInHeadSpace(context, pose, draw) {
  const pivotY = PIVOT_Y - pose.breath * 7 - pose.chinLift * 3 + pose.shoulderLift * 7;
  drawTransformed(context, { x: pose.headTilt * 0.3, y: pivotY, rotation: pose.headTilt }, () =>
    drawTransformed(context, { x: pose.headTurn * 5, y: -PIVOT_TO_FACE_CENTER }, draw),
  );
}

export function drawBackHair(context, { hairstyle, hairColor }, pose) {
  if (hairstyle.back) {
    drawInHeadSpace(context, pose, () =>
      fillPath(context, hairstyle.back, darkenColor(hairColor, 0.1)),
    );
  }
}

function drawEars(context, { skinColor, earringColor }, pose) {
  drawBothSides(context, (side) => {
    const x = 69 - side * pose.headTurn * 5;
    fillEllipse(context, x, 10, 11, 16, getSkinShade(skinColor, 0.07));
    strokePath(context, `M${x + 1} 3q6 3 2 13`, getSkinShade(skinColor, 0.24), 2.2);
    if (earringColor) {
      strokeArc(context, { x: x + 3, y: 37, radius: 13 }, earringColor, 3.6);
    }
  });
}

export function drawHead(context, appearance, pose) {
  const { skinColor, hairColor, hairstyle, headbandColor } = appearance;
  const featureOffset = { x: pose.headTurn * 13, y: -pose.chinLift * 7 };

  drawInHeadSpace(context, pose, () => {
    drawEars(context, appearance, pose);
    fillPath(context, FACE_PATH, skinColor);
    drawClipped(context, FACE_PATH, () =>
      drawTransformed(context, { y: 5 }, () =>
        fillPath(context, hairstyle.front, getSkinShade(skinColor, 0.13)),
      ),
    );
    if (hairstyle.beard) {
      fillPath(context, hairstyle.beard, hairColor);
      fillEllipse(
        context,
        featureOffset.x,
        56 + featureOffset.y,
        29,
        15,
        getSkinShade(skinColor, 0.1),
      );
    }
    drawTransformed(context, featureOffset, () => drawFace(context, appearance, pose));
    fillPath(context, hairstyle.front, hairColor);
    strokePath(context, hairstyle.strands, mixColors(hairColor, '#9A8CB0', 0.28), 3);
    if (headbandColor) {
      fillPath(context, HEADBAND_PATH, headbandColor);
    }
  });
}
