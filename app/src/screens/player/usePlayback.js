import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createPlayback } from '../../adapters/video/createPlayback';
import { selectIsOnline } from '../../store/device/selectors';
import { resolveVideoSource } from '../../store/playback/thunks';

/** Returns the playback of videoClass. It holds a native player only while the screen has focus. */
export function usePlayback(videoClass) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [playback] = useState(() =>
    createPlayback({
      getSource: (options) => dispatch(resolveVideoSource(videoClass, options)),
      shouldRetrySilently: !videoClass.isFree,
    }),
  );

  useFocusEffect(
    useCallback(() => {
      playback.loadVideo();
      return playback.unloadVideo;
    }, [playback]),
  );

  useFocusEffect(
    useCallback(() => {
      if (isOnline && playback.getState().status === 'failed') playback.loadVideo();
    }, [isOnline, playback]),
  );

  return playback;
}

/** Renders the calling component only when the value that selector returns has changed. */
export function usePlaybackState(playback, selector) {
  return useSyncExternalStore(playback.subscribe, () => selector(playback.getState()));
}
