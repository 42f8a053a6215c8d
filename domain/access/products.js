/** Subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'leeway.plus.monthly',
  annual: 'leeway.plus.annual',
};
