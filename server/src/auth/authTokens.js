import { hash, randomBytes } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  deleteAuthToken,
  findAuthToken,
  insertAuthToken,
  updateAuthTokenLastUse,
} from './queries.js';

const TOKEN_BYTE_COUNT = 32;

export const AUTH_TOKEN_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

// Recording every use would turn each read request into a write.
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

function hashAuthToken(authToken) {
  return hash('sha256', authToken, 'buffer');
}

export async function issueAuthToken(database, accountId, now) {
  const authToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertAuthToken(database, { tokenHash: hashAuthToken(authToken), accountId, now });
  return authToken;
}

/** Returns the id of authToken's account and renews the token, or null when it is not valid. */
export async function resolveAuthToken(database, authToken, now) {
  const tokenHash = hashAuthToken(authToken);
  const storedToken = await findAuthToken(database, tokenHash);
  if (!storedToken) {
    return null;
  }

  const idleMs = now - storedToken.lastUsedAt;
  if (idleMs > AUTH_TOKEN_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs > LAST_USE_RESOLUTION_MS) {
    await updateAuthTokenLastUse(database, tokenHash, now);
  }
  return storedToken.accountId;
}

export async function revokeAuthToken(database, authToken) {
  await deleteAuthToken(database, hashAuthToken(authToken));
}
