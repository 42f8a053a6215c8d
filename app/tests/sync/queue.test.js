import Toast from 'react-native-toast-message';

import { selectIsSignInExpired } from '../../src/store/account/selectors';
import { signOut } from '../../src/store/account/thunks';
import { selectCheckIns } from '../../src/store/checkIns/selectors';
import { pullCheckIns } from '../../src/store/checkIns/thunks';
import { toggleFavourite } from '../../src/store/favourites/thunks';
import { flushSyncQueue } from '../../src/store/syncQueue/thunks';
import { callApi, createMember } from '../support/members';
import {
  buildErrorResponse,
  getRequests,
  interceptRequests,
  setServerReachable,
  throwNetworkFailure,
  timeOutRequest,
} from '../support/network';
import { terminateApp } from '../support/process';
import { copyStoredRows } from '../support/storage';
import {
  checkInThroughStore,
  launchSignedInStore,
  launchStore,
  playClassThroughStore,
  signInThroughStore,
  waitForEmptyQueue,
  waitForSync,
} from '../support/store';

test('a write is on disk before its request is sent', async () => {
  const { store } = await launchSignedInStore();
  let storedText;
  interceptRequests(() => {
    storedText = Object.values(copyStoredRows()).join();
  });

  checkInThroughStore(store);
  await waitForEmptyQueue(store);

  expect(storedText).toContain('"operation":"postCheckIn"');
});

test('writes are sent one request at a time', async () => {
  const { store } = await launchSignedInStore();
  const events = [];
  interceptRequests(async ({ method }, forwardRequest) => {
    if (method === 'GET') return forwardRequest();
    events.push('request');
    return forwardRequest().finally(() => events.push('response'));
  });

  checkInThroughStore(store);
  store.dispatch(toggleFavourite('meeting'));
  await waitForEmptyQueue(store);

  expect(events).toEqual(['request', 'response', 'request', 'response']);
});

test.each([
  ['a 408', () => buildErrorResponse(408, 'timeout')],
  ['a 429', () => buildErrorResponse(429, 'rate_limited')],
  ['a 503', () => buildErrorResponse(503, 'database_unavailable')],
  ["a proxy's 403 page", () => new Response('<h1>Forbidden</h1>', { status: 403 })],
  ["a proxy's 401 page", () => new Response('<h1>Unauthorized</h1>', { status: 401 })],
  ["a captive portal's 200 page", () => new Response('<h1>Guest Wi-Fi</h1>')],
  ['a timeout', timeOutRequest],
])('a write that gets %s arrives on a later attempt', async (_, respondWithFault) => {
  const { store, member } = await launchSignedInStore();
  interceptRequests(respondWithFault);
  checkInThroughStore(store);
  await store.dispatch(flushSyncQueue());

  interceptRequests(null);
  await store.dispatch(flushSyncQueue());

  expect((await member.fetchServerData()).checkIns).toHaveLength(1);
});

test('a refused write is dropped, and the member is told', async () => {
  const { store } = await launchSignedInStore();
  const showToast = jest.spyOn(Toast, 'show');

  store.dispatch(toggleFavourite('unknown-class'));
  await waitForEmptyQueue(store);

  expect(showToast).toHaveBeenCalledWith({
    type: 'error',
    text1: 'A change to your favourites couldn’t be saved to your account.',
  });
});

test('a write that keeps failing does not block another record', async () => {
  const { store, member } = await launchSignedInStore();
  interceptRequests(({ path }) => (path === '/check-ins' ? throwNetworkFailure() : undefined));

  checkInThroughStore(store);
  store.dispatch(toggleFavourite('meeting'));
  await store.dispatch(flushSyncQueue());
  await store.dispatch(flushSyncQueue());

  expect((await member.fetchServerData()).favourites).toMatchObject([{ classId: 'meeting' }]);
});

test('after 20 failed attempts the next one comes within 30 s', async () => {
  const { store, member } = await launchSignedInStore();
  setServerReachable(false);
  checkInThroughStore(store);
  for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) {
    await store.dispatch(flushSyncQueue());
  }

  setServerReachable(true);
  jest.advanceTimersByTime(30_000);
  await waitForEmptyQueue(store);

  expect((await member.fetchServerData()).checkIns).toHaveLength(1);
});

test('a check-in made while the server is down survives a relaunch and keeps its time', async () => {
  const { store, member, services } = await launchSignedInStore();
  setServerReachable(false);
  checkInThroughStore(store);
  const [{ at }] = selectCheckIns(store.getState());
  await store.dispatch(flushSyncQueue());
  await terminateApp();
  const relaunchedStore = await launchStore(services);
  await waitForSync(relaunchedStore);

  setServerReachable(true);
  jest.advanceTimersByTime(60_000);
  await waitForEmptyQueue(relaunchedStore);

  expect((await member.fetchServerData()).checkIns).toMatchObject([{ at, mood: 2, stress: 4 }]);
});

describe('when the authToken expires with three writes queued', () => {
  let store;
  let member;

  beforeEach(async () => {
    let services;
    ({ store, member, services } = await launchSignedInStore());
    await callApi('POST', '/auth/sign-out', { authToken: await services.tokenStore.getToken() });
    checkInThroughStore(store);
    store.dispatch(toggleFavourite('meeting'));
    playClassThroughStore(store, 'meeting');
    await store.dispatch(flushSyncQueue());
  });

  test('the queue sends nothing more until a sign-in', async () => {
    const requestCount = getRequests().length;

    await store.dispatch(flushSyncQueue());

    expect(selectIsSignInExpired(store.getState())).toBe(true);
    expect(getRequests()).toHaveLength(requestCount);
  });

  test('all three arrive when the same member signs in', async () => {
    await signInThroughStore(store, member.email);

    expect(await member.fetchServerData()).toMatchObject({
      checkIns: [{ mood: 2 }],
      favourites: [{ classId: 'meeting' }],
      sessions: [{ classId: 'meeting' }],
    });
  });

  test('none reaches the account or the screen of another member who signs in', async () => {
    const otherMember = await createMember();

    await signInThroughStore(store, otherMember.email);

    expect(await otherMember.fetchServerData()).toMatchObject({
      checkIns: [],
      favourites: [],
      sessions: [],
    });
    expect(selectCheckIns(store.getState())).toEqual([]);
  });
});

test('a response that arrives after signing out is not stored', async () => {
  const { store } = await launchSignedInStore();
  checkInThroughStore(store);
  await waitForEmptyQueue(store);
  interceptRequests(({ path }, forwardRequest) =>
    path === '/check-ins' ? forwardRequest().finally(() => store.dispatch(signOut())) : undefined,
  );

  await expect(store.dispatch(pullCheckIns())).rejects.toThrow('The authToken changed');

  expect(selectCheckIns(store.getState())).toEqual([]);
});

test('a locked keychain delays a write and does not sign the member out', async () => {
  const { member, services } = await launchSignedInStore();
  await terminateApp();
  const getToken = jest.spyOn(services.tokenStore, 'getToken');
  getToken.mockRejectedValue(new Error('User interaction is not allowed.'));
  const store = await launchStore(services);
  checkInThroughStore(store);
  await store.dispatch(flushSyncQueue());

  getToken.mockRestore();
  await store.dispatch(flushSyncQueue());

  expect((await member.fetchServerData()).checkIns).toHaveLength(1);
});
