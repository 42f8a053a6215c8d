export function fetchFavourites(httpClient) {
  return httpClient.sendRequest('GET', '/favourites');
}

export function putFavourite(httpClient, { classId, addedAt }) {
  return httpClient.sendRequest('PUT', `/favourites/${encodeURIComponent(classId)}`, {
    body: { addedAt },
  });
}

export function deleteFavourite(httpClient, { classId }) {
  return httpClient.sendRequest('DELETE', `/favourites/${encodeURIComponent(classId)}`);
}
