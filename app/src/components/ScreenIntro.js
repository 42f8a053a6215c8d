import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';

/** The headline of a screen, with children as the sentence below it. */
export function ScreenIntro({ title, children }) {
  const styles = useStyles();

  return (
    <View style={styles.intro}>
      <AppText variant="headline" accessibilityRole="header">
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  intro: { gap: spacing.xs },
}));
