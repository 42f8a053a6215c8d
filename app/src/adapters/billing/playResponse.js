/** Values of BillingClient.BillingResponseCode. */
export const RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
  networkError: 12,
};

const CONNECTION_MESSAGE = 'Google Play can’t be reached. Check your connection and try again.';
const DEFAULT_MESSAGE = 'Google Play couldn’t complete this. Please try again.';

// Play explains a failure in its own sheet. debugMessage is for developers, and is often empty.
const MESSAGES_BY_RESPONSE_CODE = {
  [RESPONSE_CODES.serviceDisconnected]: CONNECTION_MESSAGE,
  [RESPONSE_CODES.serviceUnavailable]: CONNECTION_MESSAGE,
  [RESPONSE_CODES.networkError]: CONNECTION_MESSAGE,
  [RESPONSE_CODES.billingUnavailable]:
    'Google Play couldn’t take the payment. Check your account and payment method in the Play Store.',
  [RESPONSE_CODES.itemUnavailable]: 'This plan isn’t available on Google Play right now.',
  [RESPONSE_CODES.itemAlreadyOwned]:
    'Your Google account already has Leeway Plus. Tap Restore purchase to use it here.',
};

export function createResponseError({ responseCode, debugMessage }) {
  const message = MESSAGES_BY_RESPONSE_CODE[responseCode] ?? DEFAULT_MESSAGE;
  return new Error(message, { cause: { responseCode, debugMessage } });
}

/** Returns a BillingResult whose responseCode is OK, and throws for any other. */
export function unwrapResponse(response) {
  if (response.responseCode !== RESPONSE_CODES.ok) {
    throw createResponseError(response);
  }
  return response;
}
