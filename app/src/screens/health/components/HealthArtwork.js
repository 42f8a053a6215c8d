import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useWindowDimensions } from 'react-native';

import { GradientView } from '../../../components/GradientView';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';
import { SUBSCORE_APPEARANCE } from '../../progress/subscoreAppearance';

const MIN_WINDOW_HEIGHT = 780;

/** Omitted on short phones, where it would push the explanation off the screen. */
export function HealthArtwork() {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  if (height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <GradientView gradient="decorativeGradient" style={styles.artwork}>
      <IconTile {...SUBSCORE_APPEARANCE.sleep} isRound isOnTint />
      <IconTile icon={HeartPulse} tone="rose" size={72} isRound isOnTint />
      <IconTile {...SUBSCORE_APPEARANCE.activity} isRound isOnTint />
    </GradientView>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radius.panel,
  },
}));
