import { SUBSCORE_NAMES } from '@leeway/domain';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { selectToday } from '../../store/device/selectors';
import { selectLatestScore } from '../../store/health/selectors';
import { ScoreHeadline } from './components/ScoreHeadline';
import { ScorePlaceholder } from './components/ScorePlaceholder';
import { StaleScoreNotice } from './components/StaleScoreNotice';
import { SubscoreCard } from './components/SubscoreCard';
import { explainSubscores, explainTotal } from './subscoreExplanations';
import { useScorePlaceholder } from './useScorePlaceholder';

export function ScoreDetailsScreen({ navigation }) {
  const placeholder = useScorePlaceholder();

  return (
    <Screen title="Score details" onBack={navigation.goBack}>
      {placeholder ? (
        <ScorePlaceholder placeholder={placeholder} />
      ) : (
        <ScoreExplanation onManageAccess={() => navigation.navigate('HealthPermission')} />
      )}
    </Screen>
  );
}

function ScoreExplanation({ onManageAccess }) {
  const summary = useSelector(selectLatestScore);
  const today = useSelector(selectToday);
  const explanations = explainSubscores(summary);

  return (
    <>
      <StaleScoreNotice />
      <Card>
        <ScoreHeadline summary={summary} today={today} />
        <AppText align="center">{explainTotal(summary.scoreDay)}</AppText>
      </Card>
      {SUBSCORE_NAMES.map((name) => (
        <SubscoreCard
          key={name}
          name={name}
          value={summary.scoreDay[name]}
          explanation={explanations[name]}
        />
      ))}
      <AppText variant="label" color="textSecondary" align="center">
        Your score is worked out on this phone. It’s a guide to your wellbeing, not a medical
        measurement.
      </AppText>
      <TextLink label="Manage health access" onPress={onManageAccess} />
    </>
  );
}
