/** The receipt is forged, malformed, unknown to the store, or for another app or product. */
export class InvalidReceiptError extends Error {
  name = 'InvalidReceiptError';
}

/** The store gave no verdict: it is unreachable, failing, or our credentials are absent or wrong. */
export class StoreUnavailableError extends Error {
  name = 'StoreUnavailableError';
}
