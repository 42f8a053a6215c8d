import { getLocalMinuteOfDay } from '@leeway/domain';
import { minutesInHour } from 'date-fns/constants';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { selectNow, selectTimezone } from '../../../store/device/selectors';

const GREETINGS = [
  { endHour: 5, text: 'Still awake?' },
  { endHour: 12, text: 'Good morning' },
  { endHour: 18, text: 'Good afternoon' },
  { endHour: 24, text: 'Good evening' },
];

export function Greeting() {
  const now = useSelector(selectNow);
  const timezone = useSelector(selectTimezone);
  const hour = getLocalMinuteOfDay(now, timezone) / minutesInHour;

  return (
    <AppText variant="headline" accessibilityRole="header">
      {GREETINGS.find(({ endHour }) => hour < endHour).text}
    </AppText>
  );
}
