import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';

import { StoreUnavailableError } from '../../src/entitlement/storeErrors.js';
import { createAppleSigner } from './appleSigner.js';
import { hasAccess, postReceipt, startEntitlementFixture } from './entitlementFixture.js';

const { server, clock, appStore, googlePlay, getDateAfterDays } = await startEntitlementFixture();

let member;

beforeEach(async () => {
  member = await server.signIn();
});

async function assertAccessAfterVerification(subscription, expectedAccess) {
  const { body } = await postReceipt(member, subscription).expect(200);
  assert.equal(body.active, expectedAccess);
  assert.equal('mediaToken' in body, expectedAccess);
}

async function assertReceiptError(subscription, { status, code }) {
  const { body } = await postReceipt(member, subscription).expect(status);
  assert.equal(body.error.code, code);
  assert.equal(await hasAccess(member), false);
}

const INVALID_RECEIPT = { status: 400, code: 'invalid_receipt' };
const STORE_UNAVAILABLE = { status: 503, code: 'store_unavailable' };

describe('POST /entitlement/verify for Apple', () => {
  test('returns the product and expiry of an active subscription', async () => {
    const { body } = await postReceipt(member, await appStore.createSubscription()).expect(200);

    assert.equal(body.active, true);
    assert.equal(body.productId, 'leeway.plus.monthly');
    assert.equal(body.expiresAt, getDateAfterDays(30).toISOString());
  });

  test('grants access for a sandbox transaction', async () => {
    const subscription = await appStore.createSubscription({ environment: 'Sandbox' });

    await assertAccessAfterVerification(subscription, true);
  });

  test('grants access until the end of a grace period', async () => {
    const expiresDate = getDateAfterDays(-1).getTime();
    const subscription = await appStore.createSubscription({ expiresDate });
    subscription.status = 4;
    subscription.renewalInfo.gracePeriodExpiresDate = getDateAfterDays(15).getTime();

    const { body } = await postReceipt(member, subscription).expect(200);

    assert.equal(body.expiresAt, getDateAfterDays(15).toISOString());
  });

  for (const [description, status] of Object.entries({
    expired: 2,
    'in billing retry': 3,
    refunded: 5,
  })) {
    test(`grants nothing when the store reports a valid receipt as ${description}`, async () => {
      const subscription = await appStore.createSubscription();
      subscription.status = status;

      await assertAccessAfterVerification(subscription, false);
    });
  }

  test('grants nothing for a transaction with a revocationDate', async () => {
    const revocationDate = clock.now().getTime();

    await assertAccessAfterVerification(
      await appStore.createSubscription({ revocationDate }),
      false,
    );
  });

  for (const overrides of [
    { bundleId: 'com.example.other' },
    { productId: 'leeway.plus.lifetime' },
    { environment: 'Xcode' },
  ]) {
    test(`refuses a transaction with ${JSON.stringify(overrides)}`, async () => {
      await assertReceiptError(await appStore.createSubscription(overrides), INVALID_RECEIPT);
    });
  }

  test("refuses a forged chain that names another person's real transaction", async () => {
    const { transaction } = await appStore.createSubscription();
    const forgedSigner = await createAppleSigner();
    const signedDate = clock.now().getTime();
    const receipt = await forgedSigner.signPayload({ ...transaction, signedDate });

    await assertReceiptError({ store: 'apple', receipt }, INVALID_RECEIPT);
  });

  test('returns 503 when the store refuses our credentials', async () => {
    appStore.api.failureStatus = 401;

    await assertReceiptError(await appStore.createSubscription(), STORE_UNAVAILABLE);
  });
});

describe('POST /entitlement/verify for Google', () => {
  for (const state of ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD']) {
    test(`grants access and acknowledges an unexpired purchase in state ${state}`, async () => {
      const subscription = googlePlay.createSubscription({ state });

      await assertAccessAfterVerification(subscription, true);
      assert.equal(
        subscription.purchase.acknowledgementState,
        'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      );
    });
  }

  for (const state of ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED']) {
    test(`grants nothing and acknowledges nothing in state ${state}`, async () => {
      const subscription = googlePlay.createSubscription({ state });

      await assertAccessAfterVerification(subscription, false);
      assert.equal(subscription.purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
    });
  }

  test('grants nothing for a cancelled subscription past its expiryTime', async () => {
    const subscription = googlePlay.createSubscription({
      state: 'CANCELED',
      expiryTime: clock.now(),
    });

    await assertAccessAfterVerification(subscription, false);
  });

  test('refuses an unknown product', async () => {
    const subscription = googlePlay.createSubscription({ productId: 'leeway.plus.lifetime' });

    await assertReceiptError(subscription, INVALID_RECEIPT);
  });

  test('refuses a purchase token that the store does not know', async () => {
    await assertReceiptError({ store: 'google', receipt: 'unknown-token' }, INVALID_RECEIPT);
  });

  test('refuses a second spelling of a real purchase token', async () => {
    const { receipt } = googlePlay.createSubscription();

    await assertReceiptError({ store: 'google', receipt: `${receipt}?copy=2` }, INVALID_RECEIPT);
  });

  test('keeps the access and returns 503 when only the acknowledgement fails', async (context) => {
    context.mock.method(googlePlay.verifier, 'acknowledgeSubscription', async () => {
      throw new StoreUnavailableError('acknowledgement failed');
    });

    await postReceipt(member, googlePlay.createSubscription()).expect(503);

    assert.equal(await hasAccess(member), true);
  });

  test('revokes the purchase that an active purchase replaces', async () => {
    const replacedSubscription = googlePlay.createSubscription();
    await postReceipt(member, replacedSubscription).expect(200);
    const replacement = googlePlay.createSubscription({
      linkedPurchaseToken: replacedSubscription.receipt,
    });

    await postReceipt(await server.signIn(), replacement).expect(200);

    assert.equal(await hasAccess(member), false);
  });
});

describe('One receipt on two accounts', () => {
  for (const [store, storeMock] of Object.entries({ Apple: appStore, Google: googlePlay })) {
    test(`only the second account has access after a restore from ${store}`, async () => {
      const subscription = await storeMock.createSubscription();
      const secondMember = await server.signIn();
      await postReceipt(member, subscription).expect(200);

      await postReceipt(secondMember, subscription).expect(200);

      assert.deepEqual([await hasAccess(member), await hasAccess(secondMember)], [false, true]);
    });
  }

  test('only the first account has access when allowTransfer is false', async () => {
    const subscription = googlePlay.createSubscription();
    const secondMember = await server.signIn();
    await postReceipt(member, subscription, { allowTransfer: false }).expect(200);

    await postReceipt(secondMember, subscription, { allowTransfer: false }).expect(200);

    assert.deepEqual([await hasAccess(member), await hasAccess(secondMember)], [true, false]);
  });

  test('one account has access after concurrent restores', async () => {
    const subscription = await appStore.createSubscription();
    const members = [member, await server.signIn()];

    await Promise.all(members.map((claimant) => postReceipt(claimant, subscription).expect(200)));

    assert.deepEqual((await Promise.all(members.map(hasAccess))).sort(), [false, true]);
  });

  test("a new account can use a deleted account's subscription", async () => {
    const subscription = googlePlay.createSubscription();
    const deletedMember = await server.signIn();
    await postReceipt(deletedMember, subscription).expect(200);
    await deletedMember.api.delete('/account').expect(204);

    await assertAccessAfterVerification(subscription, true);
  });
});

for (const body of [
  { store: 'constructor', receipt: 'token' },
  { store: 'google', receipt: '' },
  { store: 'google', receipt: 'token\u0000' },
  { store: 'apple', receipt: 42 },
]) {
  test(`POST /entitlement/verify returns invalid_input for ${JSON.stringify(body)}`, async () => {
    await assertReceiptError(body, { status: 400, code: 'invalid_input' });
  });
}

describe("after an account's 200 verifications in an hour", () => {
  const invalidPurchase = { store: 'fake', receipt: 'invalid' };
  let limitedMember;

  before(async () => {
    limitedMember = await server.signIn();
    for (let requestCount = 0; requestCount < 200; requestCount += 1) {
      await postReceipt(limitedMember, invalidPurchase).expect(400);
    }
  });

  test('its next one returns 429', async () => {
    const response = await postReceipt(limitedMember, invalidPurchase);

    assert.equal(response.status, 429);
  });

  test("another account's succeeds", async () => {
    await assertAccessAfterVerification(googlePlay.createSubscription(), true);
  });
});
