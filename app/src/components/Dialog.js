import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** actions holds the props of each stacked Button. Android's back button calls onClose. */
export function Dialog({
  isVisible = true,
  icon,
  tone,
  title,
  message,
  actions = [],
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconTile icon={icon} tone={tone} size={64} isRound style={styles.icon} />}
            <AppText variant="title" align="center" accessibilityRole="header">
              {title}
            </AppText>
            {message ? <AppText align="center">{message}</AppText> : null}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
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
  content: { gap: spacing.md, padding: spacing.xxl },
  icon: { alignSelf: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.sm },
}));
