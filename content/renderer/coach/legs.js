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
import { drawAttentionGlow } from './highlights.js';
import { HIP_Y } from './torso.js';

const SHOE_PATH = 'M-22-6H20C26 8 42 16 42 32Q42 38 36 38H-22Q-30 38-29 28Z';
const BARE_FOOT_PATH = 'M0-16C-20-18-34-22-58-14C-76-8-76 8-58 12C-36 18-16 20 2 16Z';

export function drawCrossedLegs(context, { trouserColor, skinColor }) {
  const knee = { x: 168, y: 362 };
  const ankle = { x: -10, y: 396 };
  fillEllipse(context, 0, 344, 112, 60, darkenColor(trouserColor, 0.12));
  drawBothSides(context, () =>
    fillCapsule(context, { x: 46, y: HIP_Y + 18 }, knee, 48, 43, darkenColor(trouserColor, 0.12)),
  );
  drawTransformed(context, { scaleX: -1 }, () =>
    fillCapsule(context, knee, ankle, 43, 25, darkenColor(trouserColor, 0.06)),
  );
  drawTransformed(context, { x: ankle.x - 16, y: ankle.y + 4 }, () =>
    fillPath(context, BARE_FOOT_PATH, getSkinShade(skinColor, 0.04)),
  );
  fillCapsule(context, knee, ankle, 43, 25, trouserColor);
}

function getSeatedLeg(pose, side) {
  const lift = side < 0 ? pose.leftKneeLift : pose.rightKneeLift;
  return {
    lift,
    knee: { x: 68 - lift * 8, y: 378 - lift * 76 },
    ankle: { x: 62 - lift * 6, y: 534 - lift * 80 },
  };
}

export function drawSeatedThighs(context, { trouserColor, shoulderX }, pose) {
  const color = darkenColor(trouserColor, 0.2);
  fillEllipse(context, 0, HIP_Y + 20, 80, 42, color);
  drawBothSides(context, (side) =>
    fillCapsule(
      context,
      { x: shoulderX - 42, y: HIP_Y + 16 },
      getSeatedLeg(pose, side).knee,
      48,
      42,
      color,
    ),
  );
}

export function drawSeatedShins(context, { trouserColor }, pose) {
  drawBothSides(context, (side) => {
    const { lift, knee, ankle } = getSeatedLeg(pose, side);
    drawAttentionGlow(context, { x: ankle.x + 5, y: ankle.y + 38, radius: 56 }, pose.footGlow);
    drawTransformed(context, { x: ankle.x, y: ankle.y + 20 }, () => {
      fillPath(context, SHOE_PATH, '#FFF8EE');
      strokePath(context, 'M-25 37H38', '#D8CCC4', 5);
    });
    fillCapsule(context, knee, ankle, 42 + lift * 3, 26, lightenColor(trouserColor, lift * 0.14));
  });
}
