import { TECHNIQUE_LABELS } from '@leeway/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatCount } from '../../../components/formatting';
import { TECHNIQUE_APPEARANCE } from '../../../theme/taxonomyAppearance';
import { formatSignedNumber } from '../scoreTexts';
import { selectMoodChanges } from '../selectors';
import { DetailRow } from './DetailRow';
import { Section } from './Section';

export function MoodChanges() {
  const moodChanges = useSelector(selectMoodChanges);

  return (
    <Section title="What helps you">
      <Card>
        {moodChanges.length === 0 ? (
          <DetailRow
            icon={Sparkles}
            title="Find out what works"
            detail="Check in before a class and answer again after it. After three classes of one technique, you’ll see how much it helps."
          />
        ) : (
          <AppText>Your average change in mood after a class, on the 1 to 5 scale.</AppText>
        )}
        {moodChanges.map((moodChange) => (
          <MoodChangeRow key={moodChange.technique} {...moodChange} />
        ))}
      </Card>
    </Section>
  );
}

function MoodChangeRow({ technique, averageChange, answerCount }) {
  const title = TECHNIQUE_LABELS[technique];
  const classCountText = formatCount(answerCount, 'class', 'classes');
  const changeText = formatSignedNumber(averageChange, 1);

  return (
    <DetailRow
      {...TECHNIQUE_APPEARANCE[technique]}
      title={title}
      detail={`From ${classCountText}`}
      accessibilityLabel={`${title}: mood ${changeText} on average, from ${classCountText}`}
      trailing={
        <AppText variant="title" color={averageChange > 0 ? 'success' : 'textSecondary'}>
          {changeText}
        </AppText>
      }
    />
  );
}
