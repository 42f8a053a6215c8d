import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { Header } from './Header';
import { useBottomInset } from './useBottomInset';

/**
 * The frame of a screen: header, padded scrolling content and a pinned footer.
 * With isScrollable false, children fill the space unpadded and apply useBottomInset themselves.
 */
export function Screen({ isScrollable = true, footer, contentStyle, children, ...headerProps }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const hasHeader = Boolean(headerProps.title || headerProps.hasLogo);
  const contentPaddingBottom = spacing.xxl + (footer ? 0 : bottomInset);

  return (
    // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style={hasHeader ? 'light' : 'auto'} />
      {hasHeader ? <Header {...headerProps} /> : <View style={{ height: topInset }} />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentPaddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
