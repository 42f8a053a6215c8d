import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MetricTiles } from '../../../components/MetricTiles';
import { SubscoreBar } from './SubscoreBar';

export function SubscoreCard({ name, value, explanation: { headline, note, measurements = [] } }) {
  return (
    <Card>
      <SubscoreBar name={name} value={value} />
      <View>
        <AppText variant="title">{headline}</AppText>
        <AppText>{note}</AppText>
      </View>
      {measurements.length > 0 && <MetricTiles metrics={measurements} />}
    </Card>
  );
}
