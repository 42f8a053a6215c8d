import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';

import pg from 'pg';

import { describeFailure } from '../../src/commands/runCommand.js';
import { runScript } from '../support/processes.js';

const DEV_SCRIPT = 'dev/server/main.js';
const STACK_FRAME_PATTERN = /^\s+at /m;

const closingServer = createServer((socket) => socket.destroy());
await once(closingServer.listen(0), 'listening');
const { port } = closingServer.address();
after(() => closingServer.close());

const environment = {
  DATABASE_URL: `postgres://127.0.0.1:${port}/leeway`,
  PORT: '0',
  METRO_PORT: '0',
};

test('npm run dev explains an unreachable PostgreSQL without a stack trace', async () => {
  const { exitCode, output } = await runScript(DEV_SCRIPT, environment);

  assert.equal(exitCode, 1);
  assert.match(output, /^Cannot connect to PostgreSQL: .+DATABASE_URL=postgres:\/\//s);
  assert.doesNotMatch(output, STACK_FRAME_PATTERN);
});

for (const variable of ['PORT', 'METRO_PORT']) {
  test(`npm run dev names ${variable} when that port is in use`, async () => {
    const result = await runScript(DEV_SCRIPT, { ...environment, [variable]: port });

    assert.deepEqual(result, {
      exitCode: 1,
      output: `Port ${port} is already in use. Free it, or set ${variable} to another port.\n`,
    });
  });
}

for (const { message, ...fields } of [
  { severity: 'FATAL', code: '28000', message: 'role "ana" does not exist' },
  { severity: 'FATAL', code: '28P01', message: 'password authentication failed for user "ana"' },
  { severity: 'ERROR', code: '42501', message: 'permission denied to create database' },
]) {
  test(`describeFailure gives the cause and an example URL for SQLSTATE ${fields.code}`, () => {
    const error = Object.assign(new pg.DatabaseError(message), fields);

    assert.match(describeFailure(error), new RegExp(`${message}.+DATABASE_URL=postgres://`, 's'));
  });
}

test('describeFailure returns null for a programming error', () => {
  assert.equal(describeFailure(new TypeError('rows is not iterable')), null);
});
