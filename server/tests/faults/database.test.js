import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { lockAccount } from '../../src/account/queries.js';
import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { isDatabaseUnavailable } from '../../src/database/databaseErrors.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { buildCatalog, buildCheckIn, buildSeriesProgress } from '../support/builders.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery } from '../support/waiting.js';

const { database, url, drop } = await createTestDatabase();
await publishCatalog(database, buildCatalog());
const proxy = await startTcpProxy(url);
const server = await startTestServer({ databaseUrl: proxy.url });
const { api, authSubject, email } = await server.signIn();

afterEach(() => proxy.endOutage());
after(async () => {
  await server.stop();
  proxy.stop();
  await drop();
});

function putSeriesProgress() {
  return api.put('/series-progress/series-1').send(buildSeriesProgress());
}

/** Calls interruptQuery(processId) while a request is inside its transaction. */
function getInterruptedResponse(interruptQuery) {
  return runInTransaction(database, async (client) => {
    await lockAccount(client, authSubject);
    const [response] = await Promise.all([
      putSeriesProgress(),
      waitForBlockedQuery(database).then(interruptQuery),
    ]);
    return response;
  });
}

function terminateBackend(processId) {
  return database.query('SELECT pg_terminate_backend($1, 5000)', [processId]);
}

for (const [route, sendRequest] of Object.entries({
  'GET /healthz': () => api.get('/healthz'),
  'POST /auth/code': () => server.postCodeRequest(email),
  'POST /auth/verify': () => server.postVerification({ email, code: '123456' }),
  'POST /check-ins': () => api.post('/check-ins').send(buildCheckIn()),
  'GET /catalog': () => api.get('/catalog'),
  'GET /media': () => api.get('/media/class-1.0123456789ab.mp4'),
})) {
  test(`${route} returns 503 while the database is unreachable`, async () => {
    proxy.startOutage();

    const response = await sendRequest();

    assert.deepEqual([response.status, response.body.error.code], [503, 'database_unavailable']);
  });
}

test('a write that failed in an outage succeeds afterwards without a restart', async () => {
  const checkIn = buildCheckIn();
  await api.get('/healthz').expect(200);
  proxy.startOutage();
  await api.post('/check-ins').send(checkIn).expect(503);
  proxy.endOutage();

  await api.post('/check-ins').send(checkIn).expect(204);

  assert.deepEqual((await api.get('/check-ins')).body.items, [checkIn]);
});

test('a backend terminated inside a transaction returns 503', async () => {
  const response = await getInterruptedResponse(terminateBackend);

  assert.equal(response.status, 503);
});

test('more terminated transactions than the pool has connections do not exhaust it', async () => {
  for (let count = 0; count <= server.database.options.max; count += 1) {
    await getInterruptedResponse(terminateBackend);
  }

  assert.equal((await putSeriesProgress()).status, 204);
});

test('a connection dropped inside a transaction returns 503', async () => {
  const response = await getInterruptedResponse(proxy.startOutage);

  assert.equal(response.status, 503);
});

test('a catalog read that failed is not served from the cache', async () => {
  await runInTransaction(database, async (client) => {
    await client.query('LOCK TABLE classes');
    await Promise.all([
      api.get('/catalog').expect(503),
      waitForBlockedQuery(database).then(terminateBackend),
    ]);
  });

  assert.equal((await api.get('/catalog')).body.classes.length, 10);
});

test('a query that exceeds query_timeout counts as an unavailable database', async (context) => {
  const pool = createDatabase(url, server.logger, { query_timeout: 10 });
  context.after(() => pool.end());

  await assert.rejects(pool.query('SELECT pg_sleep(30)'), isDatabaseUnavailable);
});
