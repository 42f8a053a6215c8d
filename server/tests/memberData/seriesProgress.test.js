import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildCatalog, buildSeriesProgress } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
await publishCatalog(server.database, buildCatalog());
after(server.stop);

function putProgress(member, overrides) {
  const progress = buildSeriesProgress(overrides);
  return member.api.put(`/series-progress/${progress.seriesId}`).send(progress);
}

async function getProgress(member) {
  return (await member.api.get('/series-progress').expect(200)).body.items[0];
}

test('a stored SeriesProgress is returned unchanged', async () => {
  const member = await server.signIn();

  await putProgress(member).expect(204);

  assert.deepEqual(await getProgress(member), buildSeriesProgress());
});

test('parallel writes merge completedDays as a union', async () => {
  const member = await server.signIn();

  await Promise.all([3, 1, 5, 2, 4].map((day) => putProgress(member, { completedDays: [day] })));

  assert.deepEqual((await getProgress(member)).completedDays, [1, 2, 3, 4, 5]);
});

test('state becomes completed when the union holds every day', async () => {
  const member = await server.signIn();

  await putProgress(member, { completedDays: [1, 2, 3, 4] });
  await putProgress(member, { completedDays: [5, 6, 7, 8] });

  assert.equal((await getProgress(member)).state, 'completed');
});

test('an earlier active copy does not undo leaving the series', async () => {
  const member = await server.signIn();

  await putProgress(member, { state: 'abandoned', updatedAt: '2026-03-05T09:00:00Z' });
  await putProgress(member, { state: 'active', updatedAt: '2026-03-04T09:00:00Z' });

  assert.equal((await getProgress(member)).state, 'abandoned');
});

test("a write without updatedAt takes the server's time", async () => {
  const member = await server.signIn();

  await putProgress(member, { updatedAt: undefined, lastCompletedDate: undefined }).expect(204);

  assert.equal((await getProgress(member)).updatedAt, server.clock.now().toISOString());
});

test('a queued day past the end of a since shortened series is accepted', async () => {
  const response = await putProgress(await server.signIn(), { completedDays: [1, 9] });

  assert.equal(response.status, 204);
});

test('PUT names seriesId when the series does not exist', async () => {
  const response = await putProgress(await server.signIn(), { seriesId: 'missing' }).expect(400);

  assert.equal(response.body.error.message, 'seriesId: is not in the catalog');
});

test("another account's days are not merged in", async () => {
  await putProgress(await server.signIn(), { completedDays: [1, 2, 3] });
  const member = await server.signIn();

  await putProgress(member, { completedDays: [1] });

  assert.deepEqual((await getProgress(member)).completedDays, [1]);
});
