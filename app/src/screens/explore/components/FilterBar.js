import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Chip } from '../../../components/Chip';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useFilters } from '../useFilters';
import { FilterSheet } from './FilterSheet';

/** onChange receives the changed criteria only. */
export function FilterBar({ criteria, onChange }) {
  const styles = useStyles();
  const filters = useFilters();
  const [editedFilter, setEditedFilter] = useState(null);

  function editFilter(filter) {
    Keyboard.dismiss();
    setEditedFilter(filter);
  }

  function selectOption(optionId) {
    onChange({ [editedFilter.field]: optionId });
    setEditedFilter(null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="Free"
          isSelected={criteria.isFreeOnly}
          onPress={() => onChange({ isFreeOnly: !criteria.isFreeOnly })}
        />
        {filters.map((filter) => (
          <FilterChip
            key={filter.field}
            filter={filter}
            value={criteria[filter.field]}
            onPress={() => editFilter(filter)}
          />
        ))}
      </ScrollView>
      {editedFilter && (
        <FilterSheet
          filter={editedFilter}
          value={criteria[editedFilter.field]}
          onSelect={selectOption}
          onClose={() => setEditedFilter(null)}
        />
      )}
    </>
  );
}

function FilterChip({ filter, value, onPress }) {
  const selectedLabel = filter.options.find(({ id }) => id === value)?.label;

  return (
    <Chip
      label={selectedLabel ?? filter.name}
      accessibilityLabel={`${filter.name}: ${selectedLabel ?? 'any'}`}
      trailingIcon={ChevronDown}
      isSelected={value !== null}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
