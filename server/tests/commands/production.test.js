import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { after, describe, test } from 'node:test';

import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { startMailInbox } from '../../../dev/server/mailInbox.js';
import { lockAccount } from '../../src/account/queries.js';
import { listPendingMigrations } from '../../src/database/migrateDatabase.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { readSettings } from '../../src/settings.js';
import { buildCheckIn } from '../support/builders.js';
import { runScript, startScript } from '../support/processes.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTestClient } from '../support/testServer.js';
import { waitForBlockedQuery, waitUntil } from '../support/waiting.js';

const MAIN_SCRIPT = 'server/src/main.js';
const MIGRATE_SCRIPT = 'server/src/commands/migrate.js';

const { database, url: databaseUrl, drop } = await createTestDatabase();
const inbox = await startMailInbox();
after(() => Promise.all([inbox.stop(), drop()]));

const environment = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: inbox.url,
  MAIL_FROM: 'Leeway <hello@example.com>',
  MEDIA_DIRECTORY: tmpdir(),
  SIGNING_SECRET: 'x'.repeat(32),
  HOST: '127.0.0.1',
  PORT: '0',
};

async function startProductionServer(context) {
  const script = startScript(MAIN_SCRIPT, environment);
  context.after(() => script.child.kill('SIGKILL'));
  const [, port] = await waitUntil(() => /"port":(\d+)/.exec(script.getOutput()), 'it listens');
  return { ...script, ...createTestClient(`http://127.0.0.1:${port}`, inbox) };
}

describe('readSettings', () => {
  test('names every missing variable', () => {
    const incomplete = { ...environment, SMTP_URL: undefined, PORT: '' };

    assert.throws(() => readSettings(incomplete), /SMTP_URL is not set\.\nPORT is not set\./);
  });

  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'SIGNING_SECRET',
    'PORT',
    'TRUSTED_PROXY_COUNT',
  ]) {
    test(`names an invalid ${name} without its value`, () => {
      assert.throws(
        () => readSettings({ ...environment, [name]: 'secret-value' }),
        ({ message }) => message.startsWith(`${name} must`) && !message.includes('secret-value'),
      );
    });
  }
});

describe('npm run migrate', () => {
  test('applies each migration once when two instances run it in parallel', async (context) => {
    const emptyDatabase = await createTemporaryDatabase();
    context.after(emptyDatabase.drop);

    const [first, second] = await Promise.all(
      [1, 2].map(() => runScript(MIGRATE_SCRIPT, { DATABASE_URL: emptyDatabase.url })),
    );

    assert.deepEqual([first.exitCode, second.exitCode], [0, 0]);
    assert.equal(`${first.output}${second.output}`.match(/Applied 0001_accounts/g).length, 1);
  });

  test('leaves no pending migration', async () => {
    assert.deepEqual(await listPendingMigrations(database), []);
  });
});

describe('npm start', () => {
  test('says to migrate an empty database', async (context) => {
    const emptyDatabase = await createTemporaryDatabase();
    context.after(emptyDatabase.drop);

    const result = await runScript(MAIN_SCRIPT, {
      ...environment,
      DATABASE_URL: emptyDatabase.url,
    });

    assert.equal(result.exitCode, 1);
    assert.match(result.output, /^.*Run "npm run migrate" first\.\n$/);
  });

  test('names a MEDIA_DIRECTORY that does not exist', async () => {
    const result = await runScript(MAIN_SCRIPT, { ...environment, MEDIA_DIRECTORY: 'missing' });

    assert.equal(result.exitCode, 1);
    assert.match(result.output, /^MEDIA_DIRECTORY must be an existing directory: .*missing\n$/);
  });

  test('purges expired rows at startup', async (context) => {
    await database.query("INSERT INTO rate_limits VALUES ('expired', 1, 0)");

    await startProductionServer(context);

    const isPurged = async () =>
      (await database.query("SELECT FROM rate_limits WHERE key = 'expired'")).rowCount === 0;
    await assert.doesNotReject(waitUntil(isPurged, 'the expired row is purged'));
  });

  test('does not serve the dev inbox', async (context) => {
    const { api } = await (await startProductionServer(context)).signIn();

    assert.equal((await api.get('/dev/sign-in-code')).status, 404);
  });

  test('refuses a receipt from the fake store', async (context) => {
    const { api } = await (await startProductionServer(context)).signIn();
    const purchase = { store: 'fake', receipt: 'leeway.plus.annual:1' };

    assert.equal((await api.post('/entitlement/verify').send(purchase)).status, 400);
  });

  test('finishes a running request on SIGTERM and then exits with 0', async (context) => {
    const server = await startProductionServer(context);
    const { api, authSubject } = await server.signIn();

    const { statusPromise } = await runInTransaction(database, async (client) => {
      await lockAccount(client, authSubject);
      const request = api.post('/check-ins').send(buildCheckIn());
      const statusPromise = request.then((response) => response.status);
      await waitForBlockedQuery(database);
      server.child.kill('SIGTERM');
      await waitUntil(() => server.getOutput().includes('Server stopping'), 'shutdown starts');
      return { statusPromise };
    });

    assert.equal(await statusPromise, 204);
    assert.equal((await server.exit).exitCode, 0);
  });
});
