import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatShortDate, formatWeekday } from '../../../components/dateFormatting';

/** Labels each column of a week, or the first, middle and last date of a longer range. */
export function DateAxis({ points }) {
  const isWeek = points.length === daysInWeek;
  const labelledPoints = isWeek
    ? points
    : [points[0], points[Math.floor(points.length / 2)], points.at(-1)];

  return (
    <View style={styles.axis}>
      {labelledPoints.map(({ date }) => (
        <AppText
          key={date}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={isWeek && styles.column}
        >
          {isWeek ? formatWeekday(date) : formatShortDate(date)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1 },
});
