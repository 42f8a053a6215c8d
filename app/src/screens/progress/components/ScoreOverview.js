import { SUBSCORE_NAMES } from '@leeway/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { TextLink } from '../../../components/TextLink';
import { selectToday } from '../../../store/device/selectors';
import { selectLatestScore } from '../../../store/health/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useScorePlaceholder } from '../useScorePlaceholder';
import { ScoreHeadline } from './ScoreHeadline';
import { ScorePlaceholder } from './ScorePlaceholder';
import { StaleScoreNotice } from './StaleScoreNotice';
import { SubscoreBar } from './SubscoreBar';

export function ScoreOverview() {
  const styles = useStyles();
  const navigation = useNavigation();
  const placeholder = useScorePlaceholder();
  const summary = useSelector(selectLatestScore);
  const today = useSelector(selectToday);

  if (placeholder) {
    return (
      <Card>
        <ScorePlaceholder placeholder={placeholder} style={styles.placeholder} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ScoreHeadline summary={summary} today={today} />
      <StaleScoreNotice />
      {SUBSCORE_NAMES.map((name) => (
        <SubscoreBar key={name} name={name} value={summary.scoreDay[name]} />
      ))}
      <TextLink label="See score details" onPress={() => navigation.navigate('ScoreDetails')} />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { paddingBottom: spacing.sm },
  placeholder: { paddingHorizontal: 0, paddingVertical: spacing.sm },
}));
