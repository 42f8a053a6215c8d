import { Children } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';

/** Lays buttons out in equal columns, or stacks them at large text sizes. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <View style={[styles.buttons, !isTextLarge && styles.row]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={!isTextLarge && styles.column}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
}));
