import { useSelector } from 'react-redux';

import { formatClockTime } from '../../../components/dateFormatting';
import { formatRatings, getRatingOption } from '../../../components/ratingScales';
import { selectTimezone } from '../../../store/device/selectors';
import { DetailRow } from './DetailRow';

/** dateLabel is optional text that precedes the time. */
export function CheckInRow({ checkIn, dateLabel }) {
  const timezone = useSelector(selectTimezone);
  const mood = getRatingOption('mood', checkIn.mood);
  const details = [
    dateLabel,
    formatClockTime(checkIn.at, timezone),
    checkIn.source === 'postClass' && 'after a class',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <DetailRow
      icon={mood.icon}
      tone={mood.tone}
      title={formatRatings(checkIn)}
      detail={details}
      accessibilityLabel={`Check-in: mood ${checkIn.mood} of 5, stress ${checkIn.stress} of 5. ${details}`}
    />
  );
}
