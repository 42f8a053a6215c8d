import { MAX_SCORE } from '@leeway/domain';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../theme/useTheme';

const SIZES = {
  small: { diameter: 72, strokeWidth: 8, textVariant: 'headline' },
  large: { diameter: 140, strokeWidth: 16, textVariant: 'metric' },
};

/** The parent supplies the accessibility label. */
export function ScoreRing({ total, size }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.decorativeGradient[1]} />
            <Stop offset={1} stopColor={colors.decorativeGradient[0]} />
          </LinearGradient>
        </Defs>
        <Circle {...circleProps} stroke={colors.divider} />
        {total > 0 && (
          <Circle
            {...circleProps}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[(circumference * total) / MAX_SCORE, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant={textVariant} maxFontSizeMultiplier={1.2}>
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
