import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, describe, test } from 'node:test';

import { buildCheckIn } from '../support/builders.js';
import { listTablesContaining } from '../support/databaseDump.js';
import { createUniqueEmail, createWrongCode, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { api, clock, postCodeRequest, postVerification, requestSignInCode, signIn } = server;
after(server.stop);

describe('POST /auth/code', () => {
  test('emails a 6-digit code and its lifetime', async () => {
    const email = createUniqueEmail();

    await postCodeRequest(email).expect(204);

    assert.match(server.inbox.findLatestMessage(email).text, /is \d{6}\s+.* 10 minutes/);
  });

  test('responds the same for a known and an unknown address', async () => {
    const { email } = await signIn();

    const known = await postCodeRequest(email);
    const unknown = await postCodeRequest(createUniqueEmail());

    assert.deepEqual([known.status, known.text], [204, '']);
    assert.deepEqual([unknown.status, unknown.text], [204, '']);
  });

  test('stores no address before its code is verified', async () => {
    await requestSignInCode('unverified@example.com');

    assert.deepEqual(await listTablesContaining(server.database, 'unverified'), []);
  });

  test('does not store the code as text', async () => {
    const code = await requestSignInCode(createUniqueEmail());

    assert.deepEqual(await listTablesContaining(server.database, `"${code}"`), []);
  });

  for (const email of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    test(`returns 400 for the two recipients in ${JSON.stringify(email)}`, async () => {
      const response = await postCodeRequest(email);

      assert.equal(response.status, 400);
    });
  }
});

describe('POST /auth/verify', () => {
  test('returns the same account and history for an address in another case', async () => {
    const firstDevice = await signIn(' Ana@Example.com');
    const checkIn = buildCheckIn();
    await firstDevice.api.post('/check-ins').send(checkIn).expect(204);

    const secondDevice = await signIn('ana@example.com');

    assert.equal(secondDevice.authSubject, firstDevice.authSubject);
    assert.deepEqual((await secondDevice.api.get('/check-ins')).body.items, [checkIn]);
  });

  test('accepts an address with an apostrophe and a plus sign', async () => {
    const member = await signIn("o'brien+leeway@example.com");

    const { body } = await member.api.get('/account/export');

    assert.equal(body.email, "o'brien+leeway@example.com");
  });

  test('returns invalid_code for a wrong code', async () => {
    const email = createUniqueEmail();
    const code = createWrongCode(await requestSignInCode(email));

    const response = await postVerification({ email, code });

    assert.deepEqual([response.status, response.body.error.code], [400, 'invalid_code']);
  });

  test("returns 400 for another address's code", async () => {
    const code = await requestSignInCode(createUniqueEmail());

    const response = await postVerification({ email: createUniqueEmail(), code });

    assert.equal(response.status, 400);
  });

  test('returns 400 for a used code', async () => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(email);
    await postVerification({ email, code }).expect(200);

    const response = await postVerification({ email, code });

    assert.equal(response.status, 400);
  });

  test('returns 400 for a code that a newer one replaced', async () => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(email);
    await requestSignInCode(email);

    const response = await postVerification({ email, code });

    assert.equal(response.status, 400);
  });

  for (const { ageMin, expectedStatus } of [
    { ageMin: 9.9, expectedStatus: 200 },
    { ageMin: 10, expectedStatus: 400 },
  ]) {
    test(`returns ${expectedStatus} for a code that is ${ageMin} minutes old`, async () => {
      const email = createUniqueEmail();
      const code = await requestSignInCode(email);
      clock.advanceMinutes(ageMin);

      const response = await postVerification({ email, code });

      assert.equal(response.status, expectedStatus);
    });
  }
});

describe('an auth token', () => {
  test('is stored as its SHA-256 hash', async () => {
    const { authSubject, token } = await signIn();

    const { rows } = await server.database.query(
      'SELECT token_hash FROM auth_tokens WHERE account_id = $1',
      [authSubject],
    );

    assert.deepEqual(rows, [{ token_hash: createHash('sha256').update(token).digest() }]);
  });

  test('that was never issued returns unauthorized', async () => {
    const response = await api.get('/profile').auth('never-issued', { type: 'bearer' });

    assert.deepEqual([response.status, response.body.error.code], [401, 'unauthorized']);
  });

  test('expires after 90 days unused', async () => {
    const member = await signIn();
    clock.advanceDays(90.1);

    assert.equal((await member.api.get('/profile')).status, 401);
  });

  test('stays valid past 90 days while it is used', async () => {
    const member = await signIn();
    clock.advanceDays(89);
    await member.api.get('/profile').expect(200);
    clock.advanceDays(89);

    assert.equal((await member.api.get('/profile')).status, 200);
  });

  test('is revoked by POST /auth/sign-out', async () => {
    const member = await signIn();

    await member.api.post('/auth/sign-out').expect(204);

    assert.equal((await member.api.get('/profile')).status, 401);
  });

  test("stays valid when the member's other device signs out", async () => {
    const firstDevice = await signIn();
    const secondDevice = await signIn(firstDevice.email);

    await secondDevice.api.post('/auth/sign-out').expect(204);

    assert.equal((await firstDevice.api.get('/profile')).status, 200);
  });
});
