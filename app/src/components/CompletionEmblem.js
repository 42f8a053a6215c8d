import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { GradientView } from './GradientView';

const INITIAL_SCALE = 0.6;

/** Springs in with the success haptic when it mounts. */
export function CompletionEmblem({ icon: Icon }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(INITIAL_SCALE));

  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success);
    const animation = Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.emblem, { transform: [{ scale: isMotionReduced ? 1 : scale }] }]}
    >
      <GradientView gradient="decorativeGradient" style={styles.circle}>
        <Icon size={56} color={colors.onPrimary} />
      </GradientView>
      <View style={styles.star}>
        <Star size={24} color={colors.star} fill={colors.star} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow, spacing }) => ({
  emblem: { alignSelf: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 128,
    height: 128,
    borderRadius: radius.pill,
  },
  star: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
}));
