import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';
import { describeScore, describeScoreDate } from '../scoreTexts';
import { ScoreChangeBadge } from './ScoreChangeBadge';
import { ScoreRing } from './ScoreRing';

export function ScoreHeadline({ summary, today }) {
  const styles = useStyles();

  return (
    <View accessible accessibilityLabel={describeScore(summary, today)} style={styles.headline}>
      <View style={styles.titles}>
        <AppText variant="title">Mental Fitness</AppText>
        <AppText variant="label" color="textSecondary">
          {describeScoreDate(summary.scoreDay.date, today)}
        </AppText>
      </View>
      <ScoreRing total={summary.scoreDay.total} size="large" />
      <ScoreChangeBadge change={summary.change} style={styles.badge} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  headline: { alignItems: 'center', gap: spacing.md },
  titles: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badge: { alignSelf: 'center' },
}));
