import {
  addMonthsToMonth,
  buildCalendarMonth,
  convertToWholeMinutes,
  getMonthOfDate,
} from '@leeway/domain';
import { daysInWeek } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatMonth } from '../../../components/dateFormatting';
import { IconButton } from '../../../components/IconButton';
import { MetricTiles } from '../../../components/MetricTiles';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { selectCheckIns } from '../../../store/checkIns/selectors';
import { selectToday } from '../../../store/device/selectors';
import { selectSessions } from '../../../store/sessions/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectFirstHistoryMonth } from '../selectors';
import { CalendarGrid } from './CalendarGrid';
import { Section } from './Section';

const MONDAY = 1;

/** expo-localization numbers Sunday 1, and Date numbers it 0. */
function getFirstWeekday() {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}

function listMonthMetrics({ dayCount, classCount, watchedSec }) {
  return [
    { label: 'Days', value: dayCount, tone: 'primary' },
    { label: 'Classes', value: classCount, tone: 'violet' },
    { label: 'Minutes', value: convertToWholeMinutes(watchedSec), tone: 'teal' },
  ];
}

export function PracticeCalendar({ onSelectDate }) {
  const styles = useStyles();
  const sessions = useSelector(selectSessions);
  const checkIns = useSelector(selectCheckIns);
  const today = useSelector(selectToday);
  const firstMonth = useSelector(selectFirstHistoryMonth);
  const [selectedMonth, setSelectedMonth] = useState(null);
  const currentMonth = getMonthOfDate(today);
  const month = selectedMonth ?? currentMonth;
  useAnnouncement(selectedMonth && formatMonth(selectedMonth));

  const { weeks, totals } = useMemo(
    () => buildCalendarMonth({ month, sessions, checkIns, firstWeekday: getFirstWeekday() }),
    [month, sessions, checkIns],
  );

  return (
    <Section title="Practice calendar">
      <Card style={styles.card}>
        <View style={styles.monthPill}>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            disabled={month <= firstMonth}
            onPress={() => setSelectedMonth(addMonthsToMonth(month, -1))}
          />
          <AppText
            variant="button"
            align="center"
            maxFontSizeMultiplier={1.6}
            style={styles.monthName}
          >
            {formatMonth(month)}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next month"
            disabled={month >= currentMonth}
            onPress={() => setSelectedMonth(addMonthsToMonth(month, 1))}
          />
        </View>
        <CalendarGrid weeks={weeks} today={today} onSelectDate={onSelectDate} />
        <MetricTiles metrics={listMonthMetrics(totals)} style={styles.totals} />
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, radius, spacing }) => ({
  // On a narrow phone the card extends into the screen's padding, so that a day stays a full target.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: daysInWeek * minTargetSize,
    paddingHorizontal: 0,
  },
  monthPill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  monthName: { flex: 1 },
  totals: { marginHorizontal: spacing.lg },
}));
