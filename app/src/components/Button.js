import { ActivityIndicator, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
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
  onPrimaryText: 'onPrimary',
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
  const isTextLarge = useLargeText();
  const labelColor = LABEL_COLOR_BY_VARIANT[variant];
  const Content = variant === 'primary' ? GradientView : View;

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variant === 'primary' && styles.raisedButton, style]}
      {...touchableProps}
    >
      <Content style={[styles.content, styles[variant]]}>
        {isLoading && <ActivityIndicator color={colors[labelColor]} />}
        {Icon && !isLoading && !isTextLarge && <Icon size={20} color={colors[labelColor]} />}
        <AppText variant="button" color={labelColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </Content>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, radius, shadow, spacing }) => ({
  button: { borderRadius: radius.control },
  raisedButton: shadow.button,
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  secondary: {
    backgroundColor: colors.surfaceMuted,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
  },
  destructive: { backgroundColor: colors.destructive },
  onPrimary: { borderWidth: 1, borderColor: colors.onPrimary },
  text: { minHeight: minTargetSize },
  label: { flexShrink: 1 },
}));
