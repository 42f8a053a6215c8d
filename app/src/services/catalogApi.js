/** Resolves to the changes since the syncedAt value updatedSince, or to everything for null. */
export function fetchCatalog(httpClient, updatedSince) {
  const query = updatedSince === null ? '' : `?updatedSince=${encodeURIComponent(updatedSince)}`;
  return httpClient.sendRequest('GET', `/catalog${query}`, { timeoutMs: 60_000 });
}
