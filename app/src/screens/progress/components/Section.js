import { View } from 'react-native';

import { SectionHeading } from '../../../components/SectionHeading';
import { createStylesHook } from '../../../theme/createStylesHook';

export function Section({ title, children }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { gap: spacing.md, marginTop: spacing.sm },
}));
