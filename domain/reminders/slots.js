export const REMINDER_SLOTS = ['morning', 'day', 'evening'];

/** Returns the key of Profile.reminders that holds the on/off state of slot. */
export function getSlotToggleKey(slot) {
  return `${slot}On`;
}

export function isSlotEnabled(reminders, slot) {
  return reminders[getSlotToggleKey(slot)];
}

/** A slot has at most one reminder per local date, so the pair identifies it. */
export function getReminderId({ slot, date }) {
  return `${slot}-${date}`;
}
