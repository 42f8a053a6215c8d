import {
  buildCheckIn,
  buildProfile,
  buildSeriesProgress,
  buildSession,
} from '@leeway/server/tests/support/builders';

import { selectPublishedClasses } from '../../src/store/catalog/selectors';
import { catalogChangesReceived } from '../../src/store/catalog/slice';
import { selectCheckIns } from '../../src/store/checkIns/selectors';
import { submitCheckIn } from '../../src/store/checkIns/thunks';
import { selectFavouriteClassIds } from '../../src/store/favourites/selectors';
import { pullFavourites, toggleFavourite } from '../../src/store/favourites/thunks';
import { selectProfile } from '../../src/store/profile/selectors';
import { pullProfile, updateProfile } from '../../src/store/profile/thunks';
import { syncWithServer } from '../../src/store/sync/thunks';
import { returnToApp } from '../support/device';
import { setRegionSettings } from '../support/mocks/expoLocalization';
import { interceptRequests, throwNetworkFailure } from '../support/network';
import {
  launchSignedInStore,
  playClassThroughStore,
  waitForEmptyQueue,
  waitForSync,
} from '../support/store';
import { TEST_CATALOG } from '../support/testCatalog';

function failWrites() {
  interceptRequests(({ method }) => (method === 'GET' ? undefined : throwNetworkFailure()));
}

test('signing in on a new phone restores the Profile and all history', async () => {
  const { store } = await launchSignedInStore({
    profile: { concerns: ['anger'], coachId: 'theo' },
    checkIns: [buildCheckIn({ mood: 5 })],
    sessions: [buildSession({ classId: 'meeting' })],
    seriesProgress: [buildSeriesProgress({ seriesId: 'focus', completedDays: [1, 2] })],
  });

  expect(store.getState()).toMatchObject({
    profile: { record: { concerns: ['anger'], coachId: 'theo' } },
    checkIns: { items: [{ mood: 5 }] },
    sessions: { items: [{ classId: 'meeting' }] },
    seriesProgress: { items: [{ seriesId: 'focus', completedDays: [1, 2] }] },
  });
});

test('a history of several pages is fetched to its end', async () => {
  const { store } = await launchSignedInStore();
  const pages = [
    { items: [buildCheckIn()], cursor: 'first', hasMore: true },
    { items: [buildCheckIn()], cursor: 'second', hasMore: false },
  ];
  interceptRequests(({ path }) =>
    path === '/check-ins' ? Response.json(pages.shift()) : undefined,
  );

  await store.dispatch(syncWithServer());

  expect(selectCheckIns(store.getState())).toHaveLength(2);
});

test('a second Home check-in within 30 minutes overwrites the first under its id and time', async () => {
  const { store, member } = await launchSignedInStore();
  store.dispatch(submitCheckIn({ mood: 2, stress: 4, source: 'home' }));
  const [{ id, at }] = selectCheckIns(store.getState());
  await waitForEmptyQueue(store);

  jest.setSystemTime(Date.parse(at) + 29 * 60_000);
  store.dispatch(submitCheckIn({ mood: 4, stress: 1, source: 'home' }));
  await waitForEmptyQueue(store);

  expect((await member.fetchServerData()).checkIns).toMatchObject([{ id, at, mood: 4, stress: 1 }]);
});

test('a record keeps the localDate on which it was made after the member travels', async () => {
  setRegionSettings({ timeZone: 'Pacific/Auckland' });
  const { store } = await launchSignedInStore();
  jest.setSystemTime(new Date('2026-03-10T12:00:00Z'));
  playClassThroughStore(store, 'meeting');

  setRegionSettings({ timeZone: 'America/Los_Angeles' });
  returnToApp();
  await waitForSync(store);

  expect(store.getState().sessions.items).toMatchObject([{ localDate: '2026-03-11' }]);
});

test("a new time zone is written without undoing another phone's change", async () => {
  const { store, member } = await launchSignedInStore();
  await waitForEmptyQueue(store);
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await member.sendRequest('PUT', '/profile', buildProfile({ concerns: ['anger'], updatedAt }));

  setRegionSettings({ timeZone: 'Asia/Tokyo' });
  returnToApp(Date.now() + 60_000);
  await waitForSync(store);
  await waitForEmptyQueue(store);

  const { profile } = await member.fetchServerData();
  expect(profile).toMatchObject({ concerns: ['anger'], timezone: 'Asia/Tokyo' });
});

test("a new time zone does not defeat another phone's earlier change that arrives later", async () => {
  const { store, member } = await launchSignedInStore();
  await waitForEmptyQueue(store);
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  setRegionSettings({ timeZone: 'Asia/Tokyo' });
  returnToApp(Date.now() + 60_000);
  await waitForSync(store);
  await waitForEmptyQueue(store);

  await member.sendRequest('PUT', '/profile', buildProfile({ concerns: ['anger'], updatedAt }));

  expect((await member.fetchServerData()).profile.concerns).toEqual(['anger']);
});

test("after a change made with the clock years ahead, another phone's change still arrives", async () => {
  const { store, member } = await launchSignedInStore();
  const updatedAt = new Date().toISOString();
  jest.setSystemTime(new Date('2099-01-01T00:00:00Z'));
  store.dispatch(updateProfile({ concerns: ['panic'] }));
  await waitForEmptyQueue(store);
  await member.sendRequest('PUT', '/profile', buildProfile({ concerns: ['anger'], updatedAt }));

  await store.dispatch(pullProfile());

  expect(selectProfile(store.getState()).concerns).toEqual(['anger']);
});

test('a change that is made and sent while the Profile is in transit is kept', async () => {
  const { store } = await launchSignedInStore();
  interceptRequests(async ({ method, path }, forwardRequest) => {
    const response = await forwardRequest();
    if (method === 'GET' && path === '/profile') {
      store.dispatch(updateProfile({ coachId: 'theo' }));
      await waitForEmptyQueue(store);
    }
    return response;
  });

  await store.dispatch(pullProfile());

  expect(selectProfile(store.getState()).coachId).toBe('theo');
});

test('fetching the Profile keeps a newer change that is still queued', async () => {
  const { store } = await launchSignedInStore();
  failWrites();
  store.dispatch(updateProfile({ coachId: 'theo' }));

  await store.dispatch(pullProfile());

  expect(selectProfile(store.getState()).coachId).toBe('theo');
});

test("another phone's additions and removals of favourites arrive", async () => {
  const { store, member } = await launchSignedInStore();
  store.dispatch(toggleFavourite('meeting'));
  await waitForEmptyQueue(store);
  await member.sendRequest('DELETE', '/favourites/meeting');
  await member.sendRequest('PUT', '/favourites/cafe', { addedAt: new Date().toISOString() });

  await store.dispatch(pullFavourites());

  expect(selectFavouriteClassIds(store.getState())).toEqual(['cafe']);
});

test('fetching the favourites keeps one that is still queued', async () => {
  const { store } = await launchSignedInStore();
  failWrites();
  store.dispatch(toggleFavourite('meeting'));

  await store.dispatch(pullFavourites());

  expect(selectFavouriteClassIds(store.getState())).toEqual(['meeting']);
});

test('a favourite that is added and sent while the list is in transit is kept', async () => {
  const { store } = await launchSignedInStore();
  interceptRequests(async ({ path }, forwardRequest) => {
    const response = await forwardRequest();
    if (path === '/favourites') {
      store.dispatch(toggleFavourite('meeting'));
      await waitForEmptyQueue(store);
    }
    return response;
  });

  await store.dispatch(pullFavourites());

  expect(selectFavouriteClassIds(store.getState())).toEqual(['meeting']);
});

test('a withdrawal removes that class from the published ones and keeps the rest', async () => {
  const { store } = await launchSignedInStore();
  const classes = [{ ...TEST_CATALOG.classes[0], isWithdrawn: true }];

  store.dispatch(catalogChangesReceived({ coaches: [], classes, series: [], syncedAt: 'next' }));

  expect(selectPublishedClasses(store.getState())).toHaveLength(13);
});
