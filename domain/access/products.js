/** Subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'leeway.plus.monthly',
  annual: 'leeway.plus.annual',
};

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.leeway.mobile';

export function isKnownProductId(productId) {
  return Object.values(PRODUCT_IDS).includes(productId);
}
