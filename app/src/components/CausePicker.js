import { CAUSE_LABELS } from '@leeway/domain';

import { CAUSE_APPEARANCE } from '../theme/taxonomyAppearance';
import { TaxonomyPicker } from './TaxonomyPicker';

export function CausePicker({ value, onChange }) {
  return (
    <TaxonomyPicker
      labelsById={CAUSE_LABELS}
      appearanceById={CAUSE_APPEARANCE}
      value={value}
      onChange={onChange}
    />
  );
}
