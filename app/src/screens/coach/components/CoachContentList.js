import { isClassPlayable } from '@leeway/domain';
import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { ClassRow } from '../../../components/ClassRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useBottomInset } from '../../../components/useBottomInset';
import { useOpenClass } from '../../../navigation/useOpenClass';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { SeriesCard } from '../../series/components/SeriesCard';
import { selectCoachClasses, selectCoachSeries } from '../selectors';

const COLLAPSED_CLASS_COUNT = 3;

/** Lists the chosen coach's classes and series below header. */
export function CoachContentList({ header }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const openClass = useOpenClass();
  const { apiUrl } = useServices();
  const hasEntitlement = useSelector(selectHasEntitlement);
  const { freeClasses, paidClasses } = useSelector(selectCoachClasses);
  const coachSeries = useSelector(selectCoachSeries);
  const [isExpanded, setIsExpanded] = useState(false);

  const shownFreeClasses = isExpanded ? freeClasses : freeClasses.slice(0, COLLAPSED_CLASS_COUNT);
  const sections = [
    {
      key: 'free',
      title: 'Free classes',
      data: shownFreeClasses,
      isCollapsed: shownFreeClasses.length < freeClasses.length,
    },
    { key: 'paid', title: 'For subscribers', data: [...coachSeries, ...paidClasses] },
  ];

  function renderItem({ item }) {
    return (
      <View style={styles.item}>
        {isSeries(item) ? (
          <SeriesCard series={item} />
        ) : (
          <ClassRow
            videoClass={item}
            thumbnailUrl={getMediaUrl(apiUrl, item.thumbPath)}
            isLocked={!isClassPlayable(item, hasEntitlement)}
            onPress={openClass}
          />
        )}
      </View>
    );
  }

  function renderSectionFooter({ section }) {
    return section.isCollapsed ? (
      <Button
        label={`Show all ${freeClasses.length} free classes`}
        variant="text"
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
    ) : null;
  }

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => `${isSeries(item) ? 'series' : 'class'}:${item.id}`}
      renderItem={renderItem}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} style={styles.heading} />
      )}
      renderSectionFooter={renderSectionFooter}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

function isSeries(item) {
  return 'classIds' in item;
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { padding: spacing.xl },
  heading: { paddingTop: spacing.xxl },
  item: { paddingTop: spacing.md },
  expandButton: { marginTop: spacing.sm },
}));
