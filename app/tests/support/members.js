import { randomUUID } from 'node:crypto';

import { FAKE_STORE, formatFakeReceipt } from '@leeway/dev/fakeReceipt';
import { PRODUCT_IDS } from '@leeway/domain';
import { buildProfile, buildSeriesProgress } from '@leeway/server/tests/support/builders';

import { API_URL, fetchFromServer } from './network';

/** Calls the API directly, as another phone would, unaffected by the app's network faults. */
export async function callApi(method, path, { authToken, body } = {}) {
  const response = await fetchFromServer(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${authToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function fetchSignInCode(email) {
  const { code } = await callApi('GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`);
  return code;
}

export async function requestSignInCode(email) {
  await callApi('POST', '/auth/code', { body: { email } });
  return fetchSignInCode(email);
}

/** Returns a SeriesProgress for the test catalog's series "Eight days of focus". */
export function buildFocusProgress(overrides) {
  return buildSeriesProgress({ seriesId: 'focus', ...overrides });
}

/** Creates an account on the server. With `profile: null` it has not been through onboarding. */
export async function createMember({
  email = createEmail(),
  profile = {},
  isSubscriber = false,
  checkIns = [],
  sessions = [],
  seriesProgress = [],
} = {}) {
  const code = await requestSignInCode(email);
  const { token, authSubject } = await callApi('POST', '/auth/verify', { body: { email, code } });
  const sendRequest = (method, path, body) => callApi(method, path, { authToken: token, body });

  if (profile) {
    await sendRequest('PUT', '/profile', buildProfile({ concerns: ['stress'], ...profile }));
  }
  if (isSubscriber) {
    const receipt = formatFakeReceipt({
      productId: PRODUCT_IDS.annual,
      transactionId: authSubject,
    });
    await sendRequest('POST', '/entitlement/verify', { store: FAKE_STORE, receipt });
  }
  await Promise.all([
    ...checkIns.map((checkIn) => sendRequest('POST', '/check-ins', checkIn)),
    ...sessions.map((session) => sendRequest('POST', '/sessions', session)),
    ...seriesProgress.map((body) => sendRequest('PUT', `/series-progress/${body.seriesId}`, body)),
  ]);

  const fetchServerData = () => sendRequest('GET', '/account/export');
  return { email, authSubject, sendRequest, fetchServerData };
}
