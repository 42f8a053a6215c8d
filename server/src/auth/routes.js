import { Router } from 'express';

import { findOrCreateAccount } from '../account/queries.js';
import { insertEmptyProfile } from '../profile/queries.js';
import { createAuthentication, getBearerToken } from './authentication.js';
import { issueAuthToken, revokeAuthToken } from './authTokens.js';
import { codeRequestSchema, codeVerificationSchema } from './schemas.js';

const PURPOSE = 'signIn';

async function signInMember(client, email, now) {
  const accountId = await findOrCreateAccount(client, email, now);
  await insertEmptyProfile(client, accountId);
  return { token: await issueAuthToken(client, accountId, now), authSubject: accountId };
}

export function createAuthRouter({ database, clock, oneTimeCodes }) {
  const router = Router();
  const authenticateRequest = createAuthentication({ database, clock });

  router.post('/auth/code', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await oneTimeCodes.sendCode({ email, purpose: PURPOSE, ipAddress: request.ip });
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = codeVerificationSchema.parse(request.body);
    const credentials = await oneTimeCodes.redeemCode({ email, code, purpose: PURPOSE }, (client) =>
      signInMember(client, email, clock.now()),
    );
    response.json(credentials);
  });

  router.post('/auth/sign-out', authenticateRequest, async (request, response) => {
    await revokeAuthToken(database, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
