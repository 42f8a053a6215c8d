import { createPlayBilling } from '../../src/adapters/billing/playBilling';
import { createNativeModuleMock } from './nativeModuleMock';

const OK = { responseCode: 0, debugMessage: '' };
const BASE_PRICE = { formattedPrice: '£7.99', priceAmountMicros: 7_990_000 };
const PRODUCT = {
  productId: 'leeway.plus.monthly',
  subscriptionOfferDetails: [
    {
      offerId: 'introductory',
      offerToken: 'introductory-token',
      pricingPhases: [{ formattedPrice: '£0.99', priceAmountMicros: 990_000 }, BASE_PRICE],
    },
    { offerId: null, offerToken: 'base-plan-token', pricingPhases: [BASE_PRICE] },
  ],
};
const PAID_PURCHASE = {
  products: ['leeway.plus.monthly'],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  isAcknowledged: false,
  isSuspended: false,
};
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 2 };
const SUSPENDED_PURCHASE = { ...PAID_PURCHASE, isAcknowledged: true, isSuspended: true };

let billingClient;
let billing;

beforeEach(() => {
  billingClient = createNativeModuleMock({
    startConnection: jest.fn().mockResolvedValue(OK),
    queryProductDetails: jest.fn().mockResolvedValue({ ...OK, products: [PRODUCT] }),
    queryPurchases: jest.fn().mockResolvedValue({ ...OK, purchases: [] }),
    launchBillingFlow: jest.fn(),
  });
  billing = createPlayBilling(billingClient);
});

function mockBillingFlow(purchasesUpdate) {
  billingClient.launchBillingFlow.mockImplementation(async () => {
    setImmediate(() => billingClient.emit('onPurchasesUpdated', purchasesUpdate));
    return OK;
  });
}

test("getOffers returns the base plan's price", async () => {
  expect(await billing.getOffers()).toEqual([
    { productId: 'leeway.plus.monthly', displayPrice: '£7.99', price: 7.99 },
  ]);
});

test('concurrent calls share one connection', async () => {
  await Promise.all([billing.getOffers(), billing.getEntitlement()]);

  expect(billingClient.startConnection).toHaveBeenCalledTimes(1);
});

test('the call after a failed connection connects again', async () => {
  billingClient.startConnection.mockResolvedValueOnce({ responseCode: 2, debugMessage: '' });

  await expect(billing.getOffers()).rejects.toThrow('Google Play can’t be reached');
  expect(await billing.getOffers()).toHaveLength(1);
});

test('purchase buys the base plan and returns its token as the receipt', async () => {
  mockBillingFlow({ ...OK, purchases: [PAID_PURCHASE] });

  expect(await billing.purchase('leeway.plus.monthly')).toMatchObject({
    status: 'purchased',
    purchase: { store: 'google', receipt: 'purchase-token', isFinished: false },
  });
  expect(billingClient.launchBillingFlow).toHaveBeenCalledWith(
    'leeway.plus.monthly',
    'base-plan-token',
  );
});

test.each([
  ['pending', { ...OK, purchases: [PENDING_PURCHASE] }],
  ['cancelled', { responseCode: 1, debugMessage: '', purchases: [] }],
])('purchase returns the status %s', async (status, purchasesUpdate) => {
  mockBillingFlow(purchasesUpdate);

  expect(await billing.purchase('leeway.plus.monthly')).toEqual({ status });
});

test('purchase rejects with a readable message when the payment is declined', async () => {
  mockBillingFlow({ responseCode: 3, debugMessage: '', purchases: [] });

  await expect(billing.purchase('leeway.plus.monthly')).rejects.toThrow('take the payment');
});

test('purchase rejects when the billing flow does not open', async () => {
  billingClient.launchBillingFlow.mockResolvedValue({ responseCode: 5, debugMessage: 'Invalid' });

  await expect(billing.purchase('leeway.plus.monthly')).rejects.toThrow('couldn’t complete this');
});

test('purchase refuses a second plan while the Google account has one', async () => {
  billingClient.queryPurchases.mockResolvedValue({ ...OK, purchases: [PAID_PURCHASE] });

  await expect(billing.purchase('leeway.plus.annual')).rejects.toThrow('already has Leeway Plus');
  expect(billingClient.launchBillingFlow).not.toHaveBeenCalled();
});

test('purchase starts no second payment while one is pending', async () => {
  billingClient.queryPurchases.mockResolvedValue({ ...OK, purchases: [PENDING_PURCHASE] });

  expect(await billing.purchase('leeway.plus.annual')).toEqual({ status: 'pending' });
  expect(billingClient.launchBillingFlow).not.toHaveBeenCalled();
});

describe('With a subscription that is paused or on hold', () => {
  beforeEach(() => {
    billingClient.queryPurchases.mockResolvedValue({ ...OK, purchases: [SUSPENDED_PURCHASE] });
  });

  test('purchase refuses a second plan', async () => {
    await expect(billing.purchase('leeway.plus.annual')).rejects.toThrow('paused or on hold');
    expect(billingClient.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('restore rejects with the way to resume it', async () => {
    await expect(billing.restore()).rejects.toThrow('Subscriptions in the Play Store');
  });

  test('getEntitlement returns null', async () => {
    expect(await billing.getEntitlement()).toBeNull();
  });
});

test('getEntitlement returns null for a pending payment', async () => {
  billingClient.queryPurchases.mockResolvedValue({ ...OK, purchases: [PENDING_PURCHASE] });

  expect(await billing.getEntitlement()).toBeNull();
});

test('restore marks an acknowledged purchase as finished', async () => {
  const purchases = [{ ...PAID_PURCHASE, isAcknowledged: true }];
  billingClient.queryPurchases.mockResolvedValue({ ...OK, purchases });

  expect(await billing.restore()).toMatchObject({ receipt: 'purchase-token', isFinished: true });
});

test('addPurchaseListener reports only the updates outside a billing flow', async () => {
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  mockBillingFlow({ ...OK, purchases: [PENDING_PURCHASE] });

  await billing.purchase('leeway.plus.monthly');
  billingClient.emit('onPurchasesUpdated', { ...OK, purchases: [PAID_PURCHASE] });

  expect(listener).toHaveBeenCalledTimes(1);
});
