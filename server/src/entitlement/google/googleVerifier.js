import { APP_ID, isKnownProductId } from '@leeway/domain';
import { z } from 'zod';

import { InvalidReceiptError } from '../storeErrors.js';
import { sendStoreRequest } from '../storeRequest.js';
import { createAccessTokenProvider } from './accessToken.js';

// CANCELED means that renewal is off. The paid period still runs until expiryTime.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
// The token becomes a path segment and a primary key, so "..", "/" and great length are refused.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/**
 * Returns the StoreVerifier for Google Play.
 * Both a receipt and a subscriptionId are the purchase token.
 */
export function createGoogleVerifier({ clientEmail, privateKey, tokenUrl, apiUrl }) {
  const getAccessToken = createAccessTokenProvider({ clientEmail, privateKey, tokenUrl });
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`;

  async function fetchSubscription(purchaseToken, now) {
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`;
    const purchase = await sendStoreRequest(url, {
      headers: { Authorization: `Bearer ${await getAccessToken(now)}` },
      responseSchema: purchaseSchema,
      isReceiptRefusal: (status) => [400, 404, 410].includes(status),
    });
    const lineItem = purchase.lineItems.find(({ productId }) => isKnownProductId(productId));
    if (!lineItem) {
      const productIds = purchase.lineItems.map(({ productId }) => productId);
      throw new InvalidReceiptError(`purchase has an unknown productId: ${productIds.join(', ')}`);
    }

    const expiresAt = lineItem.expiryTime ?? null;
    const isActive =
      ENTITLED_STATES.includes(purchase.subscriptionState) && expiresAt !== null && expiresAt > now;
    return {
      subscriptionId: purchaseToken,
      productId: lineItem.productId,
      isActive,
      expiresAt,
      replacedSubscriptionId: purchase.linkedPurchaseToken,
      needsAcknowledgement:
        isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  async function verifyReceipt(receipt, now) {
    if (!PURCHASE_TOKEN_PATTERN.test(receipt)) {
      throw new InvalidReceiptError(`receipt must match ${PURCHASE_TOKEN_PATTERN}`);
    }
    return fetchSubscription(receipt, now);
  }

  async function acknowledgeSubscription({ subscriptionId, productId }, now) {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${subscriptionId}:acknowledge`;
    await sendStoreRequest(url, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await getAccessToken(now)}`,
        'Content-Type': 'application/json',
      },
      body: '{}',
    });
  }

  return { verifyReceipt, fetchSubscription, acknowledgeSubscription };
}
