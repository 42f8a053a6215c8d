import { isAnyOf } from '@reduxjs/toolkit';

import { showErrorToast } from '../../adapters/toast';
import { selectAllClasses } from '../catalog/selectors';
import { selectCheckIns } from '../checkIns/selectors';
import { selectTimezone } from '../device/selectors';
import { selectHasEntitlement } from '../entitlement/selectors';
import { refreshHealth } from '../health/thunks';
import { appForegrounded, memberDataCleared, signedIn } from '../lifecycle';
import { selectProfile } from '../profile/selectors';
import { selectSessions } from '../sessions/selectors';
import { selectCanScheduleReminders } from './selectors';
import { refreshPushPermission, replanReminders } from './thunks';

// Keeps ranking off the launch path, and merges the bursts of changes that a sync causes.
const REPLAN_DEBOUNCE_MS = 500;

// These decide when reminders fire. They skip the debounce, since timers stop in the background.
const SCHEDULE_SELECTORS = [selectCanScheduleReminders, selectProfile, selectTimezone];
// These only decide which class a reminder opens.
const RANKING_SELECTORS = [selectAllClasses, selectCheckIns, selectSessions, selectHasEntitlement];

function hasAnyChanged(selectors, state, previousState) {
  return selectors.some((selectValue) => selectValue(state) !== selectValue(previousState));
}

export function startRemindersEffects({ store, services: { push }, startListening }) {
  let lastTask = Promise.resolve();

  /** Runs tasks one at a time, so that a replan in progress cannot undo a later cancellation. */
  function enqueueTask(runTask) {
    lastTask = lastTask
      .then(runTask)
      .catch(() => showErrorToast('Leeway couldn’t update your reminders.'));
  }

  function enqueueReplan() {
    enqueueTask(() => store.dispatch(replanReminders()));
  }

  startListening({
    matcher: isAnyOf(appForegrounded, signedIn),
    effect: () => store.dispatch(refreshPushPermission()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      hasAnyChanged(SCHEDULE_SELECTORS, state, previousState),
    effect: enqueueReplan,
  });

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) || hasAnyChanged(RANKING_SELECTORS, state, previousState),
    effect: async (action, { cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(REPLAN_DEBOUNCE_MS);
      enqueueReplan();
    },
  });

  startListening({ actionCreator: memberDataCleared, effect: () => enqueueTask(push.cancelAll) });

  return push.addReceiveListener(() => store.dispatch(refreshHealth()));
}
