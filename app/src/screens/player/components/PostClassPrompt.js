import { isDistressed } from '@leeway/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CalmNowOffer } from '../../../components/CalmNowOffer';
import { IconButton } from '../../../components/IconButton';
import { RatingScale } from '../../../components/RatingScale';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createStylesHook } from '../../../theme/createStylesHook';
import { BottomSheet } from './BottomSheet';

const QUESTION = 'How do you feel now?';

/** prompt is the value of usePostClassPrompt. */
export function PostClassPrompt({ prompt, hasCrisisLine, onReplay }) {
  const styles = useStyles();
  const { answers, setAnswers, submitAnswers, skipAnswers, openBreathingGuide } = prompt;
  const hasOffer = isDistressed(answers);

  useAnnouncement(QUESTION);
  useAnnouncement(hasOffer && 'That sounds hard. Calm now is just above this question.');

  // The sheet grows upwards, so an offer at its top moves no control under the member's thumb.
  return (
    <BottomSheet
      hasCrisisLine={hasCrisisLine}
      actions={
        <ButtonRow>
          <Button label="Skip" variant="secondary" onPress={skipAnswers} />
          <Button label="Done" disabled={answers.mood === null} onPress={submitAnswers} />
        </ButtonRow>
      }
    >
      {hasOffer && <CalmNowOffer onPress={openBreathingGuide} />}
      <View style={styles.heading}>
        <AppText variant="title" accessibilityRole="header" style={styles.question}>
          {QUESTION}
        </AppText>
        <IconButton icon={RotateCcw} label="Play again" variant="tinted" onPress={onReplay} />
      </View>
      <RatingScale
        variant="mood"
        value={answers.mood}
        onChange={(mood) => setAnswers({ ...answers, mood })}
      />
      <RatingScale
        variant="stress"
        label="And your stress? (optional)"
        value={answers.stress}
        onChange={(stress) => setAnswers({ ...answers, stress })}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
}));
