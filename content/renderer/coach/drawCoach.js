import { drawTransformed } from '../drawing/shapes.js';
import { drawArms } from './arms.js';
import { drawBackHair, drawHead, drawInHeadSpace } from './head.js';
import { drawAttentionGlow, drawSoundWaves } from './highlights.js';
import { drawCrossedLegs, drawSeatedShins, drawSeatedThighs } from './legs.js';
import { drawTorso, HIP_Y } from './torso.js';

function drawLeaning(context, pose, draw) {
  drawTransformed(context, { y: HIP_Y, rotation: pose.lean }, () =>
    drawTransformed(context, { y: -HIP_Y }, draw),
  );
}

export function drawHeadAndTorso(context, appearance, pose) {
  drawLeaning(context, pose, () => {
    drawInHeadSpace(context, pose, () => {
      drawAttentionGlow(context, { x: 0, y: -14, radius: 146 }, pose.headGlow);
      drawSoundWaves(context, pose.soundWaves);
    });
    drawBackHair(context, appearance, pose);
    drawTorso(context, appearance, pose);
    drawHead(context, appearance, pose);
  });
}

/** Draws what lies in front of raised knees or a duvet. */
export function drawArmsAndGlows(context, appearance, pose) {
  drawLeaning(context, pose, () => {
    drawAttentionGlow(context, { x: 0, y: 112, radius: 58 }, pose.chestGlow);
    drawAttentionGlow(context, { x: 0, y: 225, radius: 68 }, pose.bellyGlow);
    drawArms(context, appearance, pose);
  });
}

/** Draws the coach from the hips up, with the origin at the base of the neck. */
export function drawUpperBody(context, appearance, pose) {
  drawHeadAndTorso(context, appearance, pose);
  drawArmsAndGlows(context, appearance, pose);
}

export function drawCrossLeggedCoach(context, appearance, pose) {
  drawCrossedLegs(context, appearance);
  drawUpperBody(context, appearance, pose);
}

export function drawSeatedCoach(context, appearance, pose) {
  drawSeatedThighs(context, appearance, pose);
  drawHeadAndTorso(context, appearance, pose);
  drawSeatedShins(context, appearance, pose);
  drawArmsAndGlows(context, appearance, pose);
}
