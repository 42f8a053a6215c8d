import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { startMailInbox } from '../../../dev/server/mailInbox.js';
import { createMailer } from '../../src/mail/createMailer.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestLogger } from '../support/testLogger.js';
import { createTestClient, createUniqueEmail, startTestServer } from '../support/testServer.js';

const REPLY_CODES_BY_RECIPIENT = { 'unknown@example.com': 550, 'deferred@example.com': 451 };

function checkRecipient({ address }, session, callback) {
  const responseCode = REPLY_CODES_BY_RECIPIENT[address];
  callback(responseCode && Object.assign(new Error(`<${address}> rejected`), { responseCode }));
}

const inbox = await startMailInbox({ onRcptTo: checkRecipient });
const proxy = await startTcpProxy(inbox.url);
const { logger, logLines } = createTestLogger();
const mailer = createMailer({ smtpUrl: proxy.url, from: 'hello@example.com', logger });
const server = await startTestServer({ logger, mailer });
const client = createTestClient(server.url, inbox);

afterEach(() => proxy.endOutage());
after(async () => {
  await server.stop();
  proxy.stop();
  await inbox.stop();
});

test('POST /auth/code returns 503 while SMTP is unreachable', async () => {
  proxy.startOutage();

  const response = await client.postCodeRequest(createUniqueEmail());

  assert.deepEqual([response.status, response.body.error.code], [503, 'mail_unavailable']);
});

test('a member who retried five times during an SMTP outage gets a code afterwards', async () => {
  const postCodeRequest = () => client.postCodeRequest('ana@example.com', '192.0.2.1');
  proxy.startOutage();
  await countParallelStatuses(5, () => postCodeRequest().expect(503));
  proxy.endOutage();

  assert.equal((await postCodeRequest()).status, 204);
});

test('a failed resend leaves the previous code valid', async () => {
  const email = createUniqueEmail();
  const code = await client.requestSignInCode(email);
  proxy.startOutage();
  await client.postCodeRequest(email).expect(503);

  assert.equal((await client.postVerification({ email, code })).status, 200);
});

test('a recipient that SMTP rejects permanently returns a 400 that names email', async () => {
  const response = await client.postCodeRequest('unknown@example.com').expect(400);

  assert.equal(response.body.error.message, 'email: was rejected by the mail server');
});

test('a recipient that SMTP defers returns 503', async () => {
  assert.equal((await client.postCodeRequest('deferred@example.com')).status, 503);
});

test('an SMTP rejection is logged with its reply code and without the address', async () => {
  await client.postCodeRequest('unknown@example.com');

  assert.match(logLines.join(''), /"responseCode":550/);
  assert.doesNotMatch(logLines.join(''), /@example\.com/);
});
