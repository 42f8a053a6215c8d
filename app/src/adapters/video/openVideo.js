import { acquirePlayer } from './playerPool';

const POSITION_INTERVAL_SEC = 0.25;
/** A seek stops short of the end, because players differ on whether it would emit playToEnd. */
const SEEK_END_MARGIN_SEC = 0.25;

/** Acquires an expo-video player for source and normalizes its events across platforms. */
export function openVideo(source) {
  const player = acquirePlayer(source);
  let subscriptions = [];
  let isLoaded = false;
  let hasEnded = false;
  let isSeekPending = false;

  /**
   * Calls onLoad once, when the video can first be controlled. onStatusChange receives 'loading',
   * 'ready' or, once, 'ended'.
   */
  function observeEvents({ onLoad, onStatusChange, onPauseChange, onPosition, onError }) {
    function handleReady() {
      if (!isLoaded) {
        isLoaded = true;
        player.timeUpdateEventInterval = POSITION_INTERVAL_SEC;
        onLoad();
      }
      onStatusChange('ready');
    }

    function handleStatusChange({ status }) {
      if (hasEnded) return;
      if (status === 'readyToPlay') handleReady();
      else if (status === 'loading') onStatusChange('loading');
      else if (status === 'error') onError();
    }

    // The system also pauses, for a phone call or unplugged headphones. Buffering is not a pause.
    function handlePlayingChange({ isPlaying }) {
      if (isPlaying || player.status === 'readyToPlay') onPauseChange(!isPlaying);
    }

    function handleTimeUpdate({ currentTime }) {
      // The first report after a seek may have been emitted before it.
      if (isSeekPending) isSeekPending = false;
      else if (!hasEnded) onPosition(currentTime);
    }

    function handlePlayToEnd() {
      // Android can repeat this event, and can emit it for a source that has not loaded.
      if (hasEnded || !isLoaded) return;
      hasEnded = true;
      onPosition(player.duration);
      onStatusChange('ended');
    }

    subscriptions = [
      player.addListener('statusChange', handleStatusChange),
      player.addListener('playingChange', handlePlayingChange),
      player.addListener('timeUpdate', handleTimeUpdate),
      player.addListener('playToEnd', handlePlayToEnd),
    ];
    // A preloaded player emitted its statusChange before it was acquired.
    handleStatusChange({ status: player.status });
  }

  const isControllable = () => isLoaded && !hasEnded;

  return {
    player,
    observeEvents,
    play() {
      if (isControllable()) player.play();
    },
    pause() {
      if (isControllable()) player.pause();
    },
    seek(positionSec) {
      if (!isControllable()) return;
      isSeekPending = true;
      player.currentTime = Math.min(positionSec, player.duration - SEEK_END_MARGIN_SEC);
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
}
