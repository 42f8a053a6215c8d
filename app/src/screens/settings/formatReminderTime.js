import { parseMinuteOfDay } from '@leeway/domain';

import { formatMinuteOfDay } from '../../components/dateFormatting';

/** Formats time (HH:mm) for the phone's clock setting. */
export function formatReminderTime(time) {
  return formatMinuteOfDay(parseMinuteOfDay(time));
}
