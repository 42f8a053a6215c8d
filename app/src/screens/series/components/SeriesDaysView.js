import { getNextSeriesDay, getSeriesDayStatus } from '@leeway/domain';
import Play from 'lucide-react-native/icons/play';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { selectToday } from '../../../store/device/selectors';
import { selectSeriesProgress } from '../../../store/seriesProgress/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectSeriesClasses } from '../selectors';
import { useSeriesActions } from '../useSeriesActions';
import { LeaveSeriesButton } from './LeaveSeriesButton';
import { SeriesDayRow } from './SeriesDayRow';
import { SeriesOverview } from './SeriesOverview';

function getStatusNotice({ progress, nextDayNumber, today }) {
  if (nextDayNumber === null) {
    return {
      tone: 'success',
      title: 'You finished this series',
      message: 'Replay any day you like.',
    };
  }
  if (progress?.state === 'abandoned') {
    return { title: 'You left this series', message: 'Play a day to pick up where you stopped.' };
  }
  if (progress?.lastCompletedDate === today) {
    return {
      tone: 'success',
      title: 'Done for today',
      message: `Day ${nextDayNumber} is ready whenever you are.`,
    };
  }
  return null;
}

function getPlayLabel(progress, dayNumber) {
  if (!progress) {
    return `Start day ${dayNumber}`;
  }
  return progress.state === 'abandoned' ? `Resume with day ${dayNumber}` : `Play day ${dayNumber}`;
}

export function SeriesDaysView({ series, headerProps }) {
  const styles = useStyles();
  const progress = useSelector((state) => selectSeriesProgress(state, series.id));
  const classes = useSelector((state) => selectSeriesClasses(state, series));
  const today = useSelector(selectToday);
  const { playDay } = useSeriesActions(series);
  const nextDayNumber = getNextSeriesDay(series, progress);
  const notice = getStatusNotice({ progress, nextDayNumber, today });

  const playButton = nextDayNumber !== null && (
    <Button
      label={getPlayLabel(progress, nextDayNumber)}
      icon={Play}
      onPress={() => playDay(nextDayNumber)}
    />
  );

  return (
    <Screen {...headerProps} footer={playButton}>
      <SeriesOverview series={series} progress={progress} />
      {notice && <Notice {...notice} />}
      <Card style={styles.days}>
        {classes.map((videoClass, index) => (
          <SeriesDayRow
            key={index}
            dayNumber={index + 1}
            videoClass={videoClass}
            status={getSeriesDayStatus(series, progress, index + 1)}
            onPlay={playDay}
          />
        ))}
      </Card>
      {progress?.state === 'active' && <LeaveSeriesButton seriesId={series.id} />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  days: { gap: 0, padding: spacing.sm },
}));
