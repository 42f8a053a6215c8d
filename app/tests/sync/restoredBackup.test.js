import { selectClassById, selectPublishedClasses } from '../../src/store/catalog/selectors';
import { catalogChangesReceived } from '../../src/store/catalog/slice';
import { submitCheckIn } from '../../src/store/checkIns/thunks';
import { syncWithServer } from '../../src/store/sync/thunks';
import { buildErrorResponse, getRequests, interceptRequests } from '../support/network';
import { launchSignedInStore, playClassThroughStore, waitForEmptyQueue } from '../support/store';
import { TEST_CATALOG } from '../support/testCatalog';

const CHECK_IN = { mood: 2, stress: 4, source: 'postClass' };

let store;
let member;

beforeEach(async () => {
  ({ store, member } = await launchSignedInStore());
});

/** Answers the queued writes with buildResponse(), so that the server never stores them. */
async function divertQueuedWrites(buildResponse) {
  interceptRequests(({ method }) => (method === 'POST' ? buildResponse() : undefined));
  await waitForEmptyQueue(store);
  interceptRequests(null);
}

async function syncAndSendQueue() {
  await store.dispatch(syncWithServer());
  await waitForEmptyQueue(store);
}

/** Stores classes from a publish that the server's database does not have. */
function receiveLostPublish(classes) {
  const syncedAt = '2020-01-01T00:00:00.000Z';
  store.dispatch(catalogChangesReceived({ coaches: [], classes, series: [], syncedAt }));
}

test('history that the server accepted and then lost is sent again', async () => {
  store.dispatch(submitCheckIn(CHECK_IN));
  playClassThroughStore(store, 'meeting');
  await divertQueuedWrites(() => new Response(null, { status: 204 }));
  store.dispatch(submitCheckIn({ ...CHECK_IN, mood: 5 }));
  await waitForEmptyQueue(store);

  await syncAndSendQueue();

  expect(await member.fetchServerData()).toMatchObject({
    checkIns: [{ mood: 5 }, { mood: 2 }],
    sessions: [{ classId: 'meeting' }],
  });
});

test('a refused record costs a later sync no extra request', async () => {
  store.dispatch(submitCheckIn(CHECK_IN));
  await divertQueuedWrites(() => buildErrorResponse(400, 'invalid_input'));
  const requestCount = getRequests().length;

  await syncAndSendQueue();

  const laterRequests = getRequests().slice(requestCount);
  expect(laterRequests.filter(({ path }) => path === '/check-ins')).toHaveLength(1);
});

test('a class from a publish that the server lost is withdrawn, and the others stay', async () => {
  receiveLostPublish([{ ...TEST_CATALOG.classes[0], id: 'lost' }]);

  await store.dispatch(syncWithServer());

  expect(selectClassById(store.getState(), 'lost').isWithdrawn).toBe(true);
  expect(selectPublishedClasses(store.getState())).toHaveLength(14);
});
