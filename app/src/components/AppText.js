import { Text } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Large variants scale less, so that one word still fits a 320-wide screen. */
const MAX_FONT_SCALE_BY_VARIANT = { metric: 1.3, headline: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** variant names a typography token and color names a colour token. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors, typography } = useTheme();
  const defaultColor = variant === 'body' ? 'textBody' : 'textPrimary';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
