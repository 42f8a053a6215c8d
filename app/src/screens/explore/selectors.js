import { buildSearchIndex } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAllClasses } from '../../store/catalog/selectors';

export const selectSearchIndex = createSelector([selectAllClasses], buildSearchIndex);
