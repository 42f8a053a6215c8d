import { StatusBar } from 'expo-status-bar';
import Footprints from 'lucide-react-native/icons/footprints';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CrisisLine } from '../../components/CrisisLine';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../theme/createStylesHook';
import { BreathingExercise } from './components/BreathingExercise';
import { ExerciseCompletion } from './components/ExerciseCompletion';
import { GroundingExercise } from './components/GroundingExercise';
import { WaveBackdrop } from './components/WaveBackdrop';

const BREATHING = {
  Component: BreathingExercise,
  icon: Wind,
  switchLabel: 'Try breathing instead',
};

const GROUNDING = {
  Component: GroundingExercise,
  icon: Footprints,
  switchLabel: 'Try grounding instead',
};

export function BreathingGuideScreen({ navigation }) {
  const styles = useStyles();
  const [exercise, setExercise] = useState(BREATHING);
  const [completionMetrics, setCompletionMetrics] = useState(null);
  const otherExercise = exercise === BREATHING ? GROUNDING : BREATHING;

  if (completionMetrics) {
    return (
      <ExerciseCompletion
        icon={exercise.icon}
        metrics={completionMetrics}
        onRepeat={() => setCompletionMetrics(null)}
        onClose={() => navigation.goBack()}
      />
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <WaveBackdrop />
      <View style={styles.header}>
        <IconButton
          icon={X}
          label="Close"
          variant="onPrimary"
          onPress={() => navigation.goBack()}
        />
        <AppText
          variant="title"
          color="onPrimary"
          align="center"
          accessibilityRole="header"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          Calm now
        </AppText>
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <exercise.Component onComplete={setCompletionMetrics} />
        <Button
          icon={otherExercise.icon}
          label={otherExercise.switchLabel}
          variant="onPrimaryText"
          onPress={() => setExercise(otherExercise)}
        />
      </ScrollView>
      <View style={styles.footer}>
        <CrisisLine isOnDark />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.playerBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginRight: minTargetSize },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xl },
  footer: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.onPrimaryOverlay,
  },
}));
