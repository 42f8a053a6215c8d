import { getReminderId } from '@leeway/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_TEXTS } from './reminderTexts';

const CHANNEL_ID = 'reminders';
const TOKEN_TIMEOUT_MS = 10_000;

// Silent, because a class may be playing.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Creates the Android channel if it is missing. Returns false when the member has blocked it. */
async function ensureChannel() {
  if (Platform.OS !== 'android') {
    return true;
  }
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channel.importance !== Notifications.AndroidImportance.NONE;
}

async function resolvePermission(getResponse) {
  // Android 13 shows the system prompt only after a channel exists.
  const isChannelEnabled = await ensureChannel();
  const { status, granted, canAskAgain } = await getResponse();
  if (status === 'granted') {
    return isChannelEnabled ? 'granted' : 'denied';
  }
  // A new Android 13 install reports status 'denied' although the prompt is still available.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android rejects without Firebase, and iOS can stay pending without a network. */
function getToken() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function scheduleReminder(slot, { date, at }, classId) {
  await Notifications.scheduleNotificationAsync({
    identifier: getReminderId({ slot, date }),
    content: { ...REMINDER_TEXTS[slot], sound: true, data: { slot, date, at, classId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: CHANNEL_ID,
    },
  });
}

async function getScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.content.data);
}

async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function addReceiveListener(listener) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(notification.request.content.data),
  );
  return () => subscription.remove();
}

function addOpenListener(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/**
 * Returns the Push interface on local notifications. A reminder is { slot, date, at, classId }, and
 * a permission is 'granted', 'denied' or 'undetermined' (the system prompt can still appear).
 */
export function createPush() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    /** Resolves to the device's push token, or to null when there is none. */
    getToken,
    /** time is { date, at }. Replaces any pending reminder for the same slot and date. */
    schedule: scheduleReminder,
    getScheduled,
    cancel: (slot, date) =>
      Notifications.cancelScheduledNotificationAsync(getReminderId({ slot, date })),
    /** Also removes delivered reminders from the notification centre. */
    cancelAll,
    addReceiveListener,
    /** Calls listener for each tap, including the one that launched the app. */
    addOpenListener,
  };
}
