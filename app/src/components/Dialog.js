import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/**
 * A modal that is open while mounted. actions holds the props of each Button, which stay in view
 * when the content scrolls. Android's back button and VoiceOver's escape gesture call onClose.
 */
export function Dialog({ icon, tone, title, message, actions = [], onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTextLarge = useLargeText();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View aria-modal style={styles.dialog} onAccessibilityEscape={onClose}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && !isTextLarge && (
              <IconTile icon={icon} tone={tone} size={64} isRound style={styles.icon} />
            )}
            <AppText variant="title" align="center" accessibilityRole="header">
              {title}
            </AppText>
            {message ? <AppText align="center">{message}</AppText> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '94%',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.sm },
  icon: { alignSelf: 'center' },
  actions: { gap: spacing.md, padding: spacing.xxl, paddingTop: spacing.md },
}));
