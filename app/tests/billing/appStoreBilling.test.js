import { createAppStoreBilling } from '../../src/adapters/billing/appStoreBilling';
import { createNativeModuleMock } from './nativeModuleMock';

const TRANSACTION = {
  id: '2000000000000007',
  originalId: '2000000000000001',
  productId: 'leeway.plus.monthly',
  jwsRepresentation: 'header.payload.signature',
};
const UNFINISHED_PURCHASE = {
  store: 'apple',
  receipt: 'header.payload.signature',
  productId: 'leeway.plus.monthly',
  transactionId: '2000000000000001',
  isFinished: false,
};

let storeKit;
let billing;

beforeEach(() => {
  storeKit = createNativeModuleMock({
    getProducts: jest.fn(),
    purchase: jest.fn(),
    sync: jest.fn().mockResolvedValue({ result: 'success' }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([TRANSACTION]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([TRANSACTION]),
    finishTransaction: jest.fn(),
  });
  billing = createAppStoreBilling(storeKit);
});

test("getOffers returns the store's prices", async () => {
  storeKit.getProducts.mockResolvedValue([
    { id: 'leeway.plus.annual', displayPrice: '49,99 €', price: 49.99 },
  ]);

  expect(await billing.getOffers()).toEqual([
    { productId: 'leeway.plus.annual', displayPrice: '49,99 €', price: 49.99 },
  ]);
});

test.each([
  [
    { result: 'success', transaction: TRANSACTION },
    { status: 'purchased', purchase: UNFINISHED_PURCHASE },
  ],
  [{ result: 'pending' }, { status: 'pending' }],
  [{ result: 'userCancelled' }, { status: 'cancelled' }],
])('purchase converts the result %j', async (nativeResult, expectedResult) => {
  storeKit.purchase.mockResolvedValue(nativeResult);

  expect(await billing.purchase('leeway.plus.monthly')).toEqual(expectedResult);
});

test("purchase rejects with the store's message", async () => {
  storeKit.purchase.mockResolvedValue({ result: 'error', localizedDescription: 'Not allowed' });

  await expect(billing.purchase('leeway.plus.monthly')).rejects.toThrow('Not allowed');
});

test('getEntitlement returns an unfinished purchase without the sign-in prompt', async () => {
  expect(await billing.getEntitlement()).toEqual(UNFINISHED_PURCHASE);
  expect(storeKit.sync).not.toHaveBeenCalled();
});

test('getEntitlement marks a purchase with no unfinished transaction as finished', async () => {
  storeKit.getUnfinishedTransactions.mockResolvedValue([]);

  expect(await billing.getEntitlement()).toMatchObject({ isFinished: true });
});

test('getEntitlement returns null without a subscription', async () => {
  storeKit.getCurrentEntitlements.mockResolvedValue([]);

  expect(await billing.getEntitlement()).toBeNull();
});

test('restore returns the purchase on the device when sign-in is cancelled', async () => {
  storeKit.sync.mockResolvedValue({ result: 'userCancelled' });

  expect(await billing.restore()).toEqual(UNFINISHED_PURCHASE);
});

test("restore rejects with the store's message when the sync fails", async () => {
  storeKit.sync.mockResolvedValue({ result: 'error', localizedDescription: 'No connection' });

  await expect(billing.restore()).rejects.toThrow('No connection');
});

test("finishPurchase finishes the subscription's renewals and no other transaction", async () => {
  storeKit.getUnfinishedTransactions.mockResolvedValue([
    { ...TRANSACTION, id: '6' },
    { ...TRANSACTION, id: '7' },
    { ...TRANSACTION, id: '8', originalId: '8' },
  ]);

  await billing.finishPurchase(UNFINISHED_PURCHASE);

  expect(storeKit.finishTransaction.mock.calls).toEqual([['6'], ['7']]);
});

test('addPurchaseListener reports transaction updates until it is removed', () => {
  const listener = jest.fn();
  const removeListener = billing.addPurchaseListener(listener);

  storeKit.emit('onTransactionUpdate', TRANSACTION);
  removeListener();
  storeKit.emit('onTransactionUpdate', TRANSACTION);

  expect(listener).toHaveBeenCalledTimes(1);
});
