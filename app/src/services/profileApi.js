export function fetchProfile(httpClient) {
  return httpClient.sendRequest('GET', '/profile');
}

export function putProfile(httpClient, profile) {
  return httpClient.sendRequest('PUT', '/profile', { body: profile });
}
