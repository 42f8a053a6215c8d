import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { LockedState } from '../../components/LockedState';
import { Screen } from '../../components/Screen';
import { selectSeriesById } from '../../store/catalog/selectors';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import { ACCESS_PROMPTS } from './accessPrompts';
import { SeriesDaysView } from './components/SeriesDaysView';
import { SeriesOverview } from './components/SeriesOverview';

export function SeriesDetailScreen({ navigation, route }) {
  const series = useSelector((state) => selectSeriesById(state, route.params.seriesId));
  const accessPrompt = ACCESS_PROMPTS[useSelector(selectAccessStatus)];
  const headerProps = { title: 'Series', onBack: navigation.goBack };

  if (series.isWithdrawn) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={CalendarX}
          title="This series is no longer available"
          hint="The classes you completed are still in your history."
          actionLabel="Choose another series"
          onAction={() => navigation.popTo('Tabs', { screen: 'Series' })}
        />
      </Screen>
    );
  }
  if (accessPrompt) {
    return (
      <Screen {...headerProps}>
        <LockedState {...accessPrompt} onAction={() => navigation.navigate('Paywall')}>
          <SeriesOverview series={series} />
        </LockedState>
      </Screen>
    );
  }
  return <SeriesDaysView series={series} headerProps={headerProps} />;
}
