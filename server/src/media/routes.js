import { Router } from 'express';

import { isMediaTokenValid } from '../entitlement/mediaToken.js';
import { ApiError } from '../http/errors.js';
import { getMediaKind } from './fileNames.js';
import { createVideoAccessLookup } from './videoAccess.js';

// File names carry a content hash, so a file never changes. A free video can become paid, though.
const CACHE_CONTROL = {
  imageOrCaptions: 'public, max-age=31536000, immutable',
  freeVideo: 'public, max-age=86400, immutable',
  paidVideo: 'private, max-age=43200, immutable',
};

export function createMediaRouter({ database, clock, mediaDirectory, signingSecret }) {
  const router = Router();
  const getVideoAccess = createVideoAccessLookup({ database, clock });

  /** Returns the Cache-Control value for fileName, or throws when the request may not read it. */
  async function authorizeFile(fileName, token) {
    const mediaKind = getMediaKind(fileName);
    if (!mediaKind) {
      throw new ApiError('not_found');
    }
    if (mediaKind !== 'video') {
      return CACHE_CONTROL.imageOrCaptions;
    }
    if (token && isMediaTokenValid(token, { signingSecret, now: clock.now() })) {
      return CACHE_CONTROL.paidVideo;
    }

    const access = await getVideoAccess(fileName);
    if (access !== 'free') {
      throw new ApiError(access === 'paid' ? 'subscription_required' : 'not_found');
    }
    return CACHE_CONTROL.freeVideo;
  }

  router.get('/media/:path', async (request, response) => {
    const cacheControl = await authorizeFile(request.params.path, request.query.token);
    response.sendFile(request.params.path, {
      root: mediaDirectory,
      headers: {
        'Cache-Control': cacheControl,
        'Cross-Origin-Resource-Policy': 'cross-origin',
        'X-Content-Type-Options': 'nosniff',
      },
    });
  });

  return router;
}
