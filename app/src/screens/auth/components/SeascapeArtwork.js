import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const CLOUD_PATH = 'M0 0a9 9 0 0 1 7-15a13 13 0 0 1 22-8a11 11 0 0 1 18 8a8 8 0 0 1 4 15Z';
const CLOUD_TRANSFORMS = [
  'translate(-128 74)',
  'translate(92 46) scale(0.7)',
  'translate(-300 120)',
  'translate(220 110)',
];
const STAR_POSITIONS = [
  [-310, 90],
  [-220, 40],
  [-125, 96],
  [-104, 30],
  [-52, 58],
  [8, 22],
  [104, 34],
  [132, 88],
  [210, 60],
  [290, 120],
];
const HEADLAND_PATH =
  'M-600 204V180Q-420 140-280 176Q-170 150-70 204ZM84 204Q170 160 270 182T600 170V204Z';
const WAVE_PATHS = [
  'M-600 202H600V300H-600Z',
  'M-600 236q75-16 150 0t150 0t150 0t150 0t150 0t150 0t150 0t150 0V300H-600Z',
  'M-640 264q80 20 160 0t160 0t160 0t160 0t160 0t160 0t160 0t160 0V300H-640Z',
];
const SHORE_PATH = 'M-700 280q100-24 200 0t200 0t200 0t200 0t200 0t200 0t200 0V304H-700Z';

/** Fills its parent. The scene is far wider than a phone, so only its sides are ever cropped. */
export function SeascapeArtwork({ palette, shoreColor, isNight }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-600 0 1200 302"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.sky[0]} />
          <Stop offset="0.6" stopColor={palette.sky[1]} />
          <Stop offset="1" stopColor={palette.sky[2]} />
        </LinearGradient>
        <LinearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.sun[0]} />
          <Stop offset="1" stopColor={palette.sun[1]} />
        </LinearGradient>
      </Defs>
      <Rect x={-600} width={1200} height={204} fill="url(#sky)" />
      {isNight ? <NightSky color={palette.highlight} /> : <DaySky color={palette.highlight} />}
      <Path d={HEADLAND_PATH} fill={palette.headland} />
      <Path d={WAVE_PATHS[0]} fill={palette.waves[0]} />
      <Path
        d="M12 209h68M26 216h46M34 223h22"
        stroke={palette.highlight}
        strokeOpacity={0.5}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Sailboat sailColor={palette.sail} hullColor={palette.hull} />
      <Path d={WAVE_PATHS[1]} fill={palette.waves[1]} />
      <Path d={WAVE_PATHS[2]} fill={palette.waves[2]} />
      <Path d={SHORE_PATH} fill={shoreColor} />
    </Svg>
  );
}

function DaySky({ color }) {
  return (
    <G fill={color}>
      <Circle cx={46} cy={168} r={104} opacity={0.08} />
      <Circle cx={46} cy={168} r={79} opacity={0.14} />
      <Circle cx={46} cy={168} r={56} fill="url(#sun)" />
      {CLOUD_TRANSFORMS.map((transform) => (
        <Path key={transform} d={CLOUD_PATH} transform={transform} opacity={0.35} />
      ))}
    </G>
  );
}

function NightSky({ color }) {
  return (
    <G fill={color}>
      <Circle cx={46} cy={120} r={76} opacity={0.04} />
      <Circle cx={46} cy={120} r={54} opacity={0.07} />
      <Path d="M42 88a32 32 0 1 0 35 41a27 27 0 0 1-35-41Z" fill="url(#sun)" />
      {STAR_POSITIONS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.3} opacity={0.8} />
      ))}
    </G>
  );
}

function Sailboat({ sailColor, hullColor }) {
  return (
    <G transform="translate(-58 228) rotate(-3)">
      <Path d="M2-104C26-84 40-48 42-7H2Z" fill={sailColor} />
      <Path d="M-3-84V-7H-38C-33-38-21-66-3-84Z" fill={sailColor} opacity={0.85} />
      <Path d="M-46-2H48Q42 16 28 20H-26Q-40 16-46-2Z" fill={hullColor} />
    </G>
  );
}
