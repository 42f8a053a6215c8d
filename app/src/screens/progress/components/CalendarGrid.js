import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatLongDate, formatWeekday } from '../../../components/dateFormatting';
import { formatCount } from '../../../components/formatting';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';

const MAX_FONT_SCALE = 1.3;

/** weeks is the result of buildCalendarMonth. */
export function CalendarGrid({ weeks, today, onSelectDate }) {
  const styles = useStyles();
  const fullWeek = weeks.find((week) => week.every(Boolean));

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {fullWeek.map(({ date }) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) =>
            day ? (
              <CalendarDay
                key={day.date}
                day={day}
                isToday={day.date === today}
                onPress={() => onSelectDate(day.date)}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        <View style={styles.classDot} />
        <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
          Class
        </AppText>
        <View style={styles.checkInDot} />
        <AppText variant="caption" color="textSecondary">
          Check-in
        </AppText>
      </View>
    </View>
  );
}

function CalendarDay({ day: { date, dayOfMonth, classCount, checkInCount }, isToday, onPress }) {
  const styles = useStyles();
  const hasClass = classCount > 0;
  const hasRecords = hasClass || checkInCount > 0;

  const dayNumber = (
    <View style={[styles.circle, hasClass && styles.practiceCircle, isToday && styles.todayCircle]}>
      <AppText
        variant={hasRecords ? 'bodyStrong' : 'label'}
        color={hasRecords ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
    </View>
  );

  if (!hasRecords) {
    return (
      <View aria-hidden style={styles.cell}>
        {dayNumber}
      </View>
    );
  }
  const label = [
    formatLongDate(date),
    formatCount(classCount, 'class', 'classes'),
    formatCount(checkInCount, 'check-in'),
  ].join(', ');
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.cell}>
      {dayNumber}
      <View style={styles.dots}>
        {hasClass && <View style={styles.classDot} />}
        {checkInCount > 0 && <View style={styles.checkInDot} />}
      </View>
    </Touchable>
  );
}

const DOT_SHAPE = { width: 6, height: 6, borderRadius: 3 };

const useStyles = createStylesHook(({ colors, spacing }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.sm },
  cell: { flex: 1, alignItems: 'center', gap: 2, height: 48 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 17,
  },
  practiceCircle: { backgroundColor: colors.primaryContainer },
  todayCircle: { borderWidth: 2, borderColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3 },
  classDot: { ...DOT_SHAPE, backgroundColor: colors.primary },
  checkInDot: { ...DOT_SHAPE, borderWidth: 1.5, borderColor: colors.controlBorder },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  legendLabel: { marginRight: spacing.md },
}));
