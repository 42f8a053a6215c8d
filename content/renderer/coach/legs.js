import { darkenColor, lightenColor } from '../drawing/color.js';
import {
  drawBothSides,
  drawTransformed,
  fillCapsule,
  fillEllipse,
  fillPath,
  strokePath,
} from '../drawing/shapes.js';
import { getSkinShade } from './face.js';
import { HIP_Y } from './torso.js';

/** The y coordinate of the ground in body coordinates, by stance. */
export const GROUND_Y = { seated: 412, standing: 716 };

const SHOE_PATH = 'M-22-6H20C26 8 46 16 46 32Q46 38 38 38H-20Q-28 38-27 28Z';
const BARE_FOOT_PATH = 'M0-16C-20-18-34-22-58-14C-76-8-76 8-58 12C-36 18-16 20 2 16Z';

export function drawCrossedLegs(context, { trouserColor, skinColor }) {
  const knee = { x: 172, y: 358 };
  const ankle = { x: -10, y: 392 };
  fillEllipse(context, 0, 340, 112, 60, darkenColor(trouserColor, 0.28));
  drawBothSides(context, () =>
    fillCapsule(context, { x: 48, y: HIP_Y + 14 }, knee, 48, 43, darkenColor(trouserColor, 0.12)),
  );
  drawBothSides(context, (side) => {
    const isFront = side > 0;
    if (isFront) {
      drawTransformed(context, { x: ankle.x - 18, y: ankle.y + 2 }, () =>
        fillPath(context, BARE_FOOT_PATH, getSkinShade(skinColor, 0.04)),
      );
    }
    fillCapsule(context, knee, ankle, 43, 25, darkenColor(trouserColor, isFront ? 0 : 0.06));
  });
}

export function drawStandingLegs(context, { trouserColor, shoulderX }, pose) {
  drawBothSides(context, (side) => {
    const lift = side < 0 ? pose.leftKneeLift : pose.rightKneeLift;
    const hipShift = side * pose.hipShift;
    const hip = { x: shoulderX - 44 + hipShift, y: HIP_Y + 8 + pose.bounce };
    const knee = { x: 52 + hipShift / 2, y: 500 - lift * 120 + pose.bounce / 2 };
    const ankle = { x: 56, y: 672 - lift * 112 };
    drawTransformed(context, { x: ankle.x, y: ankle.y + 10 }, () => {
      fillPath(context, SHOE_PATH, '#FFF8EE');
      strokePath(context, 'M-23 37H42', '#D8CCC4', 5);
    });
    fillCapsule(context, { x: hipShift, y: hip.y + 10 }, hip, 44, 44, trouserColor);
    fillCapsule(context, hip, knee, 47, 35, trouserColor);
    fillCapsule(
      context,
      knee,
      { x: ankle.x, y: ankle.y - 10 },
      35 + lift * 5,
      25,
      lightenColor(trouserColor, lift * 0.14),
    );
  });
}
