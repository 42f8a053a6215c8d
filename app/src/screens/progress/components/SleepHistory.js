import { SLEEP_GOAL_MIN } from '@leeway/domain';

import { Card } from '../../../components/Card';
import { describeSleepHistory } from '../chartSummaries';
import { DailyBars } from './DailyBars';
import { DateAxis } from './DateAxis';
import { HistoryFigure } from './HistoryFigure';

export function SleepHistory({ points }) {
  const maxSleepMin = Math.max(SLEEP_GOAL_MIN, ...points.map(({ value }) => value ?? 0));

  return (
    <Card>
      <HistoryFigure title="Sleep" dayCount={points.length} summary={describeSleepHistory(points)}>
        <DailyBars points={points} maxValue={maxSleepMin} tone="violet" />
        <DateAxis points={points} />
      </HistoryFigure>
    </Card>
  );
}
