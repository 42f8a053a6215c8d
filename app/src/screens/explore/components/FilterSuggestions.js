import { isLabelSuggested } from '@leeway/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useFilters } from '../useFilters';

/** Titles name situations, so a query such as "anxiety" is better served by the filter it names. */
export function FilterSuggestions({ query, onChange }) {
  const styles = useStyles();
  const suggestions = useFilters().flatMap(({ field, name, options }) =>
    options
      .filter(({ label }) => isLabelSuggested(label, query))
      .map(({ id, label, icon }) => ({
        label: `${name}: ${label}`,
        icon,
        changes: { query: '', [field]: id },
      })),
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      {suggestions.map(({ label, icon, changes }) => (
        <Chip
          key={label}
          label={label}
          accessibilityLabel={`Filter by ${label}`}
          icon={icon}
          trailingIcon={ChevronRight}
          onPress={() => onChange(changes)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
