import { getReminderId } from '@leeway/domain';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * An in-memory Push (see app/src/adapters/push/createPush.js) that records scheduled reminders.
 * The methods from setPermission on are controls for tests and the dev control panel.
 */
export function createFakePush() {
  const remindersById = new Map();
  const receiveListeners = new Set();
  const openListeners = new Set();
  let permission = 'undetermined';
  let promptResponse = 'granted';
  let launchReminder = null;

  function listReminders() {
    return [...remindersById.values()].sort((first, second) => first.at.localeCompare(second.at));
  }

  function deliverReminder(reminder) {
    remindersById.delete(getReminderId(reminder));
    receiveListeners.forEach((listener) => listener(reminder));
  }

  /** Taps a delivered reminder. While the app is not running, this is a cold start. */
  function openReminder(reminder) {
    launchReminder = openListeners.size === 0 ? reminder : null;
    openListeners.forEach((listener) => listener(reminder));
  }

  return {
    async getPermission() {
      return permission;
    },
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = promptResponse;
      }
      return permission;
    },
    async getToken() {
      return permission === 'granted' ? 'fake-push-token' : null;
    },
    async schedule(slot, time, classId) {
      const reminder = { slot, date: time.date, at: time.at, classId };
      remindersById.set(getReminderId(reminder), reminder);
    },
    async getScheduled() {
      return listReminders();
    },
    async cancel(slot, date) {
      remindersById.delete(getReminderId({ slot, date }));
    },
    async cancelAll() {
      remindersById.clear();
    },
    addReceiveListener(listener) {
      return addListener(receiveListeners, listener);
    },
    addOpenListener(listener) {
      const removeListener = addListener(openListeners, listener);
      if (launchReminder) {
        openReminder(launchReminder);
      }
      return removeListener;
    },

    /** Changes the system setting to 'granted', 'denied' or 'undetermined'. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Sets the member's answer to the system prompt: 'granted' or 'denied'. */
    setPromptResponse(nextPromptResponse) {
      promptResponse = nextPromptResponse;
    },
    /** Delivers and returns the reminders that are due at or before the Date until. */
    deliverDueReminders(until) {
      const dueReminders = listReminders().filter(({ at }) => new Date(at) <= until);
      dueReminders.forEach(deliverReminder);
      return dueReminders;
    },
    openReminder,
    /** Delivers the next scheduled reminder now and taps it. Returns null when there is none. */
    fireReminder() {
      const [reminder = null] = listReminders();
      if (reminder) {
        deliverReminder(reminder);
        openReminder(reminder);
      }
      return reminder;
    },
  };
}
