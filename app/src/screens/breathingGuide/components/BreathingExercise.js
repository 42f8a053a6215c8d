import { BREATH_COUNT, BREATHING_DURATION_SEC } from '@leeway/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect } from 'react';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { KeepAwake } from '../../../components/KeepAwake';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useBreathingHaptics } from '../useBreathingHaptics';
import { useBreathingTimer } from '../useBreathingTimer';
import { BreathingCircle } from './BreathingCircle';
import { ExerciseLayout } from './ExerciseLayout';

const CUE_BY_PHASE = { inhale: 'Breathe in', exhale: 'Breathe out', paused: 'Paused' };

/** One hint for each breath. */
const HINTS = [
  'In through your nose, then slowly out',
  'Easy breaths. Stop if you feel dizzy',
  'Breathe in with the light taps',
  'Eyes open or closed, as you prefer',
  'Let your shoulders drop',
  'One more, nice and slow',
];

const METRICS = [
  { value: BREATH_COUNT, label: 'Slow breaths', icon: Wind },
  { value: BREATHING_DURATION_SEC, label: 'Seconds', icon: Timer, tone: 'success' },
];

export function BreathingExercise({ onComplete }) {
  const { step, isPaused, pauseTimer, resumeTimer } = useBreathingTimer();
  const hasEnded = step === null;
  const phase = isPaused ? 'paused' : step?.phase;

  useAnnouncement(CUE_BY_PHASE[phase]);
  useBreathingHaptics({ phase, phaseRemainingSec: step?.phaseRemainingSec });
  useEffect(() => {
    if (hasEnded) onComplete(METRICS);
  }, [hasEnded, onComplete]);

  if (hasEnded) return null;

  return (
    <ExerciseLayout
      stepName="Breath"
      stepNumber={step.breathNumber}
      stepCount={BREATH_COUNT}
      control={
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={isPaused ? resumeTimer : pauseTimer}
          variant="onPrimary"
          size={64}
          isFilled
        />
      }
    >
      {!isPaused && <KeepAwake />}
      <BreathingCircle phase={phase}>
        <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {CUE_BY_PHASE[phase]}
        </AppText>
        {!isPaused && (
          <AppText aria-hidden variant="metric" color="onPrimary">
            {step.phaseRemainingSec}
          </AppText>
        )}
      </BreathingCircle>
      <AppText variant="bodyStrong" color="onPrimary" align="center">
        {HINTS[step.breathNumber - 1]}
      </AppText>
    </ExerciseLayout>
  );
}
