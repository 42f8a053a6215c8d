import { Platform } from 'react-native';

import { createHealthConnectSource } from './createHealthConnectSource';
import { createHealthKitSource } from './createHealthKitSource';

/**
 * Returns the platform's read-only HealthSource:
 * - requestAccess() shows the system prompt, and getAccess() checks without one. Both resolve to
 *   'granted', 'denied', 'updateRequired' or 'unavailable'.
 * - readDays(from, to) resolves to the HealthDay records of those local dates, oldest first. It
 *   rejects if any query fails, as it does while an iPhone is locked.
 * - openSettings() opens the system screen on which the member can restore access.
 * - readableDayCount is the number of dates, ending today, that readDays may be asked for.
 * - storeName and settingsHint are text for the member.
 */
export function createHealthSource() {
  return Platform.OS === 'ios' ? createHealthKitSource() : createHealthConnectSource();
}
