import { ActivityIndicator, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Touchable } from './Touchable';

const LABEL_COLOR_BY_VARIANT = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onPrimary',
  text: 'primary',
  onPrimary: 'onPrimary',
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLOR_BY_VARIANT[variant];
  const Content = variant === 'primary' ? GradientView : View;

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Content style={[styles.content, variant === 'text' && styles.textContent]}>
        {isLoading && <ActivityIndicator color={colors[labelColor]} />}
        {Icon && !isLoading && <Icon size={20} color={colors[labelColor]} />}
        <AppText variant="button" color={labelColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </Content>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, radius, shadow, spacing }) => ({
  button: { borderRadius: radius.control },
  primary: shadow.button,
  secondary: {
    backgroundColor: colors.surfaceMuted,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
  },
  destructive: { backgroundColor: colors.destructive },
  onPrimary: { borderWidth: 1, borderColor: colors.onPrimaryTrack },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  textContent: { minHeight: minTargetSize, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
