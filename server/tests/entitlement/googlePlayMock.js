import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express, { Router } from 'express';
import { jwtVerify } from 'jose';

import { createGoogleVerifier } from '../../src/entitlement/google/googleVerifier.js';
import { startStoreApiMock, SUBSCRIPTION_PERIOD_MS } from './storeApiMock.js';

const CLIENT_EMAIL = 'billing@example.com';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.leeway.mobile/purchases';
const ACCESS_TOKEN_LIFETIME_SEC = 3600;

/** Starts a mock of the Play Developer API, and returns it with a verifier that calls it. */
export async function startGooglePlayMock(clock) {
  const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const expiryMsByAccessToken = new Map();
  const purchasesByToken = new Map();
  const router = Router();

  router.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, serviceAccountKeys.publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${api.url}/token`,
      currentDate: clock.now(),
    });
    assert.equal(request.body.grant_type, 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    assert.equal(payload.scope, 'https://www.googleapis.com/auth/androidpublisher');

    const accessToken = randomUUID();
    expiryMsByAccessToken.set(
      accessToken,
      clock.now().getTime() + ACCESS_TOKEN_LIFETIME_SEC * 1000,
    );
    response.json({ access_token: accessToken, expires_in: ACCESS_TOKEN_LIFETIME_SEC });
  });

  router.param('purchaseToken', (request, response, next, purchaseToken) => {
    const accessToken = request.get('Authorization').replace('Bearer ', '');
    const isAuthorized = expiryMsByAccessToken.get(accessToken) > clock.now().getTime();
    response.locals.purchase = purchasesByToken.get(purchaseToken);
    if (isAuthorized && response.locals.purchase) {
      next();
    } else {
      response.sendStatus(isAuthorized ? 400 : 401);
    }
  });

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:purchaseToken`, (request, response) => {
    response.json(response.locals.purchase);
  });

  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:purchaseToken\\:acknowledge`,
    (request, response) => {
      response.locals.purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    },
  );
  const api = await startStoreApiMock(router);

  return {
    api,
    verifier: createGoogleVerifier({
      clientEmail: CLIENT_EMAIL,
      privateKey: serviceAccountKeys.privateKey,
      tokenUrl: `${api.url}/token`,
      apiUrl: api.url,
    }),

    /** Returns the store's record as `purchase`. Changing it changes later responses. */
    createSubscription({
      state = 'ACTIVE',
      productId = 'leeway.plus.monthly',
      expiryTime = new Date(clock.now().getTime() + SUBSCRIPTION_PERIOD_MS),
      linkedPurchaseToken,
    } = {}) {
      const receipt = `token.${randomUUID()}`;
      const purchase = {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        linkedPurchaseToken,
        lineItems: [{ productId, expiryTime }],
      };
      purchasesByToken.set(receipt, purchase);
      return { store: 'google', receipt, purchase };
    },
  };
}
