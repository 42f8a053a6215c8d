import { millisecondsInHour } from 'date-fns/constants';

const OFFLINE_TRUST_MS = 72 * millisecondsInHour;

/**
 * Returns the member's access to paid classes, series, Progress and the score:
 * 'active', 'none', or 'unverified' when an active Entitlement is too old to trust.
 * expiresAt is ignored, because an offline device cannot see a renewal.
 */
export function getAccessStatus(entitlement, now) {
  if (!entitlement?.active) {
    return 'none';
  }
  const ageMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return ageMs >= 0 && ageMs <= OFFLINE_TRUST_MS ? 'active' : 'unverified';
}

export function isClassPlayable(videoClass, hasEntitlement) {
  return videoClass.isFree || hasEntitlement;
}
