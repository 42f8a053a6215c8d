export function fetchSeriesProgress(httpClient) {
  return httpClient.sendRequest('GET', '/series-progress');
}

export function putSeriesProgress(httpClient, { seriesId, ...body }) {
  return httpClient.sendRequest('PUT', `/series-progress/${encodeURIComponent(seriesId)}`, {
    body,
  });
}
