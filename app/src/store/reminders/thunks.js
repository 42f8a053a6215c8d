import { getElapsedReminders, getReminderId, isSlotEnabled, planReminders } from '@leeway/domain';

import { reportDeviceFields } from '../profile/thunks';
import { selectRankingInput } from '../recommendations/selectors';
import {
  selectCanScheduleReminders,
  selectReminderPlan,
  selectReminderSettings,
} from './selectors';
import { pushPermissionRead, reminderPromptAnswered, remindersPlanned } from './slice';

function applyPushPermission(permission) {
  return async (dispatch, getState, { push }) => {
    dispatch(pushPermissionRead(permission));
    const pushToken = permission === 'granted' ? await push.getToken() : null;
    await dispatch(reportDeviceFields({ pushToken }));
  };
}

export function refreshPushPermission() {
  return async (dispatch, getState, { push }) => {
    await dispatch(applyPushPermission(await push.getPermission()));
  };
}

export function requestPushPermission() {
  return async (dispatch, getState, { push }) => {
    const permission = await push.requestPermission();
    dispatch(reminderPromptAnswered());
    await dispatch(applyPushPermission(permission));
  };
}

async function cancelRemindersExcept(push, retainedReminders) {
  const retainedIds = new Set(retainedReminders.map(getReminderId));
  const scheduledReminders = await push.getScheduled();
  await Promise.all(
    scheduledReminders
      .filter((reminder) => !retainedIds.has(getReminderId(reminder)))
      .map(({ slot, date }) => push.cancel(slot, date)),
  );
}

/** Makes the system's pending notifications match a new plan. Calls must not overlap. */
export function replanReminders() {
  return async (dispatch, getState, { persistor, push }) => {
    const state = getState();
    const now = new Date();
    const elapsedReminders = getElapsedReminders(selectReminderPlan(state), now);
    if (!selectCanScheduleReminders(state)) {
      dispatch(remindersPlanned(elapsedReminders));
      await cancelRemindersExcept(push, []);
      return;
    }

    const upcomingReminders = planReminders({
      ...selectRankingInput(state),
      now,
      elapsedReminders,
    });
    const plan = [...elapsedReminders, ...upcomingReminders];
    dispatch(remindersPlanned(plan));
    await persistor.flush();

    // An elapsed reminder of an enabled slot stays pending, because Android can deliver it late.
    const settings = selectReminderSettings(state);
    const retainedReminders = plan.filter(({ slot }) => isSlotEnabled(settings, slot));
    await cancelRemindersExcept(push, retainedReminders);
    // Unchanged reminders are scheduled again: a force stop on Android clears their alarms.
    await Promise.all(
      upcomingReminders.map(({ slot, date, at, classId }) =>
        push.schedule(slot, { date, at }, classId),
      ),
    );
  };
}
