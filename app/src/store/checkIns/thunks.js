import { getLocalDate, getNextUpdatedAt, getOverwritableCheckIn } from '@leeway/domain';
import { randomUUID } from 'expo-crypto';

import { fetchCheckInPage } from '../../services/historyApi';
import { selectTimezone } from '../device/selectors';
import { createHistoryThunks } from '../history/createHistoryThunks';
import { selectCheckIns } from './selectors';
import { checkInsSlice } from './slice';

const { saveRecord, pullRecords } = createHistoryThunks({
  slice: checkInsSlice,
  fetchPage: fetchCheckInPage,
  operation: 'postCheckIn',
  recordKeyPrefix: 'checkIn:',
});

export const pullCheckIns = pullRecords;

/** source is 'home' or 'postClass'. A Home check-in overwrites one from the last 30 minutes. */
export function submitCheckIn({ mood, stress, source }) {
  return (dispatch, getState) => {
    const now = new Date();
    const checkIns = selectCheckIns(getState());
    const previousCheckIn = source === 'home' ? getOverwritableCheckIn({ checkIns, now }) : null;
    const checkIn = {
      id: randomUUID(),
      at: now.toISOString(),
      localDate: getLocalDate(now, selectTimezone(getState())),
      ...previousCheckIn,
      mood,
      stress,
      source,
      updatedAt: getNextUpdatedAt(previousCheckIn, now),
    };
    dispatch(saveRecord(checkIn));
  };
}
