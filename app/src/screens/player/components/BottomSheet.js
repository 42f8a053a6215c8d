import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrisisLine } from '../../../components/CrisisLine';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

/** A surface over the video. children scroll, above `actions` and the crisis line. */
export function BottomSheet({ actions, hasCrisisLine, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const footer = (
    <View style={[styles.footer, !hasCrisisLine && styles.paddedFooter]}>
      {actions}
      {hasCrisisLine && <CrisisLine />}
    </View>
  );

  // With large text, a pinned footer would leave no room for children.
  return (
    <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.content}>{children}</View>
        {isTextLarge && footer}
      </ScrollView>
      {!isTextLarge && footer}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  paddedFooter: { paddingBottom: spacing.xl },
}));
