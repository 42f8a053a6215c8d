import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme';

const WAVE_PATHS = [
  'M0 34C70 2 130 4 200 26S330 44 390 12V260H0Z',
  'M0 52C60 76 130 78 200 58S330 36 390 62V260H0Z',
  'M0 112C80 84 150 90 220 108S340 118 390 96V260H0Z',
];

export function WaveBackdrop() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="none">
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.mediaScrim} opacity={0.22} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', right: 0, bottom: 0, left: 0, height: '32%' },
});
