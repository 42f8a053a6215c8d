import { EMPTY_SEARCH_CRITERIA } from '@leeway/domain';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { createStylesHook } from '../../theme/createStylesHook';
import { FilterBar } from './components/FilterBar';
import { SearchResults } from './components/SearchResults';

const MAX_QUERY_LENGTH = 100;

export function ExploreScreen() {
  const styles = useStyles();
  const [criteria, setCriteria] = useState(EMPTY_SEARCH_CRITERIA);
  // Mounting new cards is deferred so that it never delays the next keystroke.
  const deferredCriteria = useDeferredValue(criteria);
  const { query, isFavouritesOnly } = criteria;

  const changeCriteria = useCallback((changes) => {
    setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes }));
  }, []);

  const favouritesToggle = (
    <IconButton
      icon={Heart}
      label="Favourites"
      variant="onPrimary"
      isFilled={isFavouritesOnly}
      aria-selected={isFavouritesOnly}
      onPress={() => changeCriteria({ isFavouritesOnly: !isFavouritesOnly })}
    />
  );
  const clearQueryButton = (
    <IconButton icon={X} label="Clear search" onPress={() => changeCriteria({ query: '' })} />
  );

  return (
    <Screen title="Explore" rightAction={favouritesToggle} isScrollable={false}>
      <View style={styles.controls}>
        <TextField
          label="Search classes"
          isLabelHidden
          placeholder="Search classes"
          icon={Search}
          trailingAction={query ? clearQueryButton : null}
          value={query}
          onChangeText={(text) => changeCriteria({ query: text })}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.searchField}
        />
        <FilterBar criteria={criteria} onChange={changeCriteria} />
      </View>
      <SearchResults criteria={deferredCriteria} onChange={changeCriteria} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  controls: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  searchField: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
