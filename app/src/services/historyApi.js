/** Resolves to { items, cursor, hasMore, totalCount }. A null cursor selects the first page. */
function fetchPage(httpClient, path, cursor) {
  const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
  return httpClient.sendRequest('GET', path + query);
}

export function fetchCheckInPage(httpClient, cursor) {
  return fetchPage(httpClient, '/check-ins', cursor);
}

export function fetchSessionPage(httpClient, cursor) {
  return fetchPage(httpClient, '/sessions', cursor);
}

export function postCheckIn(httpClient, checkIn) {
  return httpClient.sendRequest('POST', '/check-ins', { body: checkIn });
}

export function postSession(httpClient, session) {
  return httpClient.sendRequest('POST', '/sessions', { body: session });
}
