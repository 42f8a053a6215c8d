import { NetworkError } from '../../services/errors';
import { getMediaUrl } from '../../services/mediaUrls';
import { selectIsOnline } from '../device/selectors';
import { ensureMediaToken } from '../entitlement/thunks';

/**
 * Resolves to the { videoPath, url } of a class, or rejects when the device is offline. A retry
 * renews the media token, because a player does not report the HTTP status of its failure.
 */
export function resolveVideoSource({ videoPath, isFree }, { isRetry = false } = {}) {
  return async (dispatch, getState, { apiUrl }) => {
    if (!selectIsOnline(getState())) {
      throw new NetworkError(`Cannot load ${videoPath} while offline`);
    }
    const mediaToken = isFree ? null : await dispatch(ensureMediaToken({ shouldForce: isRetry }));
    return { videoPath, url: getMediaUrl(apiUrl, videoPath, mediaToken) };
  };
}
