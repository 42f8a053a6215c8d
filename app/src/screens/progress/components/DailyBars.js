import { View } from 'react-native';

import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

/** Draws one bar per { date, value } point, and an empty track where value is null. */
export function DailyBars({ points, maxValue, tone }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.bars}>
      {points.map(({ date, value }) => (
        <View key={date} style={styles.column}>
          <View style={styles.track}>
            {value !== null && (
              <View
                style={[
                  styles.fill,
                  { height: `${(value / maxValue) * 100}%`, backgroundColor: colors[tone] },
                ]}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  bars: { flexDirection: 'row', height: 72 },
  column: { flex: 1, alignItems: 'center' },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    width: '64%',
    maxWidth: 16,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { borderRadius: radius.pill },
}));
