import { computeSum, convertToWholeMinutes } from '@leeway/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CompletionView } from '../../components/CompletionView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectCoachById, selectSeriesById } from '../../store/catalog/selectors';
import { selectSeriesClasses } from './selectors';

export function SeriesCompletionScreen({ navigation, route }) {
  const series = useSelector((state) => selectSeriesById(state, route.params.seriesId));
  const coach = useSelector((state) => selectCoachById(state, series.coachId));
  const classes = useSelector((state) => selectSeriesClasses(state, series));
  const totalSec = computeSum(classes.map(({ durationSec }) => durationSec));
  const metrics = [
    { value: series.days, label: 'Days completed', icon: CalendarCheck, tone: 'primary' },
    {
      value: convertToWholeMinutes(totalSec),
      label: 'Minutes of classes',
      icon: Timer,
      tone: 'accent',
    },
  ];
  useAnnouncement(`Series complete: ${series.title}`);

  return (
    <CompletionView
      icon={Trophy}
      title="Series complete"
      message={`You finished “${series.title}” with ${coach.name}. Replay any day you like.`}
      metrics={metrics}
    >
      <Button
        label="Choose another series"
        onPress={() => navigation.popTo('Tabs', { screen: 'Series' })}
      />
      <Button label="Done" variant="text" onPress={() => navigation.goBack()} />
    </CompletionView>
  );
}
