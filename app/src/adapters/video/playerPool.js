import { createVideoPlayer } from 'expo-video';

// Hardware decoders are scarce, so the app holds two players at most: the one that is preloaded
// here, and the one that the focused Player screen has acquired.
let preloadedEntry = null;

function createPlayer(url) {
  const player = createVideoPlayer({ uri: url });
  // The default differs between iOS and Android.
  player.audioMixingMode = 'auto';
  return player;
}

export function releasePreloadedPlayer() {
  preloadedEntry?.player.release();
  preloadedEntry = null;
}

/**
 * Buffers a video in place of the preloaded one. Entries are compared by videoPath, because the
 * url of a paid video changes with each media token.
 */
export function preloadPlayer({ videoPath, url }) {
  if (preloadedEntry?.videoPath === videoPath) return;
  releasePreloadedPlayer();
  preloadedEntry = { videoPath, player: createPlayer(url) };
}

/** Returns the preloaded player of videoPath, or a new one. The caller must release() it. */
export function acquirePlayer({ videoPath, url }) {
  if (preloadedEntry?.player.status === 'error') releasePreloadedPlayer();
  if (preloadedEntry?.videoPath !== videoPath) return createPlayer(url);
  const { player } = preloadedEntry;
  preloadedEntry = null;
  return player;
}
