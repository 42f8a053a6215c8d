import { SCORE_HISTORY_DAY_COUNT } from '@leeway/domain';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { selectScoreCardState } from '../../../store/health/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectTrends } from '../selectors';
import { RatingHistory } from './RatingHistory';
import { ScoreChart } from './ScoreChart';
import { SleepHistory } from './SleepHistory';

const RANGE_DAY_COUNTS = [daysInWeek, SCORE_HISTORY_DAY_COUNT];

export function Trends() {
  const styles = useStyles();
  const [selectedDayCount, setSelectedDayCount] = useState(daysInWeek);
  const trends = useSelector((state) => selectTrends(state, selectedDayCount));
  const hasScore = useSelector(selectScoreCardState) === 'score';

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title" accessibilityRole="header">
          Trends
        </AppText>
        <View style={styles.ranges}>
          {RANGE_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={`${dayCount} days`}
              isSelected={dayCount === selectedDayCount}
              onPress={() => setSelectedDayCount(dayCount)}
            />
          ))}
        </View>
      </View>
      {hasScore && <ScoreChart points={trends.score} />}
      {hasScore && <SleepHistory points={trends.sleep} />}
      <RatingHistory variant="stress" points={trends.stress} />
      <RatingHistory variant="mood" points={trends.mood} />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  ranges: { flexDirection: 'row', gap: spacing.sm },
}));
