import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../theme/useTheme';

const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: 1, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };

/** gradient names a gradient token of the theme. */
export function GradientView({ gradient = 'primaryGradient', isVertical = false, ...viewProps }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors[gradient]}
      start={TOP_LEFT}
      end={isVertical ? BOTTOM_LEFT : TOP_RIGHT}
      {...viewProps}
    />
  );
}
