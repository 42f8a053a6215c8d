import { CAUSE_LABELS, CONCERN_LABELS, TECHNIQUE_LABELS } from '@leeway/domain';
import { useSelector } from 'react-redux';

import { getCoachPhotoUrl } from '../../services/mediaUrls';
import { useServices } from '../../services/ServicesContext';
import { selectPublishedCoaches } from '../../store/catalog/selectors';
import {
  CAUSE_APPEARANCE,
  CONCERN_APPEARANCE,
  TECHNIQUE_APPEARANCE,
} from '../../theme/taxonomyAppearance';

function buildTaxonomyOptions(labelsById, appearanceById) {
  return Object.entries(labelsById).map(([id, label]) => ({ id, label, ...appearanceById[id] }));
}

/** Returns the single-choice filters. field names the search criterion that each one sets. */
export function useFilters() {
  const { apiUrl } = useServices();
  const coaches = useSelector(selectPublishedCoaches);

  return [
    {
      field: 'concern',
      name: 'Concern',
      options: buildTaxonomyOptions(CONCERN_LABELS, CONCERN_APPEARANCE),
    },
    {
      field: 'cause',
      name: 'Cause',
      options: buildTaxonomyOptions(CAUSE_LABELS, CAUSE_APPEARANCE),
    },
    {
      field: 'technique',
      name: 'Technique',
      options: buildTaxonomyOptions(TECHNIQUE_LABELS, TECHNIQUE_APPEARANCE),
    },
    {
      field: 'coachId',
      name: 'Coach',
      options: coaches.map((coach) => ({
        id: coach.id,
        label: coach.name,
        photoUrl: getCoachPhotoUrl(apiUrl, coach),
      })),
    },
  ];
}
