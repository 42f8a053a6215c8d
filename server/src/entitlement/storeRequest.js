import { InvalidReceiptError, StoreUnavailableError } from './storeErrors.js';

const REQUEST_TIMEOUT_MS = 4000;

/**
 * Sends one request to a store's API and returns its JSON body, parsed by responseSchema.
 * A status in invalidReceiptStatuses throws InvalidReceiptError, and every other failure throws
 * StoreUnavailableError. Messages name only the host, because a path can hold a purchase token.
 */
export async function sendStoreRequest(
  url,
  { responseSchema, invalidReceiptStatuses = [], ...fetchOptions },
) {
  const { host } = new URL(url);
  let response;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(url, { ...fetchOptions, signal });
    const body = await response.text();
    if (response.ok) {
      return responseSchema?.parse(JSON.parse(body));
    }
  } catch (error) {
    throw new StoreUnavailableError(`${host} sent no valid response`, { cause: error });
  }

  const message = `${host} responded with status ${response.status}`;
  throw invalidReceiptStatuses.includes(response.status)
    ? new InvalidReceiptError(message)
    : new StoreUnavailableError(message);
}
