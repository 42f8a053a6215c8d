import { findVideoAccess } from './queries.js';

const CACHE_TTL_MS = 5_000;

/**
 * Returns getVideoAccess(fileName), which resolves to 'free', 'paid' or 'unknown'.
 * One playback makes many range requests, so 'free' is cached briefly. The other results are not,
 * so a class plays as soon as it is published as free.
 */
export function createVideoAccessLookup({ database, clock }) {
  const cacheExpiryByFreeVideo = new Map();

  return async function getVideoAccess(fileName) {
    const nowMs = clock.now().getTime();
    if (cacheExpiryByFreeVideo.get(fileName) > nowMs) {
      return 'free';
    }

    const access = await findVideoAccess(database, fileName);
    if (access === 'free') {
      cacheExpiryByFreeVideo.set(fileName, nowMs + CACHE_TTL_MS);
    }
    return access;
  };
}
