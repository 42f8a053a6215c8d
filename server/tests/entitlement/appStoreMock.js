import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createAppleVerifier } from '../../src/entitlement/apple/appleVerifier.js';
import { createAppleSigner } from './appleSigner.js';
import { startStoreApiMock, SUBSCRIPTION_PERIOD_MS } from './storeApiMock.js';

const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const KEY_ID = '2X9R4HXF34';

/** Starts a mock of the App Store Server API, and returns it with a verifier that calls it. */
export async function startAppStoreMock(clock) {
  const signer = await createAppleSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionsById = new Map();
  const signPayload = (payload) =>
    signer.signPayload({ ...payload, signedDate: clock.now().getTime() });

  async function assertApiToken(request) {
    const token = request.get('Authorization').replace('Bearer ', '');
    const { payload, protectedHeader } = await jwtVerify(token, apiKeys.publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      currentDate: clock.now(),
    });
    assert.equal(payload.bid, 'app.leeway.mobile');
    assert.equal(protectedHeader.kid, KEY_ID);
  }

  const router = Router();
  router.get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    await assertApiToken(request);
    const subscription = subscriptionsById.get(request.params.id);
    if (subscription?.transaction.environment !== request.params.environment) {
      response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      return;
    }
    if (subscription.notFoundErrorCode) {
      response.status(404).json({ errorCode: subscription.notFoundErrorCode });
      return;
    }
    const lastTransaction = {
      originalTransactionId: request.params.id,
      status: subscription.status,
      signedTransactionInfo: await signPayload(subscription.transaction),
      signedRenewalInfo: await signPayload(subscription.renewalInfo),
    };
    response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
  const api = await startStoreApiMock(router);

  return {
    api,
    verifier: createAppleVerifier({
      issuerId: ISSUER_ID,
      keyId: KEY_ID,
      privateKey: apiKeys.privateKey,
      rootCertificate: signer.rootCertificate,
      apiUrls: { Production: `${api.url}/Production`, Sandbox: `${api.url}/Sandbox` },
    }),

    /** Returns the store's record. Changing it changes later responses, but not its receipt. */
    async createSubscription(transactionOverrides = {}) {
      const transaction = {
        originalTransactionId: String(2000000000000000 + subscriptionsById.size),
        bundleId: 'app.leeway.mobile',
        productId: 'leeway.plus.monthly',
        environment: 'Production',
        expiresDate: clock.now().getTime() + SUBSCRIPTION_PERIOD_MS,
        ...transactionOverrides,
      };
      const receipt = await signPayload(transaction);
      const subscription = { store: 'apple', receipt, status: 1, transaction, renewalInfo: {} };
      subscriptionsById.set(transaction.originalTransactionId, subscription);
      return subscription;
    },
  };
}
