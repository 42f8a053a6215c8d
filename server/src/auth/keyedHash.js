import { createHmac } from 'node:crypto';

/**
 * Returns an HMAC of parts. Addresses and 6-digit codes are guessable, so an unkeyed hash would not
 * hide them from someone who holds a copy of the database.
 */
export function computeKeyedHash(signingSecret, ...parts) {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('base64url');
}

export function hashEmail(signingSecret, email) {
  return computeKeyedHash(signingSecret, 'email', email);
}
