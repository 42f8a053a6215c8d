import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';

/** hasMarker selects the smaller heading that labels a group of settings. */
export function SectionHeading({ title, detail, hasMarker = false, action, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      {hasMarker && <View style={styles.marker} />}
      <AppText
        variant={hasMarker ? 'bodyStrong' : 'title'}
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 },
}));
