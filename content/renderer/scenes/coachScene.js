import { drawCrossLeggedCoach, drawSeatedCoach } from '../coach/drawCoach.js';
import { addOpacity, mixColors } from '../drawing/color.js';
import {
  drawBothSides,
  drawTransformed,
  fillEllipse,
  fillRectangle,
  strokePath,
} from '../drawing/shapes.js';
import { COACH_BACKDROPS } from '../scenery/backdrops.js';
import { drawCloud } from '../scenery/sky.js';
import { drawLandscape, drawSky, getTextColor } from './background.js';
import { drawHalo } from './halo.js';
import { CENTER_X } from './layout.js';
import { drawProgressRing } from './progressRing.js';

const RING = { x: CENTER_X, y: 598, radius: 204, bottomAngle: 42 };
const OVERHEAD_ACTIONS = ['reachUp', 'sideStretchLeft', 'sideStretchRight'];

function drawMat(context, palette) {
  fillEllipse(context, 0, 408, 290, 50, mixColors(palette.highlight, palette.far, 0.35));
  fillEllipse(context, 0, 408, 226, 30, addOpacity(palette.near, 0.2));
}

function drawBench(context, palette) {
  fillEllipse(context, 0, 580, 250, 30, addOpacity(palette.near, 0.25));
  drawBothSides(context, () => strokePath(context, 'M150 370L172 566', '#A8683F', 20));
  fillRectangle(context, { x: -204, y: 346, width: 408, height: 36, radius: 14 }, '#DDA06A');
}

const STANCES = {
  crossLegged: { drawSeat: drawMat, drawCoach: drawCrossLeggedCoach, y: 660, scale: 0.9 },
  onBench: { drawSeat: drawBench, drawCoach: drawSeatedCoach, y: 640, scale: 0.8 },
};

/** The coach is smaller in an exercise that reaches overhead, so that the hands clear the cues. */
function getCoachTransform({ exercise, coach }) {
  const { y, scale } = STANCES[coach.stance];
  const reachesOverhead = exercise.steps.some(({ action }) => OVERHEAD_ACTIONS.includes(action));
  return reachesOverhead ? { x: CENTER_X, y: 680, scale: 0.82 } : { x: CENTER_X, y, scale };
}

function drawBackground(context, shot) {
  drawSky(context, shot);
  drawLandscape(context, shot, COACH_BACKDROPS[shot.exercise.coachId]);
  drawTransformed(context, getCoachTransform(shot), () =>
    STANCES[shot.coach.stance].drawSeat(context, shot.palette),
  );
}

function drawForeground(context, shot, { playhead, pose }) {
  const { appearance, stance } = shot.coach;
  drawCloud(context, { x: 40 + playhead.timeSec, y: 480, scale: 1.4, opacity: 0.45 }, '#FFFFFF');
  drawCloud(
    context,
    { x: 630 + playhead.timeSec * 0.6, y: 550, scale: 1.05, opacity: 0.45 },
    '#FFFFFF',
  );
  drawHalo(context, { ...RING, radius: 142 + pose.breath * 44 }, appearance);
  drawProgressRing(context, { ...RING, color: getTextColor(shot.palette) }, playhead);
  drawTransformed(context, getCoachTransform(shot), () =>
    STANCES[stance].drawCoach(context, appearance, pose),
  );
}

/** The whole coach, outdoors, doing the exercise. */
export const COACH_SCENE = { drawBackground, drawForeground };
