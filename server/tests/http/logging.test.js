import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { grantFakeSubscription } from '../../../dev/server/fakeStoreVerifier.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { api, database, logLines } = server;
after(server.stop);

/** Drops pid and hostname, whose digits could equal a code by chance. */
function getLogText() {
  return JSON.stringify(logLines.map((line) => ({ ...JSON.parse(line), pid: 0, hostname: '' })));
}

/** Makes sign-in fail with a PostgreSQL error whose detail quotes the address. */
async function triggerUnexpectedError(context) {
  await database.query('ALTER TABLE accounts ADD CONSTRAINT reject_all CHECK (false) NOT VALID');
  context.after(() => database.query('ALTER TABLE accounts DROP CONSTRAINT reject_all'));
  const email = 'ben@example.com';
  return server.postVerification({ email, code: await server.requestSignInCode(email) });
}

test('a request is logged by its method, route pattern and status', async () => {
  const member = await server.signIn();

  await member.api.delete('/favourites/panic-at-work');

  const { method, route, status } = JSON.parse(logLines.at(-1));
  assert.deepEqual([method, route, status], ['DELETE', '/favourites/:classId', 204]);
});

test("a member's requests log no address, code, token or class id", async () => {
  const { email, token, ...member } = await server.signIn();
  const { code } = server.inbox.findLatestMessage(email);
  await grantFakeSubscription(database, member.authSubject);
  const { mediaToken } = (await member.api.get('/entitlement')).body;

  await server.postCodeRequest(email, '192.0.2.44');
  await server.postVerification({ email, code });
  await api.post('/auth/verify').type('json').send(`{"email":"${email}","code":"${code}"`);
  await api.post('/delete-account/confirm').type('form').send({ email, code });
  await api.get('/media/panic-at-work.mp4').query({ token: mediaToken });
  await member.api.get(`/${email}`).query({ token });
  await member.api.delete('/account');

  const secrets = [email, '192.0.2.44', '127.0.0.1', code, token, mediaToken, 'panic-at-work'];
  assert.deepEqual(
    secrets.filter((secret) => getLogText().includes(secret)),
    [],
  );
});

test('an unexpected error is logged without the row that caused it', async (context) => {
  await triggerUnexpectedError(context);

  assert.match(getLogText(), /violates check constraint/);
  assert.doesNotMatch(getLogText(), /ben@example\.com/);
});

test('an unexpected error returns 500 without its details', async (context) => {
  const response = await triggerUnexpectedError(context);

  assert.equal(response.status, 500);
  assert.deepEqual(response.body, {
    error: { code: 'internal_error', message: 'The server failed to process the request.' },
  });
});
