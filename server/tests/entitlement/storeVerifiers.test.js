import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { createApp } from '../../src/createApp.js';
import { InvalidReceiptError } from '../../src/entitlement/storeErrors.js';
import { createStoreVerifiers } from '../../src/entitlement/storeVerifiers.js';
import { startTestServer } from '../support/testServer.js';
import { hasAccess, postReceipt } from './entitlementFixture.js';

const FAKE_PURCHASE = { store: 'fake', receipt: 'leeway.plus.annual:1' };

const devServer = await startTestServer();
const productionApp = createApp({ ...devServer, storeVerifiers: createStoreVerifiers({}) });
const keyDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-keys-'));

after(() => Promise.all([devServer.stop(), rm(keyDirectory, { recursive: true })]));

/** Returns the member with an api that calls productionApp, which shares the dev database. */
function connectToProduction({ token }) {
  return { api: supertest.agent(productionApp).auth(token, { type: 'bearer' }) };
}

async function writeKeyFile(fileName, content) {
  const filePath = path.join(keyDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

function generatePrivateKey(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

test('the dev server accepts a fake receipt', async () => {
  const { body } = await postReceipt(await devServer.signIn(), FAKE_PURCHASE).expect(200);

  assert.equal(body.active, true);
});

test('the production server refuses a fake receipt', async () => {
  const member = connectToProduction(await devServer.signIn());

  await postReceipt(member, FAKE_PURCHASE).expect(400);

  assert.equal(await hasAccess(member), false);
});

test('the production server ignores a fake subscription in its database', async () => {
  const member = await devServer.signIn();
  await postReceipt(member, FAKE_PURCHASE).expect(200);

  assert.equal(await hasAccess(connectToProduction(member)), false);
});

for (const store of ['apple', 'google']) {
  test(`${store} without credentials answers 503 and grants nothing`, async () => {
    const member = connectToProduction(await devServer.signIn());

    await postReceipt(member, { store, receipt: 'receipt' }).expect(503);

    assert.equal(await hasAccess(member), false);
  });
}

test('createStoreVerifiers accepts key files saved with a BOM and CRLF', async (context) => {
  const fetchMock = context.mock.method(globalThis, 'fetch', () => assert.fail('fetch was called'));
  const appleKey = generatePrivateKey('ec', { namedCurve: 'P-256' }).replaceAll('\n', '\r\n');
  const googleKey = JSON.stringify({
    client_email: 'billing@example.com',
    private_key: generatePrivateKey('rsa', { modulusLength: 2048 }),
  });

  const { apple, google } = createStoreVerifiers({
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: await writeKeyFile('apple.p8', `\uFEFF${appleKey}`),
    GOOGLE_PLAY_KEY_FILE: await writeKeyFile('google.json', `\uFEFF${googleKey}\r\n`),
  });

  // Only a configured verifier examines the receipt, and it refuses this one without a request.
  await assert.rejects(apple.verifyReceipt('?', new Date()), InvalidReceiptError);
  await assert.rejects(google.verifyReceipt('?', new Date()), InvalidReceiptError);
  assert.equal(fetchMock.mock.callCount(), 0);
});

test('createStoreVerifiers names the missing variables of partial credentials', () => {
  assert.throws(() => createStoreVerifiers({ APP_STORE_KEY_ID: 'key' }), {
    message: 'Store credentials are incomplete: set APP_STORE_ISSUER_ID, APP_STORE_KEY_FILE',
  });
});

test('createStoreVerifiers names the variable of a missing key file', () => {
  const environment = { GOOGLE_PLAY_KEY_FILE: path.join(keyDirectory, 'missing.json') };

  assert.throws(() => createStoreVerifiers(environment), /GOOGLE_PLAY_KEY_FILE is invalid: ENOENT/);
});

test('createStoreVerifiers reports a malformed key file without quoting it', async () => {
  const filePath = await writeKeyFile('malformed.json', 'secret key material');

  assert.throws(() => createStoreVerifiers({ GOOGLE_PLAY_KEY_FILE: filePath }), {
    message: `GOOGLE_PLAY_KEY_FILE is invalid: ${filePath} is not a key file from the store`,
  });
});
