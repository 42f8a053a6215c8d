import { BREATH_COUNT } from '@leeway/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { KeepAwake } from '../../../components/KeepAwake';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useBreathingHaptics } from '../useBreathingHaptics';
import { useBreathingTimer } from '../useBreathingTimer';
import { BreathingCircle } from './BreathingCircle';
import { ExerciseLayout } from './ExerciseLayout';

const TEXT_BY_PHASE = {
  inhale: { cue: 'Breathe in', hint: 'Gently, through your nose' },
  exhale: { cue: 'Breathe out', hint: 'Slowly, and let your shoulders drop' },
  paused: { cue: 'Paused', hint: 'Take all the time you need' },
};

export function BreathingExercise({ onComplete }) {
  const { step, isPaused, pause, resume } = useBreathingTimer();
  const hasEnded = step === null;
  const phase = isPaused ? 'paused' : step?.phase;

  useAnnouncement(TEXT_BY_PHASE[phase]?.cue);
  useBreathingHaptics({ phase, phaseRemainingSec: step?.phaseRemainingSec });
  useEffect(() => {
    if (hasEnded) onComplete();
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
          onPress={isPaused ? resume : pause}
          variant="onPrimary"
          size={64}
          isFilled
        />
      }
    >
      {!isPaused && <KeepAwake />}
      <BreathingCircle phase={phase}>
        <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {TEXT_BY_PHASE[phase].cue}
        </AppText>
        {!isPaused && (
          <AppText aria-hidden variant="metric" color="onPrimary">
            {step.phaseRemainingSec}
          </AppText>
        )}
      </BreathingCircle>
      <AppText color="onPlayerMuted" align="center">
        {TEXT_BY_PHASE[phase].hint}
      </AppText>
    </ExerciseLayout>
  );
}
