import { isKnownProductId, PRODUCT_IDS } from '@leeway/domain';

/** transactionId is the original transaction's id, which a subscription's renewals all share. */
function convertTransaction({ jwsRepresentation, productId, originalId }, { isFinished }) {
  return {
    store: 'apple',
    receipt: jwsRepresentation,
    productId,
    transactionId: originalId,
    isFinished,
  };
}

/** Implements Billing over modules/leeway-billing/ios. */
export function createAppStoreBilling(storeKit) {
  async function listUnfinishedTransactions(originalId) {
    const transactions = await storeKit.getUnfinishedTransactions();
    return transactions.filter((transaction) => transaction.originalId === originalId);
  }

  async function getEntitlement() {
    const transactions = await storeKit.getCurrentEntitlements();
    const transaction = transactions.find(({ productId }) => isKnownProductId(productId));
    if (!transaction) {
      return null;
    }
    const unfinishedTransactions = await listUnfinishedTransactions(transaction.originalId);
    return convertTransaction(transaction, { isFinished: unfinishedTransactions.length === 0 });
  }

  return {
    getEntitlement,

    async getOffers() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return products.map(({ id, displayPrice, price }) => ({
        productId: id,
        displayPrice,
        price,
      }));
    },

    async purchase(productId) {
      const { result, transaction, localizedDescription } = await storeKit.purchase(productId);
      switch (result) {
        case 'success':
          return {
            status: 'purchased',
            purchase: convertTransaction(transaction, { isFinished: false }),
          };
        case 'pending':
          return { status: 'pending' };
        case 'userCancelled':
          return { status: 'cancelled' };
        default:
          throw new Error(localizedDescription);
      }
    },

    async restore() {
      const { result, localizedDescription } = await storeKit.sync();
      if (result === 'error') {
        throw new Error(localizedDescription);
      }
      return getEntitlement();
    },

    /** Also finishes the renewals that accumulated while the app was closed. */
    async finishPurchase({ transactionId }) {
      const transactions = await listUnfinishedTransactions(transactionId);
      await Promise.all(transactions.map(({ id }) => storeKit.finishTransaction(id)));
    },

    addPurchaseListener(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', () => listener());
      return () => subscription.remove();
    },

    openSubscriptionManagement: () => storeKit.showManageSubscriptions(),
  };
}
