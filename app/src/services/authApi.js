export function postSignInCodeRequest(httpClient, email) {
  return httpClient.sendPublicRequest('POST', '/auth/code', { body: { email } });
}

/** Resolves to { token, authSubject }. */
export function postVerification(httpClient, { email, code }) {
  return httpClient.sendPublicRequest('POST', '/auth/verify', { body: { email, code } });
}

export function postSignOut(httpClient) {
  return httpClient.sendRequest('POST', '/auth/sign-out', { timeoutMs: 5000 });
}
