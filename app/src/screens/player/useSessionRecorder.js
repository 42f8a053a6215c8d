import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useInterruption } from '../../components/useInterruption';
import { createSessionRecorder } from '../../store/playback/createSessionRecorder';
import { usePlaybackState } from './usePlayback';

/** Stores the Session of playback at its end and on every interruption. */
export function useSessionRecorder(classId, playback) {
  const dispatch = useDispatch();
  const [recorder] = useState(() => createSessionRecorder(dispatch, classId));
  const hasEnded = usePlaybackState(playback, ({ status }) => status === 'ended');

  const pauseAndSave = useCallback(() => {
    playback.pause();
    recorder.saveWatchedSec(playback.getWatchedSec());
  }, [playback, recorder]);

  useInterruption(pauseAndSave);
  useEffect(() => {
    if (hasEnded) pauseAndSave();
  }, [hasEnded, pauseAndSave]);

  return { recorder, hasEnded, pauseAndSave };
}
