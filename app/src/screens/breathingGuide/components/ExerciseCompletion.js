import { URGENT_CARE_ADVICE } from '@leeway/domain';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CompletionEmblem } from '../../../components/CompletionEmblem';
import { CrisisLine } from '../../../components/CrisisLine';
import { GradientView } from '../../../components/GradientView';
import { MetricTiles } from '../../../components/MetricTiles';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createStylesHook } from '../../../theme/createStylesHook';

const TITLE = 'You made some room';

export function ExerciseCompletion({ icon, metrics, onRepeat, onClose }) {
  const styles = useStyles();
  useAnnouncement(`Finished. ${TITLE}`);

  return (
    <GradientView gradient="completionGradient" isVertical style={styles.fill}>
      <StatusBar style="auto" />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
          <CompletionEmblem icon={icon} />
          <View>
            <AppText variant="headline" align="center" accessibilityRole="header">
              {TITLE}
            </AppText>
            <AppText align="center">It’s fine to need another round.</AppText>
          </View>
          <Card style={styles.metrics}>
            <MetricTiles metrics={metrics} />
          </Card>
          <AppText variant="caption" color="textBody" align="center">
            {URGENT_CARE_ADVICE}
          </AppText>
        </ScrollView>
        <View style={styles.footer}>
          <View style={styles.actions}>
            <Button label="Go again" variant="secondary" onPress={onRepeat} style={styles.fill} />
            <Button label="Done" onPress={onClose} style={styles.fill} />
          </View>
          <CrisisLine />
        </View>
      </SafeAreaView>
    </GradientView>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  fill: { flex: 1 },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  metrics: { padding: spacing.md, borderRadius: radius.panel },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
