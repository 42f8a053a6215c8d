export const FAKE_STORE = 'fake';

/** Returns the receipt that dev/server/fakeStoreVerifier.js accepts for productId. */
export function formatFakeReceipt({ productId, transactionId }) {
  return `${productId}:${transactionId}`;
}

export function parseFakeReceipt(receipt) {
  const [productId, transactionId] = receipt.split(':');
  return { productId, transactionId };
}
