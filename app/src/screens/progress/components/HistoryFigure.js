import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';

/** A titled graphic with a text summary. A screen reader gets the summary in place of the graphic. */
export function HistoryFigure({ title, dayCount, summary, children }) {
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`${title}, last ${dayCount} days. ${summary}`}
      style={styles.figure}
    >
      <AppText variant="button">{title}</AppText>
      {children}
      <View style={styles.summary}>
        <AppText variant="label" color="textBody">
          {summary}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  figure: { gap: spacing.sm },
  summary: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
