import { StatusBar } from 'expo-status-bar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CompletionEmblem } from '../../components/CompletionEmblem';
import { GradientView } from '../../components/GradientView';
import { MetricTiles } from '../../components/MetricTiles';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectCoachById, selectSeriesById } from '../../store/catalog/selectors';
import { createStylesHook } from '../../theme/createStylesHook';
import { selectSeriesClasses } from './selectors';

export function SeriesCompletionScreen({ navigation, route }) {
  const styles = useStyles();
  const series = useSelector((state) => selectSeriesById(state, route.params.seriesId));
  const coach = useSelector((state) => selectCoachById(state, series.coachId));
  const classes = useSelector((state) => selectSeriesClasses(state, series));
  const totalSec = classes.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const metrics = [
    { value: series.days, label: 'Days completed', icon: CalendarCheck, tone: 'primary' },
    { value: Math.round(totalSec / 60), label: 'Minutes of classes', icon: Timer, tone: 'accent' },
  ];
  useAnnouncement(`Series complete: ${series.title}`);

  return (
    <GradientView gradient="completionGradient" isVertical style={styles.fill}>
      <StatusBar style="auto" />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <CompletionEmblem icon={Trophy} />
            <View style={styles.message}>
              <AppText variant="headline" align="center" accessibilityRole="header">
                Series complete
              </AppText>
              <AppText align="center">
                You finished “{series.title}” with {coach.name}. Come back to any day whenever you
                need it.
              </AppText>
            </View>
            <Card style={styles.metrics}>
              <MetricTiles metrics={metrics} />
            </Card>
          </View>
          <Button
            label="Choose another series"
            onPress={() => navigation.popTo('Tabs', { screen: 'Series' })}
          />
          <Button label="Done" variant="text" onPress={() => navigation.goBack()} />
        </ScrollView>
      </SafeAreaView>
    </GradientView>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.sm },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.lg },
  message: { gap: spacing.xs },
  metrics: { padding: spacing.md, borderRadius: radius.panel },
}));
