import { after, afterEach } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';
import { startAppStoreMock } from './appStoreMock.js';
import { startGooglePlayMock } from './googlePlayMock.js';

/** Starts a server whose verifiers call loopback mocks, and stops them all after the test file. */
export async function startEntitlementFixture() {
  const clock = createTestClock();
  const appStore = await startAppStoreMock(clock);
  const googlePlay = await startGooglePlayMock(clock);
  const storeVerifiers = { apple: appStore.verifier, google: googlePlay.verifier };
  const server = await startTestServer({ clock, storeVerifiers });

  afterEach(() => {
    appStore.api.failureStatus = null;
    googlePlay.api.failureStatus = null;
  });
  after(async () => {
    appStore.api.stop();
    googlePlay.api.stop();
    await server.stop();
  });

  const getDateAfterDays = (dayCount) =>
    new Date(clock.now().getTime() + dayCount * millisecondsInDay);
  return { server, clock, appStore, googlePlay, getDateAfterDays };
}

export function postReceipt(member, { store, receipt }, options) {
  return member.api.post('/entitlement/verify').send({ store, receipt, ...options });
}

export async function hasAccess(member) {
  const { body } = await member.api.get('/entitlement').expect(200);
  return body.active;
}
