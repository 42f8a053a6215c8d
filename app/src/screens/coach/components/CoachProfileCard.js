import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CoachAvatar } from '../../../components/CoachAvatar';
import { MetricTiles } from '../../../components/MetricTiles';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

export function CoachProfileCard({ coach, photoUrl, totals, onChangeCoach }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const metrics = [
    { label: 'Classes together', value: totals.classCount, icon: CircleCheck },
    { label: 'Minutes together', value: totals.minuteCount, icon: Clock, tone: 'accent' },
  ];

  return (
    <Card>
      <View style={!isTextLarge && styles.identity}>
        <CoachAvatar photoUrl={photoUrl} size={88} />
        <View style={!isTextLarge && styles.names}>
          <AppText variant="headline" accessibilityRole="header">
            {coach.name}
          </AppText>
          <AppText variant="label" color="primary">
            {coach.specialty}
          </AppText>
        </View>
      </View>
      <AppText>{coach.bio}</AppText>
      <MetricTiles metrics={metrics} />
      <Button label="Change coach" variant="secondary" onPress={onChangeCoach} />
      <AppText variant="caption" color="textSecondary" align="center">
        Leeway’s coaches are illustrated guides, not real people or health professionals.
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
}));
