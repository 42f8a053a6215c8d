import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

/**
 * Returns the Billing of this platform's store.
 * A Purchase is `{ store, receipt, productId, transactionId, isFinished }`.
 *
 * - getOffers() resolves to `[{ productId, displayPrice, price }]`.
 * - purchase(productId) resolves to `{ status: 'purchased', purchase }`, `{ status: 'pending' }` or
 *   `{ status: 'cancelled' }`.
 * - getEntitlement() resolves to the store account's current Purchase or null. It never prompts.
 * - restore() resolves to the same, and may first ask the member to sign in to the store.
 * - finishPurchase(purchase) tells the store that our server has recorded the Purchase.
 * - addPurchaseListener(listener) reports changes outside purchase(), and returns unsubscribe.
 * - openSubscriptionManagement() opens the store's page for changing or cancelling.
 *
 * purchase() and restore() reject with a message that the member can read.
 */
export function createBilling() {
  const nativeModule = requireNativeModule('LeewayBilling');
  return Platform.OS === 'ios'
    ? createAppStoreBilling(nativeModule)
    : createPlayBilling(nativeModule);
}
