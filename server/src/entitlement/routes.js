import { Router } from 'express';

import { createRateLimit } from '../auth/createRateLimit.js';
import { ApiError } from '../http/errors.js';
import { createMediaToken } from './mediaToken.js';
import { createVerificationSchema } from './schemas.js';
import { InvalidReceiptError, StoreUnavailableError } from './storeErrors.js';
import { findActiveSubscription, verifyPurchase } from './subscriptions.js';

// Protects the stores' API quotas. The app's own retries, one every 30 s, stay below it.
const VERIFICATIONS_PER_ACCOUNT = {
  name: 'verificationsPerAccount',
  maxCount: 200,
  windowHours: 1,
};

function convertStoreError(error, request, response, next) {
  if (error instanceof InvalidReceiptError) {
    next(new ApiError('invalid_receipt', { cause: error }));
  } else if (error instanceof StoreUnavailableError) {
    next(new ApiError('store_unavailable', { cause: error }));
  } else {
    next(error);
  }
}

export function createEntitlementRouter({
  database,
  clock,
  logger,
  signingSecret,
  storeVerifiers,
}) {
  const dependencies = { database, logger, storeVerifiers };
  const verificationSchema = createVerificationSchema(Object.keys(storeVerifiers));
  const verificationLimit = createRateLimit({ database, signingSecret }, VERIFICATIONS_PER_ACCOUNT);
  const router = Router();

  async function getEntitlement({ accountId, now }) {
    const subscription = await findActiveSubscription(dependencies, { accountId, now });
    if (!subscription) {
      return { active: false, productId: null, expiresAt: null, checkedAt: now };
    }
    const { productId, expiresAt } = subscription;
    return {
      active: true,
      productId,
      expiresAt,
      checkedAt: now,
      ...createMediaToken({ subscriptionExpiresAt: expiresAt, signingSecret, now }),
    };
  }

  router.get('/entitlement', async (request, response) => {
    response.json(await getEntitlement({ accountId: request.accountId, now: clock.now() }));
  });

  router.post('/entitlement/verify', async (request, response) => {
    const context = { accountId: request.accountId, now: clock.now() };
    const purchase = verificationSchema.parse(request.body);
    await verificationLimit.consumePoint(request.accountId);
    await verifyPurchase(dependencies, { ...purchase, ...context });
    response.json(await getEntitlement(context));
  });

  router.use(convertStoreError);
  return router;
}
