import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

export function LogoMark({ size }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <G fill={colors.onPrimary} stroke={colors.onPrimary} strokeWidth={2} strokeLinejoin="round">
        <Path d="M34 7C45 15 51 27 52 40H34Z" />
        <Path d="M28 17V40H13C15 31 20 23 28 17Z" opacity={0.75} />
        <Path
          d="M9 53C17 47 24 47 32 51S47 55 55 49"
          fill="none"
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
