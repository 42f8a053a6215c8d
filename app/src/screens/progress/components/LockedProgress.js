import { SUBSCORE_NAMES } from '@leeway/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { LockedState } from '../../../components/LockedState';
import { DetailRow } from './DetailRow';
import { SubscoreBar } from './SubscoreBar';

const TEXTS_BY_ACCESS_STATUS = {
  none: {
    title: 'See what helps you',
    message:
      'Leeway Plus shows your Mental Fitness score, your trends and streak, and which techniques lift your mood.',
    actionLabel: 'Unlock Progress',
  },
  unverified: {
    title: 'Your history is safe',
    message:
      'To see it again, go online for a moment so that Leeway can confirm your subscription.',
    actionLabel: 'Confirm subscription',
  },
};

export function LockedProgress({ accessStatus, onUnlock }) {
  return (
    <LockedState {...TEXTS_BY_ACCESS_STATUS[accessStatus]} onAction={onUnlock}>
      <Card>
        {SUBSCORE_NAMES.map((name) => (
          <SubscoreBar key={name} name={name} value={null} />
        ))}
      </Card>
      <Card style={styles.featureList}>
        <DetailRow icon={ChartLine} title="Trends" detail="Score, sleep, stress and mood" />
        <DetailRow icon={Flame} tone="accent" title="Streak" detail="Your days in a row" />
        <DetailRow
          icon={CalendarDays}
          tone="violet"
          title="Practice calendar"
          detail="Every class and check-in"
        />
      </Card>
    </LockedState>
  );
}

const styles = StyleSheet.create({
  featureList: { flexGrow: 1, justifyContent: 'flex-end' },
});
