import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { preloadPlayer, releasePreloadedPlayer } from '../../adapters/video/playerPool';
import { attemptRequest } from '../../services/errors';
import { selectIsOnline } from '../../store/device/selectors';
import { resolveVideoSource } from '../../store/playback/thunks';

/** Buffers the video of a playable videoClass, which may be undefined, ahead of its Player. */
export function usePreloadedClass(videoClass) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const videoPath = videoClass?.videoPath;
  const isFree = videoClass?.isFree;

  useFocusEffect(
    useCallback(() => {
      if (!videoPath || !isOnline) return undefined;
      let isCancelled = false;

      async function preloadVideo() {
        const source = await dispatch(resolveVideoSource({ videoPath, isFree }));
        if (!isCancelled) preloadPlayer(source);
      }

      attemptRequest(preloadVideo());
      return () => {
        isCancelled = true;
      };
    }, [dispatch, isFree, isOnline, videoPath]),
  );

  // The player outlives the loss of focus, since that is when the Player screen acquires it.
  useEffect(() => releasePreloadedPlayer, [isOnline, videoPath]);
}
