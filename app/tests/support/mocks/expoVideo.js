import { EventEmitter } from 'node:events';

import { useEffect } from 'react';
import { Platform, View } from 'react-native';

const PORTRAIT_SIZE = { width: 720, height: 1280 };
const RELEASED_MESSAGE = 'Cannot use shared object that was already released';

const controllersByPlayer = new Map();

/**
 * The native side of one player, driven by tests inside act(). A player stays in `loading` until
 * a test calls load() or fail().
 */
class PlayerController {
  emitter = new EventEmitter();
  viewProps = null;
  isPlayRequested = false;
  isReleased = false;
  properties = {
    status: 'loading',
    playing: false,
    currentTime: 0,
    duration: 0,
    timeUpdateEventInterval: 0,
    audioMixingMode: Platform.OS === 'ios' ? 'doNotMix' : 'auto',
    videoTrack: null,
    availableVideoTracks: [],
  };

  constructor(source) {
    this.source = typeof source === 'string' ? { uri: source } : source;
  }

  load({ durationSec = 30, size = PORTRAIT_SIZE } = {}) {
    const videoTrack = { id: '1', url: null, size, mimeType: 'video/avc', isSupported: true };
    const availableVideoTracks = [videoTrack];
    Object.assign(this.properties, { duration: durationSec, videoTrack, availableVideoTracks });
    this.emitter.emit('sourceLoad', {
      videoSource: this.source,
      duration: durationSec,
      availableVideoTracks,
      availableSubtitleTracks: [],
      availableAudioTracks: [],
    });
    this.emitter.emit('videoTrackChange', { videoTrack, oldVideoTrack: null });
    this.setStatus('readyToPlay');
    this.viewProps?.onFirstFrameRender?.();
  }

  /** Lets elapsedSec of wall time pass. The position moves only while the player is playing. */
  advance(elapsedSec) {
    const intervalSec = this.properties.timeUpdateEventInterval || elapsedSec;
    for (let remainingSec = elapsedSec; remainingSec > 0; remainingSec -= intervalSec) {
      const { playing, currentTime, duration } = this.properties;
      const nextTime = playing ? currentTime + Math.min(intervalSec, remainingSec) : currentTime;
      if (playing && nextTime >= duration) {
        this.end();
        return;
      }
      this.properties.currentTime = nextTime;
      // Android also emits timeUpdate while paused.
      if (playing || Platform.OS === 'android') this.emitTimeUpdate();
    }
  }

  /** Emits playToEnd, also when repeated. ExoPlayer keeps its play request; AVPlayer pauses. */
  end() {
    this.properties.currentTime = this.properties.duration;
    this.emitter.emit('playToEnd');
    if (Platform.OS === 'android') this.setStatus('idle');
    else this.setPlayRequested(false);
  }

  fail(message = 'A playback exception has occurred: Source error') {
    this.setStatus('error', { message });
  }

  /** Returns to `loading`, as after a buffer underrun. */
  stall() {
    this.setStatus('loading');
  }

  seek(positionSec) {
    this.properties.currentTime = positionSec;
    const hasLeftEnd = this.properties.status === 'idle' && positionSec < this.properties.duration;
    if (hasLeftEnd) this.setStatus('readyToPlay');
  }

  setPlayRequested(isPlayRequested) {
    this.isPlayRequested = isPlayRequested;
    this.updatePlaying();
  }

  setStatus(status, error) {
    const oldStatus = this.properties.status;
    if (status === oldStatus) return;
    this.properties.status = status;
    this.emitter.emit('statusChange', { status, oldStatus, error });
    this.updatePlaying();
  }

  updatePlaying() {
    const oldIsPlaying = this.properties.playing;
    const isPlaying = this.isPlayRequested && this.properties.status === 'readyToPlay';
    if (isPlaying === oldIsPlaying) return;
    this.properties.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying, oldIsPlaying });
  }

  emitTimeUpdate() {
    if (this.properties.timeUpdateEventInterval === 0) return;
    this.emitter.emit('timeUpdate', {
      currentTime: this.properties.currentTime,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
      bufferedPosition: this.properties.duration,
    });
  }
}

export function createVideoPlayer(source) {
  const controller = new PlayerController(source);
  const methods = {
    play: () => controller.setPlayRequested(true),
    pause: () => controller.setPlayRequested(false),
    addListener(eventName, listener) {
      controller.emitter.on(eventName, listener);
      return { remove: () => controller.emitter.off(eventName, listener) };
    },
    release() {
      controller.isReleased = true;
      controller.emitter.removeAllListeners();
    },
  };

  function assertUsable(name) {
    const isNativeMember =
      Object.hasOwn(methods, name) || Object.hasOwn(controller.properties, name);
    if (controller.isReleased && isNativeMember) throw new Error(`${RELEASED_MESSAGE}: ${name}`);
  }

  const player = new Proxy(methods, {
    get(target, name) {
      assertUsable(name);
      return methods[name] ?? controller.properties[name];
    },
    set(target, name, value) {
      assertUsable(name);
      if (name === 'currentTime') controller.seek(value);
      else controller.properties[name] = value;
      return true;
    },
  });
  controllersByPlayer.set(player, controller);
  return player;
}

function attachView(player, viewProps) {
  const controller = controllersByPlayer.get(player);
  if (controller.isReleased) throw new Error(`${RELEASED_MESSAGE}: VideoView player`);
  controller.viewProps = viewProps;
  if (controller.properties.status === 'readyToPlay') viewProps.onFirstFrameRender?.();
  return () => {
    controller.viewProps = null;
  };
}

export function VideoView({ player, onFirstFrameRender, ...viewProps }) {
  useEffect(
    () => (player ? attachView(player, { onFirstFrameRender }) : undefined),
    [player, onFirstFrameRender],
  );
  return <View testID="video-view" {...viewProps} />;
}

/** Returns the controllers of the players that have not been released, oldest first. */
export function getAlivePlayers() {
  return [...controllersByPlayer.values()].filter((controller) => !controller.isReleased);
}

/** Returns the controller of the player that a mounted VideoView displays, or throws. */
export function getVisiblePlayer() {
  const controller = getAlivePlayers().findLast((candidate) => candidate.viewProps !== null);
  if (!controller) throw new Error('No mounted VideoView has a player');
  return controller;
}
