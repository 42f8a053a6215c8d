import { isSlotEnabled, rankPlayableClasses, REMINDER_SLOTS } from '@leeway/domain';

import { selectIsSignedIn } from '../account/selectors';
import { selectClassById } from '../catalog/selectors';
import { selectIsOnboarded, selectProfile } from '../profile/selectors';
import { selectRankingInput } from '../recommendations/selectors';

export const selectPushPermission = (state) => state.reminders.permission;
export const selectReminderPlan = (state) => state.reminders.plan;
export const selectReminderSettings = (state) => selectProfile(state)?.reminders;

export const selectCanScheduleReminders = (state) =>
  selectIsSignedIn(state) && selectIsOnboarded(state) && selectPushPermission(state) === 'granted';

export const selectShouldPromptForReminders = (state) =>
  selectPushPermission(state) === 'undetermined' &&
  !state.reminders.hasAnsweredPrompt &&
  selectIsOnboarded(state) &&
  REMINDER_SLOTS.some((slot) => isSlotEnabled(selectReminderSettings(state), slot));

/** Selects the class of classId, or the best playable class if it has since been withdrawn. */
export function selectReminderClass(state, classId) {
  const videoClass = selectClassById(state, classId);
  return videoClass && !videoClass.isWithdrawn
    ? videoClass
    : rankPlayableClasses({ ...selectRankingInput(state), count: 1 })[0];
}
