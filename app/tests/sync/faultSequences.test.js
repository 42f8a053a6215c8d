import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import * as fc from 'fast-check';

import { selectIsSignedIn } from '../../src/store/account/selectors';
import { flushSyncQueue } from '../../src/store/syncQueue/thunks';
import { resetDevice } from '../support/device';
import {
  buildErrorResponse,
  interceptRequests,
  throwNetworkFailure,
  timeOutRequest,
} from '../support/network';
import { terminateApp } from '../support/process';
import { launchSignedInStore, launchStore, signInThroughStore } from '../support/store';
import { createExpectedData, memberActionArbitrary, summarizeServerData } from './memberActions';

const SEED = 20270107;
const SEQUENCE_COUNT = 200;

const FAULTS = {
  none: (request, forwardRequest) => forwardRequest(),
  lostRequest: throwNetworkFailure,
  lostResponse: (request, forwardRequest) => forwardRequest().then(throwNetworkFailure),
  timeout: timeOutRequest,
  serverError: () => buildErrorResponse(500, 'internal_error'),
  proxyError: () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  rateLimit: () => buildErrorResponse(429, 'rate_limited'),
  unauthorized: () => buildErrorResponse(401, 'unauthorized'),
};

async function signInIfExpired({ store, member }) {
  if (!selectIsSignedIn(store.getState())) {
    await signInThroughStore(store, member.email);
  }
}

/** What happens after a member action. Each may replace phone.store. */
const EVENTS = {
  nothing: async () => {},
  retry: ({ store }) => store.dispatch(flushSyncQueue()),
  signIn: signInIfExpired,
  async relaunch(phone) {
    await waitForEventLoop();
    await terminateApp();
    phone.store = await launchStore(phone.services);
  },
};

const stepArbitrary = fc.record({
  action: memberActionArbitrary,
  eventName: fc.constantFrom(...Object.keys(EVENTS)),
});
const faultNameArbitrary = fc.constantFrom(...Object.keys(FAULTS));

/** Applies the faults in order, one to each queued write that the app sends. */
function injectFaults(faultNames) {
  const remainingNames = [...faultNames];
  interceptRequests((request, forwardRequest) => {
    const isQueuedWrite = request.method !== 'GET' && !request.path.startsWith('/auth/');
    const faultName = (isQueuedWrite && remainingNames.shift()) || 'none';
    return FAULTS[faultName](request, forwardRequest);
  });
}

async function checkSequence(steps, faultNames) {
  const phone = await launchSignedInStore();
  const expected = createExpectedData();

  injectFaults(faultNames);
  for (const { action, eventName } of steps) {
    action.applyAction(phone.store, expected, action.values);
    await EVENTS[eventName](phone);
  }
  interceptRequests(null);
  await phone.store.dispatch(flushSyncQueue());
  await signInIfExpired(phone);
  await phone.store.dispatch(flushSyncQueue());

  expect(summarizeServerData(await phone.member.fetchServerData())).toEqual(expected);
}

async function resetPhone() {
  await terminateApp();
  await resetDevice();
}

test('after 200 random sequences of actions and faults, the server has exactly what the member did', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }),
    fc.array(faultNameArbitrary, { minLength: 2, maxLength: 10 }),
    checkSequence,
  );

  await fc.assert(property.afterEach(resetPhone), { seed: SEED, numRuns: SEQUENCE_COUNT });
}, 240_000);
