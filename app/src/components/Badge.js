import { View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

/** isOnMedia replaces the tone with white on a dark scrim, for use over artwork. */
export function Badge({ label, icon: Icon, tone = 'primary', isOnMedia = false, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = isOnMedia ? 'onPrimary' : tone;
  const backgroundColor = isOnMedia ? colors.mediaScrim : getToneColors(colors, tone).background;

  return (
    <View style={[styles.badge, label && styles.labelledBadge, { backgroundColor }, style]}>
      {Icon && <Icon size={13} color={colors[labelColor]} strokeWidth={2.5} />}
      {label ? (
        <AppText
          variant="caption"
          color={labelColor}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.pill,
  },
  labelledBadge: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
