import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { createStylesHook } from '../../../theme/createStylesHook';

/** actions holds the props of each Button. The buttons stack when one line is too narrow. */
export function ButtonRow({ actions }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} style={styles.button} {...action} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
}));
