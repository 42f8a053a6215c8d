import {
  getWatchedSec,
  INITIAL_WATCH_PROGRESS,
  recordPlaybackPosition,
  recordSeek,
} from '@leeway/domain';

import { openVideo } from './openVideo';

/** iOS reports no error for a transfer that stalls, so `loading` needs its own limit. */
export const LOADING_TIMEOUT_MS = 12_000;

/**
 * Creates the observable playback of one class. Position and watched time outlive the native
 * player, which is replaced on each load. The state stays out of Redux, so that a tick runs no
 * selector of another screen.
 *
 * `getSource({ isRetry })` resolves to { videoPath, url }. With `shouldRetrySilently`, the first
 * player error causes a retry in place of the status `failed`.
 */
export function createPlayback({ getSource, shouldRetrySilently }) {
  const listeners = new Set();
  // status is 'loading', 'ready', 'ended' or 'failed'.
  let state = { player: null, status: 'loading', isPaused: false, positionSec: 0 };
  let progress = INITIAL_WATCH_PROGRESS;
  let video = null;
  let loadId = 0;
  let loadingTimer;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setStatus(status) {
    clearTimeout(loadingTimer);
    if (status === 'loading') loadingTimer = setTimeout(handleFailure, LOADING_TIMEOUT_MS);
    setState({ status });
  }

  function setProgress(nextProgress) {
    progress = nextProgress;
    setState({ positionSec: progress.positionSec });
  }

  function handleFailure() {
    unloadVideo();
    setStatus('failed');
  }

  function handleLoad() {
    if (state.positionSec > 0) video.seek(state.positionSec);
    if (!state.isPaused) video.play();
  }

  async function loadVideo({ isRetry = false } = {}) {
    if (state.status === 'ended') return;
    unloadVideo();
    setStatus('loading');
    const expectedLoadId = loadId;
    const canRetry = shouldRetrySilently && !isRetry;
    try {
      const source = await getSource({ isRetry });
      if (loadId !== expectedLoadId) return;
      video = openVideo(source);
      setState({ player: video.player });
      video.observeEvents({
        onLoad: handleLoad,
        onStatusChange: setStatus,
        onPauseChange: (isPaused) => setState({ isPaused }),
        onPosition: (positionSec) => setProgress(recordPlaybackPosition(progress, positionSec)),
        onError: canRetry ? () => loadVideo({ isRetry: true }) : handleFailure,
      });
    } catch {
      if (loadId === expectedLoadId) handleFailure();
    }
  }

  /** Releases the native player and cancels a pending load. */
  function unloadVideo() {
    loadId += 1;
    clearTimeout(loadingTimer);
    setState({ player: null });
    video?.release();
    video = null;
  }

  return {
    loadVideo,
    unloadVideo,
    getState: () => state,
    getWatchedSec: () => getWatchedSec(progress),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    play() {
      setState({ isPaused: false });
      video?.play();
    },
    pause() {
      setState({ isPaused: true });
      video?.pause();
    },
    replay() {
      setProgress(recordSeek(progress, 0));
      setState({ status: 'loading', isPaused: false });
      loadVideo();
    },
    seek(positionSec) {
      setProgress(recordSeek(progress, positionSec));
      video?.seek(positionSec);
    },
  };
}
