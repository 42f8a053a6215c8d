import { addOpacity } from '../drawing/color.js';
import { easeInOut, interpolateNumber, toRadians } from '../drawing/interpolation.js';
import { drawBothSides, drawTransformed, fillCircle, strokeArc } from '../drawing/shapes.js';

const TOP_ANGLE = -90;
const FADE_SEC = 0.35;

function drawMarker(context, radius, angle, color) {
  fillCircle(
    context,
    radius * Math.cos(toRadians(angle)),
    radius * Math.sin(toRadians(angle)),
    9,
    color,
  );
}

/** Two arcs climb as the lungs fill. During a hold, a row of dots counts the seconds. */
function drawBreathLevel(context, { radius, bottomAngle, color }, { step, breath, elapsedSec }) {
  const angle = interpolateNumber(bottomAngle, TOP_ANGLE, breath);
  drawBothSides(context, () => {
    strokeArc(context, { x: 0, y: 0, radius, startAngle: angle, endAngle: bottomAngle }, color, 6);
    drawMarker(context, radius, angle, color);
  });
  if (step.breathPhase === 'hold') {
    for (let second = 0; second < step.durationSec; second += 1) {
      const opacity =
        easeInOut(elapsedSec / FADE_SEC) * easeInOut((second + 1 - elapsedSec) / FADE_SEC);
      const rotation = (second - (step.durationSec - 1) / 2) * 8;
      drawTransformed(context, { rotation, opacity }, () =>
        fillCircle(context, 0, 38 - radius, 6, color),
      );
    }
  }
}

/** One arc runs clockwise for the length of the step. */
function drawStepTimer(context, { radius, bottomAngle, color }, { progress }) {
  const startAngle = -180 - bottomAngle;
  const endAngle = interpolateNumber(startAngle, bottomAngle, progress);
  strokeArc(context, { x: 0, y: 0, radius, startAngle, endAngle }, addOpacity(color, 0.8), 4);
}

function getIndicatorOpacity({ step, previousStep, nextStep, elapsedSec }) {
  const getEdgeOpacity = (adjacentStep, distanceSec) =>
    step.breathPhase && adjacentStep?.breathPhase ? 1 : easeInOut(distanceSec / FADE_SEC);
  return (
    getEdgeOpacity(previousStep, elapsedSec) *
    getEdgeOpacity(nextStep, step.durationSec - elapsedSec)
  );
}

/** ring is { x, y, radius, bottomAngle, color }. Arcs end at bottomAngle, where 90 is the bottom. */
export function drawProgressRing(context, ring, playhead) {
  const drawIndicator = playhead.step.breathPhase ? drawBreathLevel : drawStepTimer;
  strokeArc(context, ring, addOpacity(ring.color, 0.25), 2);
  drawTransformed(context, { x: ring.x, y: ring.y, opacity: getIndicatorOpacity(playhead) }, () =>
    drawIndicator(context, ring, playhead),
  );
}
