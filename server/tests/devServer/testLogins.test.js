import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { getMoodChangeByTechnique, TECHNIQUES } from '@leeway/domain';

import { seedTestLogins, TEST_LOGINS } from '../../../dev/server/testLogins.js';
import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildCatalog, buildClasses } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const classes = buildClasses(10).map((videoClass, index) => ({
  ...videoClass,
  technique: TECHNIQUES[index % TECHNIQUES.length],
}));

const server = await startTestServer();
await publishCatalog(server.database, buildCatalog({ classes }));
await seedTestLogins(server.database);
after(server.stop);

async function getAccountData({ email }) {
  const { api } = await server.signIn(email);
  const { body: entitlement } = await api.get('/entitlement');
  const { body: accountData } = await api.get('/account/export');
  return { ...accountData, isSubscribed: entitlement.active };
}

for (const { name, coachId, isSubscribed, sessionCount } of [
  { name: 'newMember', coachId: null, isSubscribed: false, sessionCount: 0 },
  { name: 'freeMember', coachId: 'maya', isSubscribed: false, sessionCount: 0 },
  { name: 'subscriber', coachId: 'maya', isSubscribed: true, sessionCount: 26 },
]) {
  test(`the ${name} login is as described: ${TEST_LOGINS[name].description}`, async () => {
    const data = await getAccountData(TEST_LOGINS[name]);

    assert.deepEqual(
      [data.profile.coachId, data.isSubscribed, data.sessions.length],
      [coachId, isSubscribed, sessionCount],
    );
  });
}

test('the subscriber has a series under way', async () => {
  const [{ state, completedDays }] = (await getAccountData(TEST_LOGINS.subscriber)).seriesProgress;

  assert.deepEqual({ state, completedDays }, { state: 'active', completedDays: [1, 2, 3] });
});

test('the subscriber has enough before and after moods for all five techniques', async () => {
  const { sessions } = await getAccountData(TEST_LOGINS.subscriber);

  assert.equal(getMoodChangeByTechnique({ sessions, classes }).length, 5);
});

test("seeding again leaves the subscriber's data unchanged", async () => {
  const dataBefore = await getAccountData(TEST_LOGINS.subscriber);

  await seedTestLogins(server.database);

  assert.deepEqual(await getAccountData(TEST_LOGINS.subscriber), dataBefore);
});

test("GET /dev/sign-in-code returns the given address's latest code", async () => {
  const code = await server.requestSignInCode('ana@example.com');
  await server.requestSignInCode('ben@example.com');

  const { body } = await server.api.get('/dev/sign-in-code').query({ email: 'Ana@example.com' });

  assert.deepEqual(body, { email: 'ana@example.com', code });
});
