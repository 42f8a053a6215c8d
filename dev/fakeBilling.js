import { PRODUCT_IDS } from '@leeway/domain';

import { FAKE_STORE, formatFakeReceipt } from './fakeReceipt.js';

export const FAKE_FAILURE_MESSAGE = 'Your payment method was declined.';

const OFFERS = [
  { productId: PRODUCT_IDS.monthly, displayPrice: '£7.99', price: 7.99 },
  { productId: PRODUCT_IDS.annual, displayPrice: '£47.99', price: 47.99 },
];

/**
 * Returns a Billing that sells from memory. One instance stands for one store account, so a test
 * that passes it to a second launch finds the earlier purchase.
 */
export function createFakeBilling() {
  const listeners = new Set();
  let purchaseOutcome = 'success';
  let lastPurchase = null;
  let pendingProductId = null;
  let chargeCount = 0;

  function chargeProduct(productId) {
    const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    chargeCount += 1;
    lastPurchase = {
      store: FAKE_STORE,
      receipt: formatFakeReceipt({ productId, transactionId }),
      productId,
      transactionId,
      isFinished: false,
    };
    return lastPurchase;
  }

  return {
    async getOffers() {
      return OFFERS;
    },

    async purchase(productId) {
      switch (purchaseOutcome) {
        case 'failure':
          throw new Error(FAKE_FAILURE_MESSAGE);
        case 'cancelled':
          return { status: 'cancelled' };
        case 'pending':
          pendingProductId = productId;
          return { status: 'pending' };
        default:
          return { status: 'purchased', purchase: chargeProduct(productId) };
      }
    },

    async restore() {
      return lastPurchase;
    },

    async getEntitlement() {
      return lastPurchase;
    },

    async finishPurchase(purchase) {
      lastPurchase = { ...purchase, isFinished: true };
    },

    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openSubscriptionManagement() {
      throw new Error('The development store has no subscription page.');
    },

    // The members below are controls for tests and DevControlPanel, and are not part of Billing.

    getPurchaseOutcome: () => purchaseOutcome,

    /** outcome is 'success', 'failure', 'cancelled' or 'pending'. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },

    hasPendingPurchase: () => pendingProductId !== null,

    approvePendingPurchase() {
      chargeProduct(pendingProductId);
      pendingProductId = null;
      listeners.forEach((listener) => listener());
    },

    getChargeCount: () => chargeCount,
  };
}
