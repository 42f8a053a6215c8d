import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { GradientView } from './GradientView';

/** progress is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <GradientView gradient="decorativeGradient" style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: 4 },
}));
