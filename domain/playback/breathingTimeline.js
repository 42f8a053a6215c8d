// The cycle has no holds, because holding the breath can provoke panic.
export const INHALE_DURATION_SEC = 4;
export const EXHALE_DURATION_SEC = 6;
export const BREATH_COUNT = 6;

const BREATH_DURATION_SEC = INHALE_DURATION_SEC + EXHALE_DURATION_SEC;
export const BREATHING_DURATION_SEC = BREATH_COUNT * BREATH_DURATION_SEC;

/**
 * Returns { phase, breathNumber, phaseRemainingSec } at elapsedSec, or null once the guide has
 * ended. `phase` is 'inhale' or 'exhale', and breathNumber starts at 1.
 */
export function getBreathingStep(elapsedSec) {
  if (elapsedSec >= BREATHING_DURATION_SEC) return null;
  const offsetSec = elapsedSec % BREATH_DURATION_SEC;
  const isInhaling = offsetSec < INHALE_DURATION_SEC;
  return {
    phase: isInhaling ? 'inhale' : 'exhale',
    breathNumber: Math.floor(elapsedSec / BREATH_DURATION_SEC) + 1,
    phaseRemainingSec: (isInhaling ? INHALE_DURATION_SEC : BREATH_DURATION_SEC) - offsetSec,
  };
}

/** Returns the time at which the breath that contains elapsedSec starts. */
export function getBreathStartSec(elapsedSec) {
  return elapsedSec - (elapsedSec % BREATH_DURATION_SEC);
}
