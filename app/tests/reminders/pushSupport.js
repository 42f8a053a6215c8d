import { createFakePush } from '@leeway/dev/fakePush';
import { waitFor } from '@testing-library/react-native';

export function createGrantedPush() {
  const push = createFakePush();
  push.setPermission('granted');
  return push;
}

export function waitForScheduledCount(push, expectedCount) {
  return waitFor(async () => expect(await push.getScheduled()).toHaveLength(expectedCount));
}

/** Waits until the next pending reminder of slot has expectedFields. */
export function waitForNextReminder(push, slot, expectedFields) {
  return waitFor(async () => {
    const reminders = await push.getScheduled();
    expect(reminders.find((reminder) => reminder.slot === slot)).toMatchObject(expectedFields);
  });
}
