import { addDaysToDate } from '@leeway/domain';

import { selectAuthSubject, selectIsSignedIn } from '../account/selectors';
import { selectToday } from '../device/selectors';
import { selectHasRequestedHealthAccess } from './selectors';
import { healthAccessChanged, healthDaysRead, healthReadFailed, healthReadStarted } from './slice';

/** Returns a dispatch that discards actions once the current member's data has been cleared. */
function bindDispatchToMember(dispatch, getState) {
  const authSubject = selectAuthSubject(getState());
  return (action) => {
    if (selectAuthSubject(getState()) === authSubject) {
      dispatch(action);
    }
  };
}

/**
 * Checks access without a prompt and rereads the whole readable range, because a wearable can sync
 * days late. Never rejects: a failure sets the read status and keeps the stored days.
 */
export function refreshHealth() {
  return async (dispatch, getState, { healthSource }) => {
    if (!selectIsSignedIn(getState()) || !selectHasRequestedHealthAccess(getState())) {
      return;
    }
    const dispatchForMember = bindDispatchToMember(dispatch, getState);
    dispatch(healthReadStarted());
    try {
      const access = await healthSource.getAccess();
      dispatchForMember(healthAccessChanged(access));
      if (access === 'granted') {
        const to = selectToday(getState());
        const from = addDaysToDate(to, 1 - healthSource.readableDayCount);
        dispatchForMember(
          healthDaysRead({ from, to, days: await healthSource.readDays(from, to) }),
        );
      }
    } catch {
      dispatchForMember(healthReadFailed());
    }
  };
}

/** Shows the system prompt, reads the days if it was granted, and resolves to the access. */
export function requestHealthAccess() {
  return async (dispatch, getState, { healthSource }) => {
    const dispatchForMember = bindDispatchToMember(dispatch, getState);
    const access = await healthSource.requestAccess();
    dispatchForMember(healthAccessChanged(access));
    await dispatch(refreshHealth());
    return access;
  };
}
