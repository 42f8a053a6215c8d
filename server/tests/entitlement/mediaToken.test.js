import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { buildCatalog, buildClass } from '../support/builders.js';
import { postReceipt, startEntitlementFixture } from './entitlementFixture.js';

const VIDEO_CONTENT = 'paid video bytes';
const PAID_CLASS = buildClass({ isFree: false });

const { server, clock, googlePlay, getDateAfterDays } = await startEntitlementFixture();
await publishCatalog(server.database, buildCatalog({ classes: [PAID_CLASS], series: [] }));
await writeFile(path.join(server.mediaDirectory, PAID_CLASS.videoPath), VIDEO_CONTENT);

async function obtainMediaToken(subscriptionOptions) {
  const subscription = googlePlay.createSubscription(subscriptionOptions);
  const { body } = await postReceipt(await server.signIn(), subscription).expect(200);
  return body.mediaToken;
}

function requestPaidVideo(token) {
  return server.api.get(`/media/${PAID_CLASS.videoPath}`).query({ token });
}

async function assertVideoRefused(token) {
  const { body } = await requestPaidVideo(token).expect(403);
  assert.equal(body.error.code, 'subscription_required');
}

test("a subscriber's mediaToken opens a paid video for 12 hours", async () => {
  const token = await obtainMediaToken();

  clock.advanceMinutes(12 * 60 - 1);
  const { body } = await requestPaidVideo(token).expect(200);
  assert.equal(body.toString(), VIDEO_CONTENT);
  clock.advanceMinutes(1);
  await assertVideoRefused(token);
});

test('a mediaToken expires with the subscription', async () => {
  const token = await obtainMediaToken({ expiryTime: getDateAfterDays(0.25) });

  clock.advanceHours(6);

  await assertVideoRefused(token);
});

const TOKEN_ALTERATIONS = {
  'no token': () => undefined,
  'a later expiry': (token) => `9${token}`,
  'another signature': (token) => token.replace(/\..+/, `.${'A'.repeat(43)}`),
  'a truncated token': (token) => token.slice(0, -1),
  'a repeated token parameter': (token) => [token, token],
};

for (const [description, alterToken] of Object.entries(TOKEN_ALTERATIONS)) {
  test(`a paid video is refused with ${description}`, async () => {
    await assertVideoRefused(alterToken(await obtainMediaToken()));
  });
}
