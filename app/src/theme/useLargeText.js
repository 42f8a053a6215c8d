import { useWindowDimensions } from 'react-native';

/** Below 1.3, which is the largest setting up to Android 13. */
const LARGE_FONT_SCALE = 1.25;

/** Returns true when the system font scale is too large for side-by-side text columns. */
export function useLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
