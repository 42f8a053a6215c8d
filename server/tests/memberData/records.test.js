import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { upsertCheckIn } from '../../src/checkIns/queries.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { buildCatalog, buildCheckIn, buildClass, buildSession } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery } from '../support/waiting.js';

const LATER_TIME = '2026-03-02T09:10:00.000Z';

const server = await startTestServer();
await publishCatalog(server.database, buildCatalog());
after(server.stop);

async function getPage(member, route, cursor) {
  const response = await member.api.get(route).query({ cursor }).expect(200);
  return response.body;
}

for (const { route, buildRecord, timeField, edit } of [
  { route: '/check-ins', buildRecord: buildCheckIn, timeField: 'at', edit: { mood: 5 } },
  { route: '/sessions', buildRecord: buildSession, timeField: 'startedAt', edit: { moodAfter: 5 } },
]) {
  const postRecord = (member, record) => member.api.post(route).send(record).expect(204);
  const listRecords = async (member, cursor) => (await getPage(member, route, cursor)).items;

  describe(route, () => {
    test('returns a posted record unchanged', async () => {
      const member = await server.signIn();
      const record = buildRecord();

      await postRecord(member, record);

      assert.deepEqual(await listRecords(member), [record]);
    });

    test('stores one record for ten parallel retries', async () => {
      const member = await server.signIn();
      const record = buildRecord();

      await Promise.all(Array.from({ length: 10 }, () => postRecord(member, record)));

      assert.deepEqual(await listRecords(member), [record]);
    });

    test('replaces a record with a copy that has a later updatedAt', async () => {
      const member = await server.signIn();
      const original = buildRecord();
      const edited = { ...original, ...edit, updatedAt: LATER_TIME };

      await postRecord(member, original);
      await postRecord(member, edited);

      assert.deepEqual(await listRecords(member), [edited]);
    });

    test('ignores a copy that has an earlier updatedAt', async () => {
      const member = await server.signIn();
      const original = buildRecord();
      const edited = { ...original, ...edit, updatedAt: LATER_TIME };

      await postRecord(member, edited);
      await postRecord(member, original);

      assert.deepEqual(await listRecords(member), [edited]);
    });

    test("does not list another account's records", async () => {
      await postRecord(await server.signIn(), buildRecord());

      assert.deepEqual(await listRecords(await server.signIn()), []);
    });

    test("does not overwrite another account's record that has the same id", async () => {
      const owner = await server.signIn();
      const record = buildRecord();
      await postRecord(owner, record);

      const copy = { ...record, ...edit, updatedAt: LATER_TIME, accountId: owner.authSubject };
      await postRecord(await server.signIn(), copy);

      assert.deepEqual(await listRecords(owner), [record]);
    });

    test('returns only new and changed records after a stored cursor', async () => {
      const member = await server.signIn();
      const original = buildRecord();
      await postRecord(member, original);
      await postRecord(member, buildRecord());
      const { cursor } = await getPage(member, route);
      const added = buildRecord();
      const edited = { ...original, ...edit, updatedAt: LATER_TIME };

      await postRecord(member, added);
      await postRecord(member, edited);

      assert.deepEqual(await listRecords(member, cursor), [added, edited]);
    });

    test('keeps the cursor when nothing has changed', async () => {
      const member = await server.signIn();
      await postRecord(member, buildRecord());
      const { cursor } = await getPage(member, route);

      assert.deepEqual(await getPage(member, route, cursor), {
        items: [],
        cursor,
        hasMore: false,
        totalCount: 1,
      });
    });

    for (const [condition, instant, localDate] of [
      ['was offline for months', '2025-06-01T08:00:00.000Z', '2025-06-01'],
      ['has its clock reset to 1970', '1970-01-01T00:05:00.000Z', '1969-12-31'],
      ['has its clock decades ahead', '2099-01-01T08:00:00.000Z', '2099-01-01'],
    ]) {
      test(`keeps the original time from a phone that ${condition}`, async () => {
        const member = await server.signIn();
        const record = buildRecord({ [timeField]: instant, updatedAt: instant, localDate });

        await postRecord(member, record);

        assert.deepEqual(await listRecords(member), [record]);
      });
    }

    test('returns an instant that was sent with an offset in UTC', async () => {
      const member = await server.signIn();

      await postRecord(member, buildRecord({ [timeField]: '2026-03-02T01:00:00+05:30' }));

      const [record] = await listRecords(member);
      assert.equal(record[timeField], '2026-03-01T19:30:00.000Z');
    });
  });
}

test('GET /check-ins splits 1,001 records into pages of 1,000 and 1', async () => {
  const member = await server.signIn();
  const checkIns = Array.from({ length: 1_001 }, () => buildCheckIn());
  await runInTransaction(server.database, async (client) => {
    for (const checkIn of checkIns) {
      await upsertCheckIn(client, member.authSubject, checkIn);
    }
  });

  const firstPage = await getPage(member, '/check-ins');
  const secondPage = await getPage(member, '/check-ins', firstPage.cursor);

  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.deepEqual(firstPage.items, checkIns.slice(0, 1_000));
  assert.deepEqual(secondPage.items, checkIns.slice(1_000));
});

test('a cursor read while a write is uncommitted misses neither it nor a later write', async () => {
  const member = await server.signIn();
  const [slowCheckIn, laterCheckIn] = [buildCheckIn(), buildCheckIn()];

  const { cursor, laterWrite } = await runInTransaction(server.database, async (client) => {
    await upsertCheckIn(client, member.authSubject, slowCheckIn);
    const laterWrite = upsertCheckIn(server.database, member.authSubject, laterCheckIn);
    await waitForBlockedQuery(server.database);
    return { cursor: (await getPage(member, '/check-ins')).cursor, laterWrite };
  });
  await laterWrite;

  const { items } = await getPage(member, '/check-ins', cursor);
  assert.deepEqual(items, [slowCheckIn, laterCheckIn]);
});

test('a cursor from before a backup was restored still yields later writes', async () => {
  const member = await server.signIn();
  await member.api.post('/check-ins').send(buildCheckIn());
  const { cursor } = await getPage(member, '/check-ins');
  await server.database.query('DELETE FROM check_ins; UPDATE accounts SET revision = 0');
  const checkIn = buildCheckIn();

  await member.api.post('/check-ins').send(checkIn);

  assert.deepEqual((await getPage(member, '/check-ins', cursor)).items, [checkIn]);
});

test('POST /sessions accepts a queued Session for a withdrawn class', async () => {
  const member = await server.signIn();
  await publishCatalog(server.database, {
    classes: [buildClass({ id: 'class-10', isWithdrawn: true })],
  });

  const response = await member.api.post('/sessions').send(buildSession({ classId: 'class-10' }));

  assert.equal(response.status, 204);
});

test('POST /sessions names classId when the class does not exist', async () => {
  const member = await server.signIn();

  const response = await member.api.post('/sessions').send(buildSession({ classId: 'missing' }));

  assert.equal(response.status, 400);
  assert.equal(response.body.error.message, 'classId: is not in the catalog');
});
