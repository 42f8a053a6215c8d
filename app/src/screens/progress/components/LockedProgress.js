import { SUBSCORE_NAMES } from '@leeway/domain';

import { Card } from '../../../components/Card';
import { LockedState } from '../../../components/LockedState';
import { SubscoreBar } from './SubscoreBar';

const TEXTS_BY_ACCESS_STATUS = {
  none: {
    title: 'See what helps you',
    message:
      'Leeway Plus shows your Mental Fitness score, your trends and streak, and which techniques lift your mood.',
    actionLabel: 'Unlock Progress',
  },
  unverified: {
    title: 'Confirm your subscription',
    message: 'Go online so that Leeway can confirm your subscription. Your history is safe.',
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
    </LockedState>
  );
}
