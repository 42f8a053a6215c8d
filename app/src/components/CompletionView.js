import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { Card } from './Card';
import { CompletionEmblem } from './CompletionEmblem';
import { GradientView } from './GradientView';
import { MetricTiles } from './MetricTiles';

/** Fills the screen after an exercise or a series. children are the actions at its bottom. */
export function CompletionView({ icon, title, message, metrics, children }) {
  const styles = useStyles();

  return (
    <GradientView gradient="completionGradient" isVertical style={styles.fill}>
      <StatusBar style="auto" />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <CompletionEmblem icon={icon} />
            <View style={styles.text}>
              <AppText variant="headline" align="center" accessibilityRole="header">
                {title}
              </AppText>
              <AppText align="center">{message}</AppText>
            </View>
            <Card style={styles.metrics}>
              <MetricTiles metrics={metrics} />
            </Card>
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </GradientView>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.sm },
  text: { gap: spacing.xs },
  metrics: { padding: spacing.md, borderRadius: radius.panel },
}));
