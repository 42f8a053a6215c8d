import { getCalendars } from 'expo-localization';

/** Asks the operating system, because Date and Intl on Hermes keep the old zone after travel. */
export function getDeviceTimezone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}
