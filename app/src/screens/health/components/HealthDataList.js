import Heart from 'lucide-react-native/icons/heart';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../progress/components/DetailRow';
import { SUBSCORE_APPEARANCE } from '../../progress/subscoreAppearance';

export function HealthDataList() {
  const { sleep, stress, activity } = SUBSCORE_APPEARANCE;

  return (
    <Card>
      <DetailRow {...sleep} title="Sleep" detail="How long and how soundly" />
      <DetailRow {...stress} title="Heart-rate variability" detail="How you recover from stress" />
      <DetailRow
        icon={Heart}
        tone="rose"
        title="Resting heart rate"
        detail="Shown beside your score"
      />
      <DetailRow {...activity} title="Steps" detail="How much you move" />
    </Card>
  );
}
