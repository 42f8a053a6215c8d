import { countCompletedSeriesDays } from '@leeway/domain';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { createStylesHook } from '../../../theme/createStylesHook';
import { formatDayCount } from '../seriesLabels';

export function SeriesProgressBar({ series, progress }) {
  const styles = useStyles();
  const completedFraction = countCompletedSeriesDays(series, progress) / series.days;

  return (
    <View style={styles.container}>
      <ProgressBar progress={completedFraction} label="Series progress" />
      <View style={styles.labels}>
        <AppText variant="label" color="textBody">
          {formatDayCount(series, progress)}
        </AppText>
        {completedFraction > 0 && (
          <AppText variant="label" color="primary">
            {Math.round(completedFraction * 100)}%
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
