import { PRODUCT_IDS } from '@leeway/domain';
import { InvalidReceiptError } from '@leeway/server/src/entitlement/storeErrors.js';
import { verifyPurchase } from '@leeway/server/src/entitlement/subscriptions.js';
import { millisecondsInDay } from 'date-fns/constants';

import { FAKE_STORE, formatFakeReceipt, parseFakeReceipt } from '../fakeReceipt.js';

const PERIOD_MS_BY_PRODUCT_ID = new Map([
  [PRODUCT_IDS.monthly, 30 * millisecondsInDay],
  [PRODUCT_IDS.annual, 365 * millisecondsInDay],
]);

/** Returns the StoreVerifier for dev/fakeBilling.js. Its subscriptions renew at every recheck. */
export function createFakeStoreVerifier() {
  async function fetchSubscription(receipt, now) {
    const { productId, transactionId } = parseFakeReceipt(receipt);
    if (!PERIOD_MS_BY_PRODUCT_ID.has(productId) || !transactionId) {
      throw new InvalidReceiptError('receipt must have the form <productId>:<transactionId>');
    }
    const expiresAt = new Date(now.getTime() + PERIOD_MS_BY_PRODUCT_ID.get(productId));
    return { subscriptionId: receipt, productId, isActive: true, expiresAt };
  }

  return { verifyReceipt: fetchSubscription, fetchSubscription };
}

/** Gives accountId an annual subscription from the fake store. Repeating the call renews it. */
export async function grantFakeSubscription(database, accountId, now = new Date()) {
  const receipt = formatFakeReceipt({ productId: PRODUCT_IDS.annual, transactionId: accountId });
  await verifyPurchase(
    { database, storeVerifiers: { [FAKE_STORE]: createFakeStoreVerifier() } },
    { accountId, store: FAKE_STORE, receipt, allowTransfer: true, now },
  );
}
