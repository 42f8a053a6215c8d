import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { GradientView } from '../../../components/GradientView';
import { LogoMark } from '../../../components/LogoMark';
import { DAY_ARTWORK_COLORS, NIGHT_ARTWORK_COLORS } from '../../../theme/artworkColors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { SeascapeArtwork } from './SeascapeArtwork';

const COMPACT_WINDOW_HEIGHT = 660;

export function WelcomeHero() {
  const { colors, isDark, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const palette = isDark ? NIGHT_ARTWORK_COLORS : DAY_ARTWORK_COLORS;
  const paddingTop = insets.top + (isCompact ? spacing.lg : spacing.xxxl);

  return (
    <>
      <GradientView
        gradient={palette.skyGradient}
        isVertical
        style={[styles.statement, { paddingTop }]}
      >
        <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
          <LogoMark size={34} />
          <AppText variant="title" color="onPrimary">
            Leeway
          </AppText>
        </View>
        <AppText
          variant={isCompact ? 'headline' : 'metric'}
          color="onPrimary"
          align="center"
          accessibilityRole="header"
        >
          {'Feel better in\nunder a minute'}
        </AppText>
        <AppText color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
          Short, guided classes for stress, sleep and whatever today brings.
        </AppText>
      </GradientView>
      <View style={styles.artwork}>
        <SeascapeArtwork palette={palette} shoreColor={colors.background} isNight={isDark} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  statement: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spaciousBrand: { marginBottom: spacing.xl },
  // The negative margin hides the seams that fractional pixel positions leave.
  artwork: { flexGrow: 1, minHeight: 96, marginVertical: -1 },
}));
