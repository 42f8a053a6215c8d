import { EXHALE_DURATION_SEC, INHALE_DURATION_SEC } from '@leeway/domain';
import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';

import { createStylesHook } from '../../../theme/createStylesHook';
import { useReducedMotion } from '../../../theme/useReducedMotion';

const DIAMETER = 140;
const CIRCLE_LAYER = { scales: [1, 1.5], opacity: 1 };
const LAYERS = [
  { scales: [1.3, 2], opacity: 0.25 },
  { scales: [1.15, 1.75], opacity: 0.4 },
  CIRCLE_LAYER,
];

const TRANSITION_BY_PHASE = {
  inhale: { toValue: 1, duration: INHALE_DURATION_SEC * 1000 },
  exhale: { toValue: 0, duration: EXHALE_DURATION_SEC * 1000 },
  paused: { toValue: 0, duration: 600 },
};

/** Expands and contracts with phase. With reduced motion it brightens and dims at a fixed size. */
export function BreathingCircle({ phase, children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [expansion] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(expansion, {
      ...TRANSITION_BY_PHASE[phase],
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [expansion, phase]);

  function getLayerStyle({ scales, opacity }) {
    const interpolateExpansion = (outputRange) =>
      expansion.interpolate({ inputRange: [0, 1], outputRange });
    return isMotionReduced
      ? {
          opacity: interpolateExpansion([opacity * 0.4, opacity]),
          transform: [{ scale: scales[1] }],
        }
      : { opacity, transform: [{ scale: interpolateExpansion(scales) }] };
  }

  return (
    <View style={styles.frame}>
      {LAYERS.map((layer) => (
        <Animated.View
          key={layer.opacity}
          testID="breathing-circle-layer"
          style={[styles.layer, layer === CIRCLE_LAYER && styles.outline, getLayerStyle(layer)]}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 226,
    maxHeight: 320,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.onPrimaryOverlay,
  },
  outline: {
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primaryGradient[1],
  },
}));
