import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system font scale is too large for side-by-side text columns. */
export function useLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
