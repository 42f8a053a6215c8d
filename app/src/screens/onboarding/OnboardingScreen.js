import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { CausePicker } from '../../components/CausePicker';
import { ConcernPicker } from '../../components/ConcernPicker';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useAnnouncement } from '../../components/useAnnouncement';
import { signOut } from '../../store/account/thunks';
import { updateProfile } from '../../store/profile/thunks';
import { CoachPicker } from '../coach/components/CoachPicker';

const STEPS = [
  {
    field: 'concerns',
    title: 'What can we help with?',
    hint: 'Choose at least one. You can change these later.',
    Picker: ConcernPicker,
    isValid: (concerns) => concerns.length > 0,
  },
  {
    field: 'causes',
    title: 'What’s behind it?',
    hint: 'Choose any that fit. Not sure? Just continue.',
    Picker: CausePicker,
    isValid: () => true,
  },
  {
    field: 'coachId',
    title: 'Choose your coach',
    hint: 'Each illustrated guide has their own style. You can switch at any time.',
    Picker: CoachPicker,
    isValid: (coachId) => coachId !== null,
  },
];

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState({ concerns: [], causes: [], coachId: null });
  const { field, title, hint, Picker, isValid } = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  useAnnouncement(`${stepLabel}. ${title}`);

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function submitStep() {
    if (isLastStep) {
      dispatch(updateProfile(answers));
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    // The key resets the scroll position for each step.
    <Screen
      key={field}
      title={stepLabel}
      onBack={isFirstStep ? undefined : () => setStepIndex(stepIndex - 1)}
      footer={
        <Button
          label={isLastStep ? 'Finish' : 'Continue'}
          disabled={!isValid(answers[field])}
          onPress={submitStep}
        />
      }
    >
      <ProgressBar progress={(stepIndex + 1) / STEPS.length} label="Set-up progress" />
      <ScreenIntro title={title}>{hint}</ScreenIntro>
      <Picker
        value={answers[field]}
        onChange={(value) => setAnswers({ ...answers, [field]: value })}
      />
      {isFirstStep && (
        <Button label="Use a different email" variant="text" onPress={() => dispatch(signOut())} />
      )}
    </Screen>
  );
}
