import { buildCheckIn } from '@leeway/server/tests/support/builders';

import { deleteAccount } from '../../src/store/account/thunks';
import { selectCheckIns } from '../../src/store/checkIns/selectors';
import { syncWithServer } from '../../src/store/sync/thunks';
import { buildErrorResponse, interceptRequests, throwNetworkFailure } from '../support/network';
import { launchSignedInStore } from '../support/store';

let store;

beforeEach(async () => {
  ({ store } = await launchSignedInStore({ checkIns: [buildCheckIn()] }));
});

async function failDeletion(handleDeletion) {
  interceptRequests(({ method }, forwardRequest) =>
    method === 'DELETE' ? handleDeletion(forwardRequest) : undefined,
  );
  await expect(store.dispatch(deleteAccount())).rejects.toThrow('No response');
}

function expireAuthToken() {
  interceptRequests(() => buildErrorResponse(401, 'unauthorized'));
}

test('a deletion whose response was lost clears the device at the next sync', async () => {
  await failDeletion((forwardRequest) => forwardRequest().then(throwNetworkFailure));

  await store.dispatch(syncWithServer());

  expect(selectCheckIns(store.getState())).toEqual([]);
});

test('a deletion that never arrived does not clear the device at a later 401', async () => {
  await failDeletion(throwNetworkFailure);
  await store.dispatch(syncWithServer());

  expireAuthToken();
  await store.dispatch(syncWithServer());

  expect(selectCheckIns(store.getState())).toHaveLength(1);
});

test('a deletion with an expired authToken does not clear the device', async () => {
  expireAuthToken();

  await expect(store.dispatch(deleteAccount())).rejects.toThrow('unauthorized');

  expect(selectCheckIns(store.getState())).toHaveLength(1);
});
