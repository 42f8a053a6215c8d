import { PRODUCT_IDS } from '@leeway/domain';

import { FAKE_STORE, formatFakeReceipt } from './fakeReceipt.js';

const FAILURE_MESSAGE = 'Your payment method was declined.';
const STORAGE_KEY = 'fakeBilling:lastPurchase';
const OFFERS = [
  { productId: PRODUCT_IDS.monthly, displayPrice: '£7.99', price: 7.99 },
  { productId: PRODUCT_IDS.annual, displayPrice: '£47.99', price: 47.99 },
];

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

/**
 * Returns a Billing that stands for one store account. It keeps the last purchase in storage, which
 * has AsyncStorage's interface, because a real store's purchases outlive the app's process.
 */
export function createFakeBilling(storage = createMemoryStorage()) {
  const listeners = new Set();
  let purchaseOutcome = 'success';
  let pendingProductId = null;
  let chargeCount = 0;

  async function readLastPurchase() {
    return JSON.parse(await storage.getItem(STORAGE_KEY));
  }

  async function saveLastPurchase(purchase) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(purchase));
  }

  async function chargeProduct(productId) {
    const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    chargeCount += 1;
    const purchase = {
      store: FAKE_STORE,
      receipt: formatFakeReceipt({ productId, transactionId }),
      productId,
      transactionId,
      isFinished: false,
    };
    await saveLastPurchase(purchase);
    return purchase;
  }

  return {
    async getOffers() {
      return OFFERS;
    },

    async purchase(productId) {
      switch (purchaseOutcome) {
        case 'failure':
          throw new Error(FAILURE_MESSAGE);
        case 'cancelled':
          return { status: 'cancelled' };
        case 'pending':
          pendingProductId = productId;
          return { status: 'pending' };
        default:
          return { status: 'purchased', purchase: await chargeProduct(productId) };
      }
    },

    restore: readLastPurchase,

    getEntitlement: readLastPurchase,

    finishPurchase: (purchase) => saveLastPurchase({ ...purchase, isFinished: true }),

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

    async approvePendingPurchase() {
      await chargeProduct(pendingProductId);
      pendingProductId = null;
      listeners.forEach((listener) => listener());
    },

    getChargeCount: () => chargeCount,
  };
}
