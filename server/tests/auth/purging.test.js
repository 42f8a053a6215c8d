import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { purgeExpiredRows } from '../../src/auth/purgeExpiredRows.js';
import { createUniqueEmail, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

beforeEach(async () => {
  await server.database.query('TRUNCATE auth_tokens, one_time_codes, rate_limits');
  await server.signIn();
  await server.requestSignInCode(createUniqueEmail());
});

async function countRowsAfterPurge(tableName, elapsedMin) {
  await purgeExpiredRows(server.database, new Date(Date.now() + elapsedMin * millisecondsInMinute));
  const { rowCount } = await server.database.query(`SELECT FROM ${tableName}`);
  return rowCount;
}

for (const { tableName, elapsedMin, expectedRowCount } of [
  { tableName: 'one_time_codes', elapsedMin: 5, expectedRowCount: 1 },
  { tableName: 'one_time_codes', elapsedMin: 11, expectedRowCount: 0 },
  { tableName: 'rate_limits', elapsedMin: 55, expectedRowCount: 5 },
  { tableName: 'rate_limits', elapsedMin: minutesInDay, expectedRowCount: 0 },
  { tableName: 'auth_tokens', elapsedMin: 89 * minutesInDay, expectedRowCount: 1 },
  { tableName: 'auth_tokens', elapsedMin: 91 * minutesInDay, expectedRowCount: 0 },
]) {
  test(`a purge after ${elapsedMin} minutes leaves ${expectedRowCount} in ${tableName}`, async () => {
    assert.equal(await countRowsAfterPurge(tableName, elapsedMin), expectedRowCount);
  });
}
