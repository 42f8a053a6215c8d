import { InvalidReceiptError, StoreUnavailableError } from './storeErrors.js';

const REQUEST_TIMEOUT_MS = 4000;

/**
 * Sends one request to a store's API and returns its JSON body, parsed by responseSchema.
 * An error response throws InvalidReceiptError when isReceiptRefusal(status, bodyText) is true, and
 * every other failure throws StoreUnavailableError. Messages name only the host, because a path can
 * hold a purchase token.
 */
export async function sendStoreRequest(url, { responseSchema, isReceiptRefusal, ...fetchOptions }) {
  const { host } = new URL(url);
  let response;
  let isRefused;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(url, { ...fetchOptions, signal });
    const bodyText = await response.text();
    if (response.ok) {
      return responseSchema?.parse(JSON.parse(bodyText));
    }
    isRefused = isReceiptRefusal?.(response.status, bodyText);
  } catch (error) {
    throw new StoreUnavailableError(`${host} sent no valid response`, { cause: error });
  }

  const message = `${host} responded with status ${response.status}`;
  throw isRefused ? new InvalidReceiptError(message) : new StoreUnavailableError(message);
}
