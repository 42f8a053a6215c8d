import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../../store/device/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { usePlayback, usePlaybackState } from '../usePlayback';
import { usePostClassPrompt } from '../usePostClassPrompt';
import { useSessionRecorder } from '../useSessionRecorder';
import { ClassDetails } from './ClassDetails';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackFailure } from './PlaybackFailure';
import { PlayerHeader } from './PlayerHeader';
import { PostClassPrompt } from './PostClassPrompt';
import { VideoSurface } from './VideoSurface';

export function ClassPlayer({ videoClass }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const playback = usePlayback(videoClass);
  const prompt = usePostClassPrompt(useSessionRecorder(videoClass.id, playback));
  const status = usePlaybackState(playback, (state) => state.status);
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  // The first commit holds only the surface, so the video loads while the overlay renders.
  const isOverlayMounted = useDeferredValue(true, false);
  const hasFailed = status === 'failed' || (status === 'loading' && !isOnline);
  const hasCrisisLine = videoClass.concerns.includes('panic');

  function openDetails() {
    playback.pause();
    setAreDetailsOpen(true);
  }

  function retryPlayback() {
    playback.play();
    playback.loadVideo();
  }

  function replayClass() {
    prompt.cancelClosing();
    playback.replay();
  }

  function renderPanel() {
    if (prompt.isVisible) {
      return (
        <PostClassPrompt prompt={prompt} hasCrisisLine={hasCrisisLine} onReplay={replayClass} />
      );
    }
    if (hasFailed) {
      return (
        <PlaybackFailure
          isOnline={isOnline}
          hasCrisisLine={hasCrisisLine}
          onRetry={retryPlayback}
        />
      );
    }
    return (
      <PlaybackControls playback={playback} videoClass={videoClass} hasCrisisLine={hasCrisisLine} />
    );
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <VideoSurface playback={playback} posterPath={hasFailed ? videoClass.thumbPath : null} />
      {prompt.isVisible && <View style={styles.scrim} />}
      {isOverlayMounted && <PlayerHeader videoClass={videoClass} onOpenDetails={openDetails} />}
      {isOverlayMounted && renderPanel()}
      {areDetailsOpen && (
        <ClassDetails videoClass={videoClass} onClose={() => setAreDetailsOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.playerBackground },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.mediaScrim },
}));
