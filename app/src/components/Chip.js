import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = isSelected ? 'onPrimary' : 'textBody';
  const Pill = isSelected ? GradientView : View;

  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Pill
        style={[
          styles.pill,
          !isSelected && styles.unselectedPill,
          (Icon || TrailingIcon) && styles.pillWithIcon,
        ]}
      >
        {Icon && <Icon size={16} color={colors[labelColor]} />}
        <AppText variant="label" color={labelColor} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={colors[labelColor]} />}
      </Pill>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, radius, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: minTargetSize },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  unselectedPill: {
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0px 0px 0px 1px ${colors.divider}`,
  },
  pillWithIcon: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  label: { flexShrink: 1 },
}));
