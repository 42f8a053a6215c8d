import Lock from 'lucide-react-native/icons/lock';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { GradientView } from './GradientView';
import { IconTile } from './IconTile';

const LOCK_DIAMETER = 80;
/** In a shorter window, as with large text, the card would cover all but fragments of children. */
const MIN_BACKDROP_WINDOW_HEIGHT = 700;

/** children are drawn dimmed behind the card, and receive neither touches nor focus. */
export function LockedState({ title, message, actionLabel, onAction, children }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const { height } = useWindowDimensions();
  const hasBackdrop = height >= MIN_BACKDROP_WINDOW_HEIGHT && !isTextLarge;

  return (
    <View style={styles.container}>
      {hasBackdrop && (
        <View aria-hidden style={styles.backdrop}>
          {children}
        </View>
      )}
      <Card style={[styles.card, hasBackdrop && styles.raisedCard]}>
        <GradientView gradient="decorativeGradient" style={styles.lockRing}>
          <IconTile icon={Lock} size={64} isRound isOnTint />
        </GradientView>
        <AppText variant="headline" align="center" accessibilityRole="header">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ opacity, radius, shadow, spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', paddingTop: LOCK_DIAMETER / 2 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    gap: spacing.lg,
    overflow: 'hidden',
    opacity: opacity.disabled,
    pointerEvents: 'none',
  },
  card: { padding: spacing.xxl, paddingTop: 0, borderRadius: radius.dialog },
  raisedCard: { marginHorizontal: spacing.md, ...shadow.header },
  lockRing: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: LOCK_DIAMETER,
    height: LOCK_DIAMETER,
    marginTop: -LOCK_DIAMETER / 2,
    borderRadius: LOCK_DIAMETER / 2,
  },
  action: { marginTop: spacing.sm },
}));
