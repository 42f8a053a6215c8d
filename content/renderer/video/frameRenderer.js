import { createCanvas } from '@napi-rs/canvas';

import { getPose } from '../animation/poses.js';
import { getPlayhead } from '../animation/timeline.js';
import { getTextColor } from '../scenes/background.js';
import { FRAME } from '../scenes/layout.js';
import { drawCues } from '../scenes/text.js';

/** Returns renderFrame(timeSec), which redraws and returns the same canvas on every call. */
export function createFrameRenderer(shot) {
  const { exercise, scene, timeline, palette, coach } = shot;
  const canvas = createCanvas(FRAME.width, FRAME.height);
  const context = canvas.getContext('2d');
  const background = createCanvas(FRAME.width, FRAME.height);
  scene.drawBackground(background.getContext('2d'), shot);

  return function renderFrame(timeSec) {
    const playhead = getPlayhead(timeline, timeSec);
    context.clearRect(0, 0, FRAME.width, FRAME.height);
    context.drawImage(background, 0, 0);
    scene.drawForeground(context, shot, { playhead, pose: getPose(coach, playhead) });
    drawCues(context, { name: exercise.name, color: getTextColor(palette) }, playhead);
    return canvas;
  };
}
