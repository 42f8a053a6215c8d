import { Router } from 'express';

import { ApiError } from '../http/errors.js';
import { createMediaToken } from './mediaToken.js';
import { createVerificationSchema } from './schemas.js';
import { InvalidReceiptError, StoreUnavailableError } from './storeErrors.js';
import { findActiveSubscription, verifyPurchase } from './subscriptions.js';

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
    await verifyPurchase(dependencies, { ...verificationSchema.parse(request.body), ...context });
    response.json(await getEntitlement(context));
  });

  router.use(convertStoreError);
  return router;
}
