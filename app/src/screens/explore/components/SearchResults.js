import { EMPTY_SEARCH_CRITERIA, hasSearchCriteria, searchClasses } from '@leeway/domain';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount } from '../../../components/formatting';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { selectIsOnline } from '../../../store/device/selectors';
import { selectFavouriteClassIds } from '../../../store/favourites/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectSearchIndex } from '../selectors';
import { ClassGrid } from './ClassGrid';
import { FilterSuggestions } from './FilterSuggestions';

export const SearchResults = memo(function SearchResults({ criteria, onChange }) {
  const styles = useStyles();
  const gridRef = useRef(null);
  const isOnline = useSelector(selectIsOnline);
  const searchIndex = useSelector(selectSearchIndex);
  const favouriteClassIds = useSelector(selectFavouriteClassIds);
  const classes = useMemo(
    () => searchClasses(searchIndex, criteria, favouriteClassIds),
    [searchIndex, criteria, favouriteClassIds],
  );
  const isFiltered = hasSearchCriteria(criteria);
  const countLabel = criteria.isFavouritesOnly
    ? formatCount(classes.length, 'favourite')
    : formatCount(classes.length, 'class', 'classes');
  useAnnouncement(isFiltered ? countLabel : null);

  useEffect(() => {
    gridRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function clearCriteria() {
    onChange(EMPTY_SEARCH_CRITERIA);
  }

  const header = (
    <View>
      {!isOnline && (
        <Notice
          icon={WifiOff}
          tone="warning"
          message="You’re offline. You can still browse."
          style={styles.notice}
        />
      )}
      <FilterSuggestions query={criteria.query} onChange={onChange} />
      {classes.length > 0 && (
        <View style={styles.summary}>
          <AppText variant="label" color="textSecondary">
            {countLabel}
          </AppText>
          {isFiltered && (
            <TextLink label="Clear filters" accessibilityRole="button" onPress={clearCriteria} />
          )}
        </View>
      )}
    </View>
  );

  const emptyState =
    criteria.isFavouritesOnly && favouriteClassIds.length === 0 ? (
      <EmptyState
        icon={Heart}
        tone="rose"
        title="No favourites yet"
        hint="Tap the heart on a class to keep it here."
        actionLabel="Browse classes"
        onAction={clearCriteria}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No classes match"
        hint="Search looks at class titles. Try another word, or change the filters."
        actionLabel="Clear filters"
        onAction={clearCriteria}
      />
    );

  return <ClassGrid ref={gridRef} classes={classes} header={header} emptyState={emptyState} />;
});

const useStyles = createStylesHook(({ minTargetSize, spacing }) => ({
  notice: { marginTop: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: minTargetSize,
  },
}));
