import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { countParallelStatuses } from '../support/parallelRequests.js';
import { createUniqueEmail, createWrongCode, startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  operator: { name: 'Calm & Co <Ltd>', email: 'help@example.com' },
});
const { api } = server;
after(server.stop);

function submitEmail(email) {
  return api.post('/delete-account').type('form').send({ email });
}

function submitCode({ email, code }) {
  return api.post('/delete-account/confirm').type('form').send({ email, code });
}

async function requestDeletionCode(email) {
  await submitEmail(email).expect(200);
  return server.inbox.findLatestMessage(email).code;
}

async function isSignedIn(member) {
  return (await member.api.get('/profile')).ok;
}

for (const [route, title] of Object.entries({
  '/help': 'Help',
  '/privacy': 'Privacy policy',
  '/terms': 'Terms of use',
  '/delete-account': 'Delete your account',
})) {
  test(`GET ${route} returns its page without a token`, async () => {
    const response = await api.get(route).expect(200).expect('Content-Type', /html/);

    assert.ok(response.text.includes(`<h1>${title}</h1>`));
  });
}

test('GET / redirects to the help page', async () => {
  const response = await api.get('/').expect(302);

  assert.equal(response.headers.location, '/help');
});

test("the privacy policy shows the operator's name as text", async () => {
  const response = await api.get('/privacy');

  assert.match(response.text, /Calm &amp; Co &lt;Ltd&gt;/);
});

describe('the account deletion page', () => {
  test('says that the subscription is not cancelled', async () => {
    const response = await api.get('/delete-account');

    assert.match(response.text, /doesn’t cancel Leeway Plus/);
  });

  test('sends an email that says what the code does', async () => {
    const email = createUniqueEmail();

    await submitEmail(email);

    assert.match(server.inbox.findLatestMessage(email).text, /permanently delete/);
  });

  test('deletes the account with the emailed code', async () => {
    const member = await server.signIn();
    const email = ` ${member.email.toUpperCase()}`;

    const response = await submitCode({ email, code: await requestDeletionCode(email) });

    assert.match(response.text, /<h1>Account deleted/);
    assert.equal(await isSignedIn(member), false);
  });

  test('keeps the account and explains a wrong code', async () => {
    const member = await server.signIn();
    const code = createWrongCode(await requestDeletionCode(member.email));

    const response = await submitCode({ email: member.email, code }).expect(400);

    assert.match(response.text, /That code is wrong or has expired/);
    assert.equal(await isSignedIn(member), true);
  });

  test('rejects a sign-in code', async () => {
    const { email } = await server.signIn();

    const response = await submitCode({ email, code: await server.requestSignInCode(email) });

    assert.equal(response.status, 400);
  });

  test('sends a code that does not sign in', async () => {
    const email = createUniqueEmail();
    const code = await requestDeletionCode(email);

    assert.equal((await server.postVerification({ email, code })).status, 400);
  });

  test('does not reveal whether an address has an account before the code', async () => {
    await server.signIn('known@example.com');

    const known = await submitEmail('known@example.com');
    const unknown = await submitEmail('unknown@example.com');

    assert.equal(unknown.text.replaceAll('unknown@', 'known@'), known.text);
  });

  test('says that nothing was deleted when a confirmed address has no account', async () => {
    const email = createUniqueEmail();

    const response = await submitCode({ email, code: await requestDeletionCode(email) });

    assert.match(response.text, /Nothing was deleted/);
  });

  test('shows an invalid address again as text', async () => {
    const response = await submitEmail('"><b>').expect(400);

    assert.match(response.text, /value="&quot;&gt;&lt;b&gt;"/);
  });

  test('sends five codes an hour at most', async () => {
    const email = createUniqueEmail();

    assert.deepEqual(await countParallelStatuses(6, () => submitEmail(email)), { 200: 5, 429: 1 });
  });
});
