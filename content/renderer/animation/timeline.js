import { easeInOut, interpolateNumber } from '../drawing/interpolation.js';

const BREATH_PHASES = {
  inhale: 'inhale',
  topUpInhale: 'inhale',
  bellyInhale: 'inhale',
  heartInhale: 'inhale',
  traceUp: 'inhale',
  exhale: 'exhale',
  pursedExhale: 'exhale',
  bellyExhale: 'exhale',
  heartExhale: 'exhale',
  traceDown: 'exhale',
  hum: 'exhale',
  hold: 'hold',
};
const BREATH_BEFORE_TOP_UP = 0.72;

/** Returns [startBreath, endBreath], where 0 is empty lungs and 1 is full. */
function getBreathRange(breathPhase, previousBreath, nextAction) {
  switch (breathPhase) {
    case 'inhale':
      return [previousBreath, nextAction === 'topUpInhale' ? BREATH_BEFORE_TOP_UP : 1];
    case 'exhale':
      return [1, 0];
    case 'hold':
      return [previousBreath, previousBreath];
    default:
      return [0, 0];
  }
}

/**
 * Returns { steps, durationSec }. Each step gains its index, startSec, breath range, and
 * repetitionIndex, which counts the earlier steps with the same action.
 */
export function buildTimeline(scriptSteps) {
  const steps = [];
  let startSec = 0;
  for (const [index, step] of scriptSteps.entries()) {
    const breathPhase = BREATH_PHASES[step.action] ?? null;
    const previousBreath = steps.at(-1)?.endBreath ?? 0;
    const [startBreath, endBreath] = getBreathRange(
      breathPhase,
      previousBreath,
      scriptSteps[index + 1]?.action,
    );
    const repetitionIndex = steps.filter(({ action }) => action === step.action).length;
    steps.push({ ...step, index, startSec, breathPhase, startBreath, endBreath, repetitionIndex });
    startSec += step.durationSec;
  }
  return { steps, durationSec: startSec };
}

/** Returns the state of step at timeSec, which is measured from the start of the video. */
export function getStepState(step, timeSec) {
  const elapsedSec = timeSec - step.startSec;
  const progress = Math.min(1, elapsedSec / step.durationSec);
  const breath = interpolateNumber(step.startBreath, step.endBreath, easeInOut(progress));
  return { step, timeSec, elapsedSec, progress, breath };
}

/** Returns the state of the step that is playing at timeSec, and its adjacent steps. */
export function getPlayhead({ steps }, timeSec) {
  const step = steps.findLast(({ startSec }) => startSec <= timeSec);
  return {
    ...getStepState(step, timeSec),
    previousStep: steps[step.index - 1] ?? null,
    nextStep: steps[step.index + 1] ?? null,
  };
}
