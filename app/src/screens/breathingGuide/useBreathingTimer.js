import { getBreathingStep, getBreathStartSec } from '@leeway/domain';
import { useCallback, useEffect, useState } from 'react';

import { useInterruption } from '../../components/useInterruption';

const TICK_INTERVAL_MS = 1000;

/** Runs the breathing timeline from mount. `step` is null once it has ended. */
export function useBreathingTimer() {
  const [elapsedSec, setElapsedSec] = useState(0);
  const [isPaused, setIsPaused] = useState(false);

  const pauseTimer = useCallback(() => setIsPaused(true), []);
  useInterruption(pauseTimer);

  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setInterval(() => setElapsedSec((value) => value + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  // Nobody holds half a breath through a pause, so the interrupted breath restarts.
  function resumeTimer() {
    setElapsedSec(getBreathStartSec(elapsedSec));
    setIsPaused(false);
  }

  return { step: getBreathingStep(elapsedSec), isPaused, pauseTimer, resumeTimer };
}
