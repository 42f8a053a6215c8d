import Svg, { Circle, Path } from 'react-native-svg';

/** Drawn on Lucide's grid, because Lucide has no face sadder than a slight frown. */
export function FaceSadIcon({ size, color }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={12} r={10} />
      <Path d="M7.5 10.2l2-1M16.5 10.2l-2-1M8 17a4.2 4.2 0 0 1 8 0" />
    </Svg>
  );
}
