import { millisecondsInMinute } from 'date-fns/constants';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { sendStoreRequest } from '../storeRequest.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_MS = 5 * millisecondsInMinute;
const RENEWAL_MARGIN_SEC = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns getAccessToken(now), which caches the service account's OAuth token until it expires. */
export function createAccessTokenProvider({ clientEmail, privateKey, tokenUrl }) {
  let cachedToken = null;

  async function fetchAccessToken(now) {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
      .sign(privateKey);
    const response = await sendStoreRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      responseSchema: tokenResponseSchema,
    });
    return {
      value: response.access_token,
      renewAt: new Date(now.getTime() + (response.expires_in - RENEWAL_MARGIN_SEC) * 1000),
    };
  }

  return async function getAccessToken(now) {
    if (!cachedToken || now >= cachedToken.renewAt) {
      cachedToken = await fetchAccessToken(now);
    }
    return cachedToken.value;
  };
}
