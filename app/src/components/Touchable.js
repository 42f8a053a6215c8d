import { Pressable } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';

/** A Pressable with the theme's pressed and disabled opacity, and the button role by default. */
export function Touchable({ style, disabled, ...pressableProps }) {
  const styles = useStyles();

  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook(({ opacity }) => ({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
