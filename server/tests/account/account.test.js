import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { grantFakeSubscription } from '../../../dev/server/fakeStoreVerifier.js';
import { deleteAccount } from '../../src/account/deleteAccount.js';
import { exportAccount } from '../../src/account/exportAccount.js';
import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { runInTransaction } from '../../src/database/transaction.js';
import {
  buildCatalog,
  buildCheckIn,
  buildProfile,
  buildSeriesProgress,
  buildSession,
} from '../support/builders.js';
import { listTablesContaining } from '../support/databaseDump.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery } from '../support/waiting.js';

const FAVOURITE = { classId: 'class-1', addedAt: '2026-03-02T09:00:00.000Z' };

const server = await startTestServer();
const { database, signingSecret } = server;
await publishCatalog(database, buildCatalog());
after(server.stop);

/** Returns a member with one record of each kind, and the export that they should get. */
async function signInWithData() {
  const member = await server.signIn();
  const { api, authSubject, email } = member;
  const [checkIn, session] = [buildCheckIn(), buildSession()];
  await api.put('/profile').send(buildProfile()).expect(204);
  await api.post('/check-ins').send(checkIn).expect(204);
  await api.post('/sessions').send(session).expect(204);
  await api.put('/favourites/class-1').send(FAVOURITE).expect(204);
  await api.put('/series-progress/series-1').send(buildSeriesProgress()).expect(204);
  await grantFakeSubscription(database, authSubject);

  const createdAt = server.clock.now().toISOString();
  const expectedExport = {
    email,
    profile: buildProfile({ id: authSubject, authSubject, createdAt }),
    checkIns: [checkIn],
    sessions: [session],
    favourites: [FAVOURITE],
    seriesProgress: [buildSeriesProgress()],
  };
  return { ...member, expectedExport };
}

async function getExport(member) {
  return (await member.api.get('/account/export').expect(200)).body;
}

test("GET /account/export returns all of the member's data and nobody else's", async () => {
  await signInWithData();
  const member = await signInWithData();

  assert.deepEqual(await getExport(member), member.expectedExport);
});

describe('DELETE /account', () => {
  test("leaves the account's id in no table", async () => {
    const member = await signInWithData();
    assert.equal((await listTablesContaining(database, member.authSubject)).length, 8);

    await member.api.delete('/account').expect(204);

    assert.deepEqual(await listTablesContaining(database, member.authSubject), []);
  });

  test('leaves the email address and the IP address in no table', async () => {
    const member = await signInWithData();
    await server.postCodeRequest(member.email, '192.0.2.44').expect(204);
    await server.submitWrongCodes(member.email, 1);

    await member.api.delete('/account').expect(204);

    assert.deepEqual(await listTablesContaining(database, member.email), []);
    assert.deepEqual(await listTablesContaining(database, '192.0.2.44'), []);
  });

  test("signs out the member's other devices", async () => {
    const member = await server.signIn();
    const otherDevice = await server.signIn(member.email);

    await member.api.delete('/account').expect(204);

    assert.equal((await otherDevice.api.get('/profile')).status, 401);
  });

  test('invalidates an unused sign-in code', async () => {
    const { api, email } = await server.signIn();
    const code = await server.requestSignInCode(email);

    await api.delete('/account').expect(204);

    assert.equal((await server.postVerification({ email, code })).status, 400);
  });

  test('gives the next sign-in a new authSubject', async () => {
    const member = await server.signIn();
    await member.api.delete('/account').expect(204);

    const returningMember = await server.signIn(member.email);

    assert.notEqual(returningMember.authSubject, member.authSubject);
  });

  test("keeps another account's data", async () => {
    const [member, otherMember] = [await signInWithData(), await signInWithData()];

    await member.api.delete('/account').expect(204);

    assert.deepEqual(await getExport(otherMember), otherMember.expectedExport);
  });

  test('makes a write that was already authenticated return 401', async () => {
    const { api, email } = await server.signIn();

    const { statusPromise } = await runInTransaction(database, async (client) => {
      await deleteAccount(client, { email, signingSecret });
      const request = api.put('/favourites/class-1').send(FAVOURITE);
      const statusPromise = request.then((response) => response.status);
      await waitForBlockedQuery(database);
      return { statusPromise };
    });

    assert.equal(await statusPromise, 401);
  });

  test('makes a GET /profile that was already authenticated return 401', async () => {
    const { api, email } = await server.signIn();

    const { statusPromise } = await runInTransaction(database, async (client) => {
      await deleteAccount(client, { email, signingSecret });
      await client.query('LOCK TABLE profiles');
      const statusPromise = api.get('/profile').then((response) => response.status);
      await waitForBlockedQuery(database);
      return { statusPromise };
    });

    assert.equal(await statusPromise, 401);
  });

  test('makes an export that was already authenticated fail as unauthorized', async () => {
    const { api, authSubject } = await server.signIn();

    await api.delete('/account').expect(204);

    await assert.rejects(exportAccount(database, authSubject), { code: 'unauthorized' });
  });
});
