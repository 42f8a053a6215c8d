import { Children } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';

/** Lays children out in two equal columns, or in one at large text sizes. Not virtualized. */
export function Grid({ children, ...viewProps }) {
  const styles = useStyles();
  const cellWidth = useLargeText() ? '100%' : '50%';

  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: cellWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
}));
