import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';

/** Lays out a segmented progress bar, the centred children, and `control` below them. */
export function ExerciseLayout({ stepName, stepNumber, stepCount, control, children }) {
  const styles = useStyles();

  return (
    <View style={styles.layout}>
      <View style={styles.progress}>
        <View style={styles.segments}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
          ))}
        </View>
        <AppText variant="caption" color="onPlayerMuted">
          {`${stepName} ${stepNumber} of ${stepCount}`}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
      {control}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  layout: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
  progress: { alignItems: 'center', gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    width: 24,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  reached: { backgroundColor: colors.onPrimary },
  content: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
