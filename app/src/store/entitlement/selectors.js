import { getAccessStatus } from '@leeway/domain';

/** Reads the clock itself, because selectNow can be earlier than a fresh checkedAt. */
export const selectAccessStatus = (state) => getAccessStatus(state.entitlement.record, new Date());

export const selectHasEntitlement = (state) => selectAccessStatus(state) === 'active';
