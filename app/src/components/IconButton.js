import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { foreground: 'textSecondary', background: 'transparent' },
  tinted: { foreground: 'primary', background: 'primaryContainer' },
  onPrimary: { foreground: 'onPrimary', background: 'onPrimaryOverlay' },
};

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  size = 44,
  color,
  isFilled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = VARIANT_COLORS[variant];
  const iconColor = colors[color ?? foreground];

  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      <Icon size={size / 2} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
