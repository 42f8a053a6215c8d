import { drawTransformed } from '../drawing/shapes.js';
import { drawArms } from './arms.js';
import { drawBackHair, drawHead, drawInHeadSpace } from './head.js';
import { drawAttentionGlow, drawSoundWaves } from './highlights.js';
import { drawCrossedLegs, drawStandingLegs } from './legs.js';
import { HIP_Y, drawTorso } from './torso.js';

/** Draws the coach from the hips up, with the origin at the base of the neck. */
export function drawUpperBody(context, appearance, pose) {
  const hips = { x: pose.hipShift, y: HIP_Y + pose.bounce, rotation: pose.lean };
  drawTransformed(context, hips, () => {
    context.translate(0, -HIP_Y);
    drawInHeadSpace(context, pose, () => {
      drawAttentionGlow(context, { x: 0, y: -14, radius: 146 }, pose.headGlow);
      drawSoundWaves(context, pose.soundWaves);
    });
    drawBackHair(context, appearance, pose);
    drawTorso(context, appearance, pose);
    drawAttentionGlow(context, { x: 0, y: 108, radius: 66 }, pose.chestGlow);
    drawAttentionGlow(context, { x: 0, y: 220, radius: 74 }, pose.bellyGlow);
    drawHead(context, appearance, pose);
    drawArms(context, appearance, pose);
  });
}

/** Draws the whole coach. stance is 'seated' or 'standing'. */
export function drawCoach(context, { appearance, stance }, pose) {
  const drawLegs = stance === 'seated' ? drawCrossedLegs : drawStandingLegs;
  drawLegs(context, appearance, pose);
  drawUpperBody(context, appearance, pose);
}
