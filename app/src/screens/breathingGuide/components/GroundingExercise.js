import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { KeepAwake } from '../../../components/KeepAwake';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { GROUNDING_STEPS } from '../groundingSteps';
import { ExerciseLayout } from './ExerciseLayout';

export function GroundingExercise({ onComplete }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const [startedAtMs] = useState(Date.now);
  const { icon: Icon, cue, hint } = GROUNDING_STEPS[stepIndex];
  const isLastStep = stepIndex === GROUNDING_STEPS.length - 1;

  useAnnouncement(`${cue}. ${hint}`);

  function completeExercise() {
    const elapsedSec = Math.ceil((Date.now() - startedAtMs) / 1000);
    onComplete([
      { value: GROUNDING_STEPS.length, label: 'Senses', icon: Footprints },
      { value: elapsedSec, label: 'Seconds', icon: Timer, tone: 'success' },
    ]);
  }

  return (
    <ExerciseLayout
      stepName="Sense"
      stepNumber={stepIndex + 1}
      stepCount={GROUNDING_STEPS.length}
      control={
        <Button
          label={isLastStep ? 'Finish' : 'Next'}
          onPress={isLastStep ? completeExercise : () => setStepIndex(stepIndex + 1)}
          variant="onPrimary"
          style={styles.nextButton}
        />
      }
    >
      <KeepAwake />
      <View style={styles.halo}>
        <View style={styles.circle}>
          <Icon size={52} color={colors.onPrimary} strokeWidth={1.5} />
        </View>
      </View>
      <AppText variant="headline" color="onPrimary" align="center">
        {cue}
      </AppText>
      <AppText color="onPlayerMuted" align="center">
        {hint}
      </AppText>
      <AppText variant="caption" color="onPlayerMuted" align="center">
        Go at your own pace, and skip any sense.
      </AppText>
    </ExerciseLayout>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  halo: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  circle: {
    padding: spacing.xxxl,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primaryGradient[1],
  },
  nextButton: { alignSelf: 'stretch' },
}));
