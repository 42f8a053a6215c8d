import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { buildCatalog, buildClass, buildSeries } from '../support/builders.js';
import { startScript } from '../support/processes.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery } from '../support/waiting.js';

const UPDATE = {
  classes: [buildClass({ id: 'class-2', title: 'Renamed class' })],
  series: [buildSeries({ title: 'Renamed series' })],
};

const server = await startTestServer();
const { database } = server;
const member = await server.signIn();
after(server.stop);

beforeEach(() => publishCatalog(database, buildCatalog()));

async function getCatalog(updatedSince) {
  return (await member.api.get('/catalog').query({ updatedSince }).expect(200)).body;
}

function listTitles({ classes, series }) {
  return [...classes, ...series].map(({ title }) => title);
}

/** While operation runs, a publish of UPDATE stalls after writing its class. */
function runWithSeriesLocked(operation) {
  return runInTransaction(database, async (client) => {
    await client.query('SELECT FROM series FOR UPDATE');
    return operation();
  });
}

test('GET /catalog returns every record in order of first publication', async () => {
  const { syncedAt, ...catalog } = await getCatalog();

  const classes = buildCatalog().classes.map((record) => ({ ...record, publishedAt: syncedAt }));
  assert.deepEqual(catalog, buildCatalog({ classes }));
});

test('GET /catalog shows a publish without a restart', async () => {
  await getCatalog();

  await publishCatalog(database, UPDATE);

  assert.equal((await getCatalog()).classes[1].title, 'Renamed class');
});

for (const { acceptEncoding, expectedEncoding } of [
  { acceptEncoding: 'gzip', expectedEncoding: 'gzip' },
  { acceptEncoding: 'identity', expectedEncoding: undefined },
]) {
  test(`GET /catalog honours Accept-Encoding: ${acceptEncoding}`, async () => {
    const response = await member.api.get('/catalog').set('Accept-Encoding', acceptEncoding);

    assert.equal(response.headers['content-encoding'], expectedEncoding);
    assert.equal(response.body.classes.length, 10);
  });
}

test('updatedSince returns only the records that changed', async () => {
  const { syncedAt } = await getCatalog();

  await publishCatalog(database, UPDATE);

  assert.deepEqual(listTitles(await getCatalog(syncedAt)), ['Renamed class', 'Renamed series']);
});

test('updatedSince returns nothing after the same input is published again', async () => {
  const { syncedAt } = await getCatalog();

  await publishCatalog(database, buildCatalog());

  assert.deepEqual(await getCatalog(syncedAt), { coaches: [], classes: [], series: [], syncedAt });
});

test('updatedSince returns a withdrawn class with its title', async () => {
  const { syncedAt } = await getCatalog();

  await publishCatalog(database, { classes: [buildClass({ id: 'class-9', isWithdrawn: true })] });

  const [{ title, isWithdrawn }] = (await getCatalog(syncedAt)).classes;
  assert.deepEqual({ title, isWithdrawn }, { title: 'Title of class-9', isWithdrawn: true });
});

test('a phone that syncs during a publish receives all of it at the next sync', async () => {
  const { publishPromise, syncedAt } = await runWithSeriesLocked(async () => {
    const publishPromise = publishCatalog(database, UPDATE);
    await waitForBlockedQuery(database);
    return { publishPromise, syncedAt: (await getCatalog()).syncedAt };
  });
  await publishPromise;

  assert.deepEqual(listTitles(await getCatalog(syncedAt)), ['Renamed class', 'Renamed series']);
});

test("a publish reaches phones after the database's clock has moved back", async () => {
  await database.query("UPDATE catalog_state SET updated_at = updated_at + interval '1 hour'");
  const { syncedAt } = await getCatalog();

  await publishCatalog(database, UPDATE);

  assert.deepEqual(listTitles(await getCatalog(syncedAt)), ['Renamed class', 'Renamed series']);
});

test('the syncedAt of an earlier publish needs no full sync', async () => {
  const { syncedAt } = await getCatalog();

  await publishCatalog(database, UPDATE);

  assert.equal((await getCatalog(syncedAt)).needsFullSync, undefined);
});

for (const [order, updatedSince] of [
  ['before', '2020-01-01T00:00:00.000Z'],
  ['after', '2099-01-01T00:00:00.000Z'],
]) {
  test(`another database's syncedAt from ${order} the last publish needs a full sync`, async () => {
    assert.equal((await getCatalog(updatedSince)).needsFullSync, true);
  });
}

test('a publish killed halfway leaves the previous catalog unchanged', async () => {
  await runWithSeriesLocked(async () => {
    const { child, exit } = startScript('server/tests/catalog/publishProcess.js', {
      DATABASE_URL: server.databaseUrl,
      CATALOG_JSON: JSON.stringify(UPDATE),
    });
    await waitForBlockedQuery(database);
    child.kill('SIGKILL');
    await exit;
  });

  const { classes, series } = await publishCatalog(database, buildCatalog(), { isDryRun: true });
  assert.deepEqual([classes.changed, series.changed], [[], []]);
});
