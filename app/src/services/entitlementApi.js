// The server makes up to three requests to the store, each with a timeout of 4 s.
const VERIFICATION_TIMEOUT_MS = 20_000;

export function fetchEntitlement(httpClient) {
  return httpClient.sendRequest('GET', '/entitlement');
}

export function postReceipt(httpClient, { store, receipt, allowTransfer }) {
  return httpClient.sendRequest('POST', '/entitlement/verify', {
    body: { store, receipt, allowTransfer },
    timeoutMs: VERIFICATION_TIMEOUT_MS,
  });
}
