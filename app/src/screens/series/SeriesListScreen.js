import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import { createStylesHook } from '../../theme/createStylesHook';
import { ACCESS_PROMPTS } from './accessPrompts';
import { SeriesCard } from './components/SeriesCard';
import { selectSeriesSections } from './selectors';

export function SeriesListScreen({ navigation }) {
  const styles = useStyles();
  const sections = useSelector(selectSeriesSections);
  const accessPrompt = ACCESS_PROMPTS[useSelector(selectAccessStatus)];

  if (sections.length === 0) {
    return (
      <Screen title="Series">
        <EmptyState
          icon={CalendarDays}
          title="No series yet"
          hint="New series will appear here. Until then, try a single class."
          actionLabel="Explore classes"
          onAction={() => navigation.navigate('Explore')}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Series" isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={(series) => series.id}
        renderItem={({ item }) => <SeriesCard series={item} style={styles.item} />}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.title} style={styles.heading} />
        )}
        ListHeaderComponent={
          accessPrompt && (
            <Notice
              {...accessPrompt}
              onAction={() => navigation.navigate('Paywall')}
              style={styles.item}
            />
          )
        }
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  list: { padding: spacing.xl, paddingBottom: spacing.sm },
  heading: { marginBottom: spacing.md },
  item: { marginBottom: spacing.lg },
}));
