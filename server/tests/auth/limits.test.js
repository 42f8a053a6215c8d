import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { millisecondsInHour } from 'date-fns/constants';

import { getClientNetwork } from '../../src/auth/clientNetwork.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import {
  createUniqueEmail,
  createUniqueIpAddress,
  createWrongCode,
  startTestServer,
} from '../support/testServer.js';

const server = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
const { postCodeRequest, postVerification, requestSignInCode, submitWrongCodes } = server;
after(async () => {
  await secondServer.stop();
  await server.stop();
});

function selectInstance(index) {
  return index % 2 === 0 ? server : secondServer;
}

/** rate-limiter-flexible reads the system clock, so the stored windows move instead. */
async function advanceRateLimitHours(hourCount) {
  await server.database.query('UPDATE rate_limits SET expire = expire - $1', [
    hourCount * millisecondsInHour,
  ]);
}

async function requestFiveCodes() {
  const email = createUniqueEmail();
  const ipAddress = createUniqueIpAddress();
  await countParallelStatuses(5, () => postCodeRequest(email, ipAddress).expect(204));
  return { email, ipAddress };
}

async function failThirtyTimes(email) {
  for (let codeIndex = 0; codeIndex < 6; codeIndex += 1) {
    await requestSignInCode(email);
    await submitWrongCodes(email, 5);
  }
}

describe('code requests', () => {
  test('the sixth in an hour for one address and IP returns 429 with Retry-After', async () => {
    const { email, ipAddress } = await requestFiveCodes();

    const response = await postCodeRequest(email, ipAddress);

    assert.deepEqual([response.status, response.body.error.code], [429, 'rate_limited']);
    assert.equal(Math.ceil(response.headers['retry-after'] / 60), 60);
  });

  test('are accepted again after an hour', async () => {
    const { email, ipAddress } = await requestFiveCodes();
    await advanceRateLimitHours(1);

    assert.equal((await postCodeRequest(email, ipAddress)).status, 204);
  });

  test('from one IP do not block the same address on another IP', async () => {
    const { email } = await requestFiveCodes();

    assert.equal((await postCodeRequest(email, createUniqueIpAddress())).status, 204);
  });

  test('ignore X-Forwarded-For when no proxy is trusted', async (context) => {
    const directServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      trustedProxyCount: 0,
    });
    context.after(directServer.stop);
    const email = createUniqueEmail();

    const counts = await countParallelStatuses(6, () =>
      directServer.postCodeRequest(email, createUniqueIpAddress()),
    );

    assert.deepEqual(counts, { 204: 5, 429: 1 });
  });

  test('count every address in one IPv6 /64 as one IP', async () => {
    const email = createUniqueEmail();

    const counts = await countParallelStatuses(6, (index) =>
      postCodeRequest(email, `2001:db8:0:1::${index + 1}`),
    );

    assert.deepEqual(counts, { 204: 5, 429: 1 });
  });

  test('count an IPv4-mapped IPv6 address as its IPv4 address', () => {
    assert.equal(getClientNetwork('::ffff:192.0.2.7'), '192.0.2.7');
  });
});

describe('verification attempts', () => {
  for (const { failureCount, expectedStatus } of [
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ]) {
    test(`the correct code returns ${expectedStatus} after ${failureCount} wrong ones`, async () => {
      const email = createUniqueEmail();
      const code = await requestSignInCode(email);
      await submitWrongCodes(email, failureCount);

      assert.equal((await postVerification({ email, code })).status, expectedStatus);
    });
  }

  test('a new code works after the previous one ran out of attempts', async () => {
    const email = createUniqueEmail();
    await requestSignInCode(email);
    await submitWrongCodes(email, 5);
    const code = await requestSignInCode(email);

    assert.equal((await postVerification({ email, code })).status, 200);
  });

  for (const { elapsedHours, expectedStatus } of [
    { elapsedHours: 23, expectedStatus: 429 },
    { elapsedHours: 24, expectedStatus: 200 },
  ]) {
    test(`a new code returns ${expectedStatus} ${elapsedHours} hours after 30 failures`, async () => {
      const email = createUniqueEmail();
      await failThirtyTimes(email);
      await advanceRateLimitHours(elapsedHours);
      const code = await requestSignInCode(email);

      assert.equal((await postVerification({ email, code })).status, expectedStatus);
    });
  }

  test('a successful sign-in does not count as a failure', async () => {
    const { email } = await server.signIn();
    await submitWrongCodes(email, 29);
    const code = await requestSignInCode(email);

    assert.equal((await postVerification({ email, code })).status, 200);
  });

  test('30 failures do not affect a signed-in device', async () => {
    const member = await server.signIn();

    await failThirtyTimes(member.email);

    assert.equal((await member.api.get('/profile')).status, 200);
  });
});

describe('two instances on one database', () => {
  test('accept a code once in 20 parallel attempts', async () => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(email);

    const counts = await countParallelStatuses(20, (index) =>
      selectInstance(index).postVerification({ email, code }),
    );

    assert.deepEqual(counts, { 200: 1, 400: 19 });
  });

  test('refuse the correct code after five wrong ones spread over both', async () => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(email);

    await countParallelStatuses(5, (index) =>
      selectInstance(index).postVerification({ email, code: createWrongCode(code) }),
    );

    assert.equal((await postVerification({ email, code })).status, 400);
  });

  test('send five codes for 20 parallel requests with one address and IP', async () => {
    const [email, ipAddress] = [createUniqueEmail(), createUniqueIpAddress()];

    const counts = await countParallelStatuses(20, (index) =>
      selectInstance(index).postCodeRequest(email, ipAddress),
    );

    assert.deepEqual(counts, { 204: 5, 429: 15 });
  });

  test('send 100 codes for 105 parallel requests from one IP', async () => {
    const ipAddress = createUniqueIpAddress();

    const counts = await countParallelStatuses(105, (index) =>
      selectInstance(index).postCodeRequest(createUniqueEmail(), ipAddress),
    );

    assert.deepEqual(counts, { 204: 100, 429: 5 });
  });

  test('count 30 failures for 40 parallel guesses at one address', async () => {
    const email = createUniqueEmail();

    const counts = await countParallelStatuses(40, (index) =>
      selectInstance(index).postVerification({ email, code: '123456' }),
    );

    assert.deepEqual(counts, { 400: 30, 429: 10 });
  });
});
