import { APP_ID, isKnownProductId, PRODUCT_IDS } from '@leeway/domain';
import { Linking } from 'react-native';

import { createResponseError, RESPONSE_CODES, unwrapResponse } from './playResponse';

const PURCHASES_UPDATED_EVENT = 'onPurchasesUpdated';
const PURCHASE_STATE_PURCHASED = 1;
const MICROS_PER_UNIT = 1_000_000;
const SUBSCRIPTIONS_URL = `https://play.google.com/store/account/subscriptions?package=${APP_ID}`;
const SUSPENDED_MESSAGE =
  'Your Leeway Plus subscription is paused or on hold. Resume it under Subscriptions in the Play Store.';

function isPaid({ purchaseState, isSuspended }) {
  return purchaseState === PURCHASE_STATE_PURCHASED && !isSuspended;
}

/** A suspended subscription grants nothing, but Play bills it again when it resumes. */
function assertNotSuspended(playPurchases) {
  if (playPurchases.some(({ isSuspended }) => isSuspended)) {
    throw new Error(SUSPENDED_MESSAGE);
  }
}

function convertPurchase({ purchaseToken, products, isAcknowledged }) {
  return {
    store: 'google',
    receipt: purchaseToken,
    productId: products[0],
    transactionId: purchaseToken,
    isFinished: isAcknowledged,
  };
}

function findPaidPurchase(playPurchases) {
  const playPurchase = playPurchases.find(isPaid);
  return playPurchase ? convertPurchase(playPurchase) : null;
}

/** Returns the product's base plans, which are the offers without an offerId. */
function listBasePlans({ productId, subscriptionOfferDetails }) {
  return subscriptionOfferDetails
    .filter(({ offerId }) => !offerId)
    .map(({ offerToken, pricingPhases }) => ({ productId, offerToken, ...pricingPhases[0] }));
}

/** Implements Billing over modules/leeway-billing/android. */
export function createPlayBilling(billingClient) {
  let connection = null;
  let isBillingFlowOpen = false;

  /** BillingClient reconnects by itself after the first success, so only a failure is retried. */
  async function ensureConnection() {
    connection ??= billingClient.startConnection().then(unwrapResponse);
    try {
      await connection;
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function queryBasePlans(productIds) {
    await ensureConnection();
    const { products } = unwrapResponse(await billingClient.queryProductDetails(productIds));
    return products.flatMap(listBasePlans);
  }

  async function queryPurchases() {
    await ensureConnection();
    const { purchases } = unwrapResponse(await billingClient.queryPurchases());
    return purchases.filter(({ products }) => isKnownProductId(products[0]));
  }

  /** launchBillingFlow only opens Play's sheet. The outcome arrives as an event. */
  async function runBillingFlow({ productId, offerToken }) {
    let subscription;
    const purchasesUpdate = new Promise((resolve) => {
      subscription = billingClient.addListener(PURCHASES_UPDATED_EVENT, resolve);
    });
    isBillingFlowOpen = true;
    try {
      const response = await billingClient.launchBillingFlow(productId, offerToken);
      return response.responseCode === RESPONSE_CODES.ok ? await purchasesUpdate : response;
    } finally {
      isBillingFlowOpen = false;
      subscription.remove();
    }
  }

  async function purchaseProduct(productId) {
    // Play treats the two plans as unrelated products, and would bill both.
    const existingPurchases = await queryPurchases();
    assertNotSuspended(existingPurchases);
    if (existingPurchases.some(isPaid)) {
      throw createResponseError({ responseCode: RESPONSE_CODES.itemAlreadyOwned });
    }
    if (existingPurchases.length > 0) {
      return { status: 'pending' };
    }

    const [basePlan] = await queryBasePlans([productId]);
    if (!basePlan) {
      throw createResponseError({ responseCode: RESPONSE_CODES.itemUnavailable });
    }
    const response = await runBillingFlow(basePlan);
    if (response.responseCode === RESPONSE_CODES.userCanceled) {
      return { status: 'cancelled' };
    }
    const purchase = findPaidPurchase(unwrapResponse(response).purchases);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  }

  return {
    purchase: purchaseProduct,

    async getEntitlement() {
      return findPaidPurchase(await queryPurchases());
    },

    async restore() {
      const playPurchases = await queryPurchases();
      assertNotSuspended(playPurchases);
      return findPaidPurchase(playPurchases);
    },

    async getOffers() {
      const basePlans = await queryBasePlans(Object.values(PRODUCT_IDS));
      return basePlans.map(({ productId, formattedPrice, priceAmountMicros }) => ({
        productId,
        displayPrice: formattedPrice,
        price: priceAmountMicros / MICROS_PER_UNIT,
      }));
    },

    /** Nothing remains to do, because our server acknowledges a purchase when it verifies it. */
    async finishPurchase() {},

    addPurchaseListener(listener) {
      const subscription = billingClient.addListener(PURCHASES_UPDATED_EVENT, () => {
        if (!isBillingFlowOpen) {
          listener();
        }
      });
      return () => subscription.remove();
    },

    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
