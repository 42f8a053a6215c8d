import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { GradientView } from './GradientView';
import { IconTile } from './IconTile';

const LOCK_DIAMETER = 80;

/** children are drawn dimmed behind the card, and receive neither touches nor focus. */
export function LockedState({ title, message, actionLabel, onAction, children }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.dimmedContent}>
        {children}
      </View>
      <Card style={styles.card}>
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
  dimmedContent: {
    position: 'absolute',
    inset: 0,
    gap: spacing.lg,
    overflow: 'hidden',
    opacity: opacity.disabled,
    pointerEvents: 'none',
  },
  card: {
    marginHorizontal: spacing.md,
    padding: spacing.xxl,
    paddingTop: 0,
    borderRadius: radius.dialog,
    ...shadow.header,
  },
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
