import { CONCERN_LABELS } from '@leeway/domain';

import { CONCERN_APPEARANCE } from '../theme/taxonomyAppearance';
import { TaxonomyPicker } from './TaxonomyPicker';

export function ConcernPicker({ value, onChange }) {
  return (
    <TaxonomyPicker
      labelsById={CONCERN_LABELS}
      appearanceById={CONCERN_APPEARANCE}
      value={value}
      onChange={onChange}
    />
  );
}
