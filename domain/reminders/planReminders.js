import { millisecondsInDay } from 'date-fns/constants';

import { rankPlayableClasses } from '../recommendations/recommendClasses.js';
import { addDaysToDate, getLocalDate, resolveLocalTime } from '../time/localTime.js';
import { isInQuietHours } from './quietHours.js';
import { getReminderId, isSlotEnabled, REMINDER_SLOTS } from './slots.js';

// Three slots give 42 notifications; iOS keeps at most 64.
const PLAN_DAY_COUNT = 14;
// One calendar date lasts 50 hours across all time zones.
const ELAPSED_RETENTION_MS = 3 * millisecondsInDay;

/** Returns the reminders of plan that are already due and whose date could still recur. */
export function getElapsedReminders(plan, now) {
  return plan.filter(({ at }) => {
    const ageMs = now - Date.parse(at);
    return ageMs >= 0 && ageMs < ELAPSED_RETENTION_MS;
  });
}

function listActiveSlots(reminders) {
  return REMINDER_SLOTS.filter(
    (slot) => isSlotEnabled(reminders, slot) && !isInQuietHours(reminders[slot], reminders),
  );
}

function listOccurrences(slot, { profile: { reminders, timezone }, elapsedIds, now }) {
  const today = getLocalDate(now, timezone);
  // One extra date replaces today when today's time has passed.
  return Array.from({ length: PLAN_DAY_COUNT + 1 }, (_, offset) => addDaysToDate(today, offset))
    .filter((date) => !elapsedIds.has(getReminderId({ slot, date })))
    .map((date) => ({ date, instant: resolveLocalTime(date, reminders[slot], timezone) }))
    .filter(({ instant }) => instant > now)
    .slice(0, PLAN_DAY_COUNT);
}

function assignClasses(slot, occurrences, rankingInput) {
  if (occurrences.length === 0) {
    return [];
  }
  const rankedClasses = rankPlayableClasses({
    ...rankingInput,
    now: occurrences[0].instant,
    count: PLAN_DAY_COUNT,
  });
  if (rankedClasses.length === 0) {
    return [];
  }
  return occurrences.map(({ date, instant }, index) => ({
    slot,
    date,
    at: instant.toISOString(),
    classId: rankedClasses[index % rankedClasses.length].id,
  }));
}

/**
 * Returns the next 14 { slot, date, at, classId } of each enabled slot, in profile.timezone.
 * It takes the input of recommendClasses, plus elapsedReminders, whose slot and date are skipped.
 */
export function planReminders({ elapsedReminders = [], ...rankingInput }) {
  const { profile, now } = rankingInput;
  const elapsedIds = new Set(elapsedReminders.map(getReminderId));
  return listActiveSlots(profile.reminders).flatMap((slot) =>
    assignClasses(slot, listOccurrences(slot, { profile, elapsedIds, now }), rankingInput),
  );
}
