import { createFakeBilling } from '@leeway/dev/fakeBilling';
import { waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { deleteAccount, signOut } from '../../src/store/account/thunks';
import {
  purchaseSubscription,
  restoreSubscription,
} from '../../src/store/entitlement/purchaseThunks';
import { selectAccessStatus, selectHasEntitlement } from '../../src/store/entitlement/selectors';
import {
  ensureMediaToken,
  refreshEntitlement,
  syncEntitlement,
} from '../../src/store/entitlement/thunks';
import { returnToApp, setAirplaneMode } from '../support/device';
import { createMember } from '../support/members';
import {
  buildErrorResponse,
  getRequests,
  interceptRequests,
  setServerReachable,
} from '../support/network';
import { terminateApp } from '../support/process';
import {
  launchSignedInStore,
  launchStore,
  signInThroughStore,
  waitForState,
} from '../support/store';

const PRODUCT_ID = 'leeway.plus.monthly';

function buildInactiveResponse() {
  return Response.json({ active: false, productId: null, expiresAt: null });
}

function interceptVerification(createResponse) {
  interceptRequests(({ path }) => (path === '/entitlement/verify' ? createResponse() : undefined));
}

async function hasServerAccess(member) {
  return (await member.sendRequest('GET', '/entitlement')).active;
}

async function launchSubscriberStore() {
  const context = await launchSignedInStore({ isSubscriber: true });
  await waitForState(context.store, selectHasEntitlement);
  return context;
}

describe('A payment that was not verified', () => {
  async function expectRecoveryAtLaunch(services) {
    await terminateApp();
    interceptRequests(null);
    await waitForState(await launchStore(services), selectHasEntitlement);
    expect(await services.billing.getEntitlement()).toMatchObject({ isFinished: true });
    expect(services.billing.getChargeCount()).toBe(1);
  }

  test('is verified and finished at the launch after a termination', async () => {
    const { store, services } = await launchSignedInStore();
    interceptVerification(() => new Promise(() => {}));

    store.dispatch(purchaseSubscription(PRODUCT_ID));
    await waitFor(() => expect(services.billing.getChargeCount()).toBe(1));

    await expectRecoveryAtLaunch(services);
  });

  test('is verified and finished at the launch after a server outage', async () => {
    const { store, services } = await launchSignedInStore();
    interceptVerification(() => buildErrorResponse(503, 'database_unavailable'));

    await store.dispatch(purchaseSubscription(PRODUCT_ID));

    expect(await services.billing.getEntitlement()).toMatchObject({ isFinished: false });
    await expectRecoveryAtLaunch(services);
  });

  test('is retried while the app stays open', async () => {
    const { store } = await launchSignedInStore();
    const createFailure = jest.fn(() => buildErrorResponse(503, 'store_unavailable'));
    interceptVerification(createFailure);
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    await waitFor(() => expect(createFailure).toHaveBeenCalledTimes(2));

    interceptRequests(null);
    await jest.advanceTimersByTimeAsync(31_000);

    await waitFor(() => expect(selectAccessStatus(store.getState())).toBe('active'));
  });

  test('is not charged again by a second purchase', async () => {
    const { store, services } = await launchSignedInStore();
    interceptVerification(() => buildErrorResponse(503, 'store_unavailable'));

    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    await store.dispatch(purchaseSubscription(PRODUCT_ID));

    expect(services.billing.getChargeCount()).toBe(1);
  });

  test('is not charged again while its verification is in progress', async () => {
    const { store, services } = await launchSignedInStore();
    const createPendingResponse = jest.fn(() => new Promise(() => {}));
    interceptVerification(createPendingResponse);
    store.dispatch(purchaseSubscription(PRODUCT_ID));
    await waitFor(() => expect(createPendingResponse).toHaveBeenCalled());
    interceptRequests(null);

    await store.dispatch(purchaseSubscription(PRODUCT_ID));

    expect(services.billing.getChargeCount()).toBe(1);
  });

  test('makes the sync fail while the store cannot supply its receipt', async () => {
    const { store, services } = await launchSignedInStore();
    interceptVerification(() => buildErrorResponse(503, 'store_unavailable'));
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Disconnected'));

    expect(await store.dispatch(syncEntitlement())).toBe(false);
  });

  test('reaches the member who paid, though another account held the subscription', async () => {
    const { store, member, services } = await launchSignedInStore();
    interceptVerification(() => buildErrorResponse(503, 'store_unavailable'));
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    const previousOwner = await createMember();
    await previousOwner.sendRequest(
      'POST',
      '/entitlement/verify',
      await services.billing.getEntitlement(),
    );

    await expectRecoveryAtLaunch(services);

    expect(await hasServerAccess(member)).toBe(true);
  });
});

describe('purchaseSubscription', () => {
  test('charges nothing while the server is unreachable', async () => {
    const { store, services } = await launchSignedInStore();
    setServerReachable(false);

    expect(await store.dispatch(purchaseSubscription(PRODUCT_ID))).toBe('unreachable');
    expect(services.billing.getChargeCount()).toBe(0);
  });

  test('charges nothing after the member subscribed on another phone', async () => {
    const { store, member, services } = await launchSignedInStore();
    const { purchase } = await createFakeBilling().purchase(PRODUCT_ID);
    await member.sendRequest('POST', '/entitlement/verify', purchase);

    expect(await store.dispatch(purchaseSubscription(PRODUCT_ID))).toBe('subscribed');
    expect(services.billing.getChargeCount()).toBe(0);
  });

  test('grants nothing for a receipt that the server refuses', async () => {
    const { store } = await launchSignedInStore();
    interceptVerification(() => buildErrorResponse(400, 'invalid_receipt'));

    expect(await store.dispatch(purchaseSubscription(PRODUCT_ID))).toBe('refused');
    expect(selectAccessStatus(store.getState())).toBe('none');
  });

  test('keeps its access when an older refresh answers afterwards', async () => {
    const { store } = await launchSignedInStore();
    let sendStaleResponse;
    interceptRequests(() => new Promise((resolve) => (sendStaleResponse = resolve)));
    const staleRefresh = store.dispatch(refreshEntitlement());
    await waitFor(() => expect(sendStaleResponse).toBeDefined());
    interceptRequests(null);
    await store.dispatch(purchaseSubscription(PRODUCT_ID));

    sendStaleResponse(buildInactiveResponse());
    await staleRefresh;

    expect(selectAccessStatus(store.getState())).toBe('active');
  });
});

describe("A second account on the buyer's phone", () => {
  async function buyAndSwitchAccount(leaveAccount = signOut) {
    const { store, member: buyer } = await launchSignedInStore();
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    await store.dispatch(leaveAccount());
    await signInThroughStore(store, (await createMember()).email);
    return { store, buyer };
  }

  test('does not take the subscription by syncing', async () => {
    const { store, buyer } = await buyAndSwitchAccount();

    await store.dispatch(syncEntitlement());

    expect(selectAccessStatus(store.getState())).toBe('none');
    expect(await hasServerAccess(buyer)).toBe(true);
  });

  test("does not take a deleted account's subscription by syncing", async () => {
    const { store } = await buyAndSwitchAccount(deleteAccount);

    await store.dispatch(syncEntitlement());

    expect(selectAccessStatus(store.getState())).toBe('none');
  });

  test('takes the subscription with Restore', async () => {
    const { store, buyer } = await buyAndSwitchAccount();

    expect(await store.dispatch(restoreSubscription())).toBe('subscribed');
    expect(await hasServerAccess(buyer)).toBe(false);
  });
});

describe('The cached Entitlement', () => {
  test('ends on foreground after the server has ended it', async () => {
    const { store, services } = await launchSignedInStore();
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    const newOwner = await createMember();
    await newOwner.sendRequest('POST', '/entitlement/verify', await services.billing.restore());

    returnToApp();

    await waitFor(() => expect(selectAccessStatus(store.getState())).toBe('none'));
  });

  test("returns when the store reports a purchase before the server's next recheck", async () => {
    const { store } = await launchSignedInStore();
    await store.dispatch(purchaseSubscription(PRODUCT_ID));
    interceptRequests(({ path }) =>
      path === '/entitlement' ? buildInactiveResponse() : undefined,
    );

    await store.dispatch(syncEntitlement());

    expect(selectAccessStatus(store.getState())).toBe('active');
  });

  test('is not trusted offline after the clock is set back', async () => {
    const { store } = await launchSubscriberStore();
    setAirplaneMode(true);

    returnToApp(Date.now() - millisecondsInHour);

    expect(selectAccessStatus(store.getState())).toBe('unverified');
  });

  test.each([-100, 100])(
    "is trusted on a phone whose clock is %i hours from the server's",
    async (offsetHours) => {
      const { store } = await launchSubscriberStore();
      jest.setSystemTime(Date.now() + offsetHours * millisecondsInHour);

      await store.dispatch(refreshEntitlement());

      expect(selectAccessStatus(store.getState())).toBe('active');
    },
  );

  test('syncs on a phone whose store is unavailable', async () => {
    const { store, services } = await launchSubscriberStore();
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('No store'));

    expect(await store.dispatch(syncEntitlement())).toBe(true);
  });
});

describe('ensureMediaToken', () => {
  test.each([
    { elapsedHours: 11, shouldForce: false, expectedRequestCount: 0 },
    { elapsedHours: 12, shouldForce: false, expectedRequestCount: 1 },
    { elapsedHours: 0, shouldForce: true, expectedRequestCount: 1 },
  ])(
    'makes $expectedRequestCount requests after $elapsedHours hours with shouldForce $shouldForce',
    async ({ elapsedHours, shouldForce, expectedRequestCount }) => {
      const { store } = await launchSubscriberStore();
      const previousRequestCount = getRequests().length;
      jest.setSystemTime(Date.now() + elapsedHours * millisecondsInHour);

      const mediaToken = await store.dispatch(ensureMediaToken({ shouldForce }));

      const requests = getRequests().slice(previousRequestCount);
      expect(mediaToken).toMatch(/^\d+\./);
      expect(requests.filter(({ path }) => path === '/entitlement')).toHaveLength(
        expectedRequestCount,
      );
    },
  );

  test('resolves to null for a free member', async () => {
    const { store } = await launchSignedInStore();

    expect(await store.dispatch(ensureMediaToken())).toBeNull();
  });
});
