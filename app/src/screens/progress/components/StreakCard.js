import Flame from 'lucide-react-native/icons/flame';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { selectStreak } from '../selectors';
import { DetailRow } from './DetailRow';

function describeStreak({ dayCount, includesToday }) {
  if (dayCount === 0) {
    return { title: 'No streak yet', detail: 'A class today starts one.' };
  }
  return {
    title: `${dayCount}-day streak`,
    detail: includesToday ? 'You made time for yourself today.' : 'A class today keeps it going.',
  };
}

export function StreakCard() {
  const streak = useSelector(selectStreak);

  return (
    <Card>
      <DetailRow icon={Flame} tone="accent" {...describeStreak(streak)} />
    </Card>
  );
}
