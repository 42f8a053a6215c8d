import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const NO_ANSWERS = { mood: null, stress: null };

/** Shows the prompt at the end of a class, and on going back from a completed one. */
export function usePostClassPrompt({ recorder, hasEnded, pauseAndSave }) {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const hasLeftRef = useRef(false);
  const isVisible = hasEnded || isClosing;

  function leavePlayer(finalAnswers) {
    // A double tap would otherwise write two check-ins.
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    recorder.saveAnswers(finalAnswers);
    const seriesId = recorder.getCompletedSeriesId();
    if (seriesId) navigation.replace('SeriesCompletion', { seriesId });
    else navigation.pop();
  }

  // The close button and Android's back button both dispatch GO_BACK. leavePlayer does not.
  const handleBeforeRemove = useEffectEvent((event) => {
    if (event.data.action.type !== 'GO_BACK') return;
    pauseAndSave();
    if (isVisible) {
      event.preventDefault();
      leavePlayer(answers);
    } else if (recorder.isCompleted()) {
      event.preventDefault();
      setIsClosing(true);
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );

  return {
    isVisible,
    answers,
    setAnswers,
    submitAnswers: () => leavePlayer(answers),
    skipAnswers: () => leavePlayer(NO_ANSWERS),
    cancelClosing: () => setIsClosing(false),
    openBreathingGuide() {
      leavePlayer(answers);
      navigation.navigate('BreathingGuide');
    },
  };
}
