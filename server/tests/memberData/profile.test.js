import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DEFAULT_REMINDERS } from '@leeway/domain';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildCatalog, buildProfile } from '../support/builders.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const SERVER_TIME = '2026-03-02T12:00:00.000Z';

const server = await startTestServer({ clock: createTestClock(new Date(SERVER_TIME)) });
await publishCatalog(server.database, buildCatalog());
after(server.stop);

function putProfile(member, overrides) {
  return member.api.put('/profile').send(buildProfile(overrides));
}

async function getProfile(member) {
  return (await member.api.get('/profile').expect(200)).body;
}

function getIdentity({ authSubject }) {
  return { id: authSubject, authSubject, createdAt: SERVER_TIME };
}

test('the first sign-in creates an empty Profile', async () => {
  const member = await server.signIn();

  assert.deepEqual(await getProfile(member), {
    ...getIdentity(member),
    concerns: [],
    causes: [],
    coachId: null,
    timezone: 'UTC',
    reminders: DEFAULT_REMINDERS,
    healthConnected: false,
    pushToken: null,
    updatedAt: null,
  });
});

test('a saved Profile is returned on a new phone', async () => {
  const member = await server.signIn();
  const pushToken = "'; DROP TABLE profiles; -- 😀";
  await putProfile(member, { pushToken }).expect(204);

  const profile = await getProfile(await server.signIn(member.email));

  assert.deepEqual(profile, { ...getIdentity(member), ...buildProfile({ pushToken }) });
});

test("PUT /profile with another account's id leaves that account unchanged", async () => {
  const owner = await server.signIn();

  await putProfile(await server.signIn(), getIdentity(owner)).expect(204);

  assert.equal((await getProfile(owner)).coachId, null);
});

test('PUT /profile ignores a copy with an earlier updatedAt', async () => {
  const member = await server.signIn();
  await putProfile(member, { causes: ['money'], updatedAt: '2026-03-02T10:00:00Z' });

  await putProfile(member, { causes: ['work'], updatedAt: '2026-03-02T09:00:00Z' }).expect(204);

  assert.deepEqual((await getProfile(member)).causes, ['money']);
});

test('an edit from a clock years ahead does not block edits after it is corrected', async () => {
  const member = await server.signIn();
  await putProfile(member, { causes: ['money'], updatedAt: '2036-03-02T10:00:00Z' }).expect(204);

  await putProfile(member, { causes: ['work'], updatedAt: SERVER_TIME });

  assert.deepEqual((await getProfile(member)).causes, ['work']);
});

test('PUT /profile accepts no concerns before onboarding', async () => {
  const response = await putProfile(await server.signIn(), { concerns: [], coachId: null });

  assert.equal(response.status, 204);
});

for (const timezone of ['UTC', 'Asia/Calcutta', 'America/Argentina/Salta', 'GMT+05:30']) {
  test(`PUT /profile accepts the timezone ${timezone}`, async () => {
    const response = await putProfile(await server.signIn(), { timezone });

    assert.equal(response.status, 204);
  });
}

for (const { field, overrides } of [
  { field: 'concerns', overrides: { concerns: [] } },
  { field: 'causes.0', overrides: { causes: ['weather'] } },
  { field: 'coachId', overrides: { coachId: 'missing' } },
  { field: 'timezone', overrides: { timezone: 'Mars/Olympus' } },
  { field: 'reminders.day', overrides: { reminders: { ...DEFAULT_REMINDERS, day: '24:00' } } },
]) {
  test(`PUT /profile names ${field} when it is invalid`, async () => {
    const response = await putProfile(await server.signIn(), overrides).expect(400);

    assert.equal(response.body.error.message.split(':')[0], field);
  });
}
