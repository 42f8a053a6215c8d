import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { Touchable } from './Touchable';

/** With onPress, the whole card is one button. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStylesHook(({ colors, radius, shadow, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
}));
