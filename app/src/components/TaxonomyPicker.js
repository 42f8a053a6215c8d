import { Grid } from './Grid';
import { SelectionCard } from './SelectionCard';

/** A multiple choice over the keys of labelsById. onChange receives the new array of ids. */
export function TaxonomyPicker({ labelsById, appearanceById, value, onChange }) {
  function toggleId(id) {
    onChange(value.includes(id) ? value.filter((selectedId) => selectedId !== id) : [...value, id]);
  }

  return (
    <Grid>
      {Object.entries(labelsById).map(([id, label]) => (
        <SelectionCard
          key={id}
          title={label}
          {...appearanceById[id]}
          isSelected={value.includes(id)}
          onPress={() => toggleId(id)}
        />
      ))}
    </Grid>
  );
}
