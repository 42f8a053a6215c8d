import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasAccess, postReceipt, startEntitlementFixture } from './entitlementFixture.js';

const { server, clock, appStore, googlePlay, getDateAfterDays } = await startEntitlementFixture();

async function signInSubscriber(subscription) {
  const member = await server.signIn();
  await postReceipt(member, subscription).expect(200);
  return member;
}

test('GET /entitlement returns an inactive Entitlement for a free member', async () => {
  const member = await server.signIn();

  const { body } = await member.api.get('/entitlement').expect(200);

  const checkedAt = clock.now().toISOString();
  assert.deepEqual(body, { active: false, productId: null, expiresAt: null, checkedAt });
});

test('GET /entitlement asks the store once a day', async () => {
  const member = await signInSubscriber(await appStore.createSubscription());
  appStore.api.requestCount = 0;

  for (let elapsedHours = 6; elapsedHours <= 48; elapsedHours += 6) {
    clock.advanceHours(6);
    await member.api.get('/entitlement').expect(200);
  }

  assert.equal(appStore.api.requestCount, 2);
});

test('a refund ends access at the daily recheck', async () => {
  const subscription = await appStore.createSubscription();
  const member = await signInSubscriber(subscription);
  subscription.status = 5;

  clock.advanceDays(1);

  assert.equal(await hasAccess(member), false);
});

test('a renewal arrives at expiry, before the daily recheck', async () => {
  const subscription = googlePlay.createSubscription({ expiryTime: getDateAfterDays(0.5) });
  const member = await signInSubscriber(subscription);
  clock.advanceHours(12);
  subscription.purchase.lineItems[0].expiryTime = getDateAfterDays(30);

  const { body } = await member.api.get('/entitlement').expect(200);

  assert.equal(body.expiresAt, getDateAfterDays(30).toISOString());
});

test('access ends at expiry without a renewal', async () => {
  const member = await signInSubscriber(googlePlay.createSubscription({ state: 'CANCELED' }));

  clock.advanceDays(30);

  assert.equal(await hasAccess(member), false);
});

test('access returns when a subscription on hold is paid', async () => {
  const subscription = googlePlay.createSubscription({ state: 'ON_HOLD' });
  const member = await signInSubscriber(subscription);
  subscription.purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';

  clock.advanceDays(1);

  assert.equal(await hasAccess(member), true);
});

test('access ends when the store no longer knows the purchase', async () => {
  const subscription = await appStore.createSubscription();
  const member = await signInSubscriber(subscription);
  subscription.notFoundErrorCode = 4040010;

  clock.advanceDays(1);

  assert.equal(await hasAccess(member), false);
});

test('an unexpired subscriber keeps access after a 404 that Apple marks as retryable', async () => {
  const subscription = await appStore.createSubscription();
  const member = await signInSubscriber(subscription);
  subscription.notFoundErrorCode = 4040006;

  clock.advanceDays(1);

  assert.equal(await hasAccess(member), true);
});

for (const [store, storeMock] of Object.entries({ Apple: appStore, Google: googlePlay })) {
  test(`an unexpired subscriber keeps access while ${store} is down`, async () => {
    const member = await signInSubscriber(await storeMock.createSubscription());
    storeMock.api.failureStatus = 503;

    clock.advanceDays(2);

    assert.equal(await hasAccess(member), true);
  });
}

test('GET /entitlement returns 503 past expiry while the store is down', async () => {
  const member = await signInSubscriber(await appStore.createSubscription());
  appStore.api.failureStatus = 500;
  clock.advanceDays(30);

  const { body } = await member.api.get('/entitlement').expect(503);

  assert.equal(body.error.code, 'store_unavailable');
});

test('a failed recheck is retried after five minutes', async () => {
  const subscription = await appStore.createSubscription();
  const member = await signInSubscriber(subscription);
  subscription.status = 5;
  appStore.api.failureStatus = 503;
  clock.advanceDays(1);
  await member.api.get('/entitlement').expect(200);
  appStore.api.failureStatus = null;

  clock.advanceMinutes(4);
  assert.equal(await hasAccess(member), true);
  clock.advanceMinutes(1);
  assert.equal(await hasAccess(member), false);
});

test('the log of a failed recheck holds no purchase token and no mediaToken', async () => {
  const subscription = googlePlay.createSubscription();
  const member = await signInSubscriber(subscription);
  googlePlay.api.failureStatus = 503;
  clock.advanceDays(1);

  const { body } = await member.api.get('/entitlement').expect(200);

  const log = server.logLines.join('');
  assert.match(log, /Subscription recheck failed/);
  assert.equal(log.includes(subscription.receipt), false);
  assert.equal(log.includes(body.mediaToken), false);
});
