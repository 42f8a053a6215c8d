export function fetchAccountExport(httpClient) {
  return httpClient.sendRequest('GET', '/account/export', { timeoutMs: 60_000 });
}

export function requestAccountDeletion(httpClient) {
  return httpClient.sendRequest('DELETE', '/account');
}
