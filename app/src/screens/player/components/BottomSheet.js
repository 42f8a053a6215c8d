import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrisisLine } from '../../../components/CrisisLine';
import { createStylesHook } from '../../../theme/createStylesHook';

/** A surface over the video. children scroll; `actions` and the crisis line stay in view. */
export function BottomSheet({ actions, hasCrisisLine, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.footer, !hasCrisisLine && styles.paddedFooter]}>
        {actions}
        {hasCrisisLine && <CrisisLine />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  sheet: {
    flexShrink: 1,
    marginTop: -spacing.xl,
    overflow: 'hidden',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  paddedFooter: { paddingBottom: spacing.xl },
}));
