import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { formatRecentDate } from '../../../components/dateFormatting';
import { selectCheckIns } from '../../../store/checkIns/selectors';
import { selectToday } from '../../../store/device/selectors';
import { CheckInRow } from './CheckInRow';
import { DetailRow } from './DetailRow';
import { Section } from './Section';

const RECENT_CHECK_IN_COUNT = 5;

export function RecentCheckIns() {
  const today = useSelector(selectToday);
  const recentCheckIns = useSelector(selectCheckIns).slice(-RECENT_CHECK_IN_COUNT).reverse();

  return (
    <Section title="Recent check-ins">
      <Card>
        {recentCheckIns.length === 0 && (
          <DetailRow
            icon={FaceSlightlySmiling}
            title="No check-ins yet"
            detail="Say how you feel on Home. It takes a few seconds."
          />
        )}
        {recentCheckIns.map((checkIn) => (
          <CheckInRow
            key={checkIn.id}
            checkIn={checkIn}
            dateLabel={formatRecentDate(checkIn.localDate, today)}
          />
        ))}
      </Card>
    </Section>
  );
}
