import { createHmac, timingSafeEqual } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

const MAX_LIFETIME_MS = 12 * millisecondsInHour;
const TOKEN_PATTERN = /^(?<expiresAtMs>\d{1,15})\.(?<signature>[\w-]{43})$/;

function signExpiry(expiresAtMs, signingSecret) {
  return createHmac('sha256', signingSecret)
    .update(`media-token:${expiresAtMs}`)
    .digest('base64url');
}

/**
 * Returns a token for paid videos that expires after 12 hours, or with the subscription if that is
 * sooner. It holds no account id, so a proxy's log cannot link a video to an account.
 */
export function createMediaToken({ subscriptionExpiresAt, signingSecret, now }) {
  const expiresAtMs = Math.min(now.getTime() + MAX_LIFETIME_MS, subscriptionExpiresAt.getTime());
  return {
    mediaToken: `${expiresAtMs}.${signExpiry(expiresAtMs, signingSecret)}`,
    mediaTokenExpiresAt: new Date(expiresAtMs),
  };
}

/** Returns true when token, which may be any query value, is unaltered and unexpired. */
export function isMediaTokenValid(token, { signingSecret, now }) {
  const match = typeof token === 'string' && TOKEN_PATTERN.exec(token);
  if (!match) {
    return false;
  }
  const { expiresAtMs, signature } = match.groups;
  const expectedSignature = signExpiry(expiresAtMs, signingSecret);
  return (
    timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature)) &&
    now.getTime() < Number(expiresAtMs)
  );
}
