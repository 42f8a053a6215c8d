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

/** Returns the annual plan's saving over twelve monthly payments, rounded down, and at least 0. */
export function getAnnualSavingPercent({ monthlyPrice, annualPrice }) {
  const twelveMonthPrice = monthlyPrice * 12;
  return Math.max(0, Math.floor(((twelveMonthPrice - annualPrice) * 100) / twelveMonthPrice));
}
