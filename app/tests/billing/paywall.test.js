import { createFakeBilling } from '@leeway/dev/fakeBilling';
import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, openTab, pressButton, pressControl } from '../support/app';
import { setAirplaneMode } from '../support/device';
import { interceptRequests, throwNetworkFailure } from '../support/network';

const BUY_LABEL = 'Buy for £47.99 a year';
const LOCKED_SERIES_LABEL = 'Eight days of focus, 8 days, locked';

let billing;

beforeEach(() => {
  billing = createFakeBilling();
});

async function openPaywallFromSeries() {
  const { member } = await launchSignedInApp({ services: { billing } });
  await openTab('Series');
  await pressButton(LOCKED_SERIES_LABEL);
  return member;
}

async function expectSeriesToOpen() {
  expect(await screen.findByRole('button', { name: 'Start day 1' })).toBeOnTheScreen();
}

test("the Paywall shows the store's prices and the catalog's counts", async () => {
  await openPaywallFromSeries();

  expect(
    await screen.findByRole('radio', { name: 'Annual, £47.99 a year, Save 49%' }),
  ).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Monthly, £7.99 a month' })).not.toBeChecked();
  expect(screen.getByText('All 14 classes')).toBeOnTheScreen();
  expect(screen.getByText('2 series to build a daily habit')).toBeOnTheScreen();
});

test('buying the selected plan opens the blocked series', async () => {
  const member = await openPaywallFromSeries();

  await pressControl('radio', /^Monthly/);
  await pressButton('Buy for £7.99 a month');

  await expectSeriesToOpen();
  const entitlement = await member.sendRequest('GET', '/entitlement');
  expect(entitlement.productId).toBe('leeway.plus.monthly');
});

test('buying from Progress returns to an unlocked Progress', async () => {
  await launchSignedInApp();
  await openTab('Progress');
  await pressButton('Unlock Progress');

  await pressButton(BUY_LABEL);

  expect(await screen.findByRole('tab', { name: 'Progress' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Unlock Progress' })).toBeNull();
});

test("a failed purchase shows the store's message and grants nothing", async () => {
  const member = await openPaywallFromSeries();
  billing.setPurchaseOutcome('failure');

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('Your payment method was declined.')).toBeOnTheScreen();
  expect(await member.sendRequest('GET', '/entitlement')).toMatchObject({ active: false });
});

test('a cancelled purchase adds no message', async () => {
  await openPaywallFromSeries();
  billing.setPurchaseOutcome('cancelled');
  jest.spyOn(billing, 'purchase');
  await screen.findByText(BUY_LABEL);
  const textCount = screen.getAllByText(/./).length;

  await pressButton(BUY_LABEL);

  await waitFor(() => expect(billing.purchase).toHaveBeenCalled());
  await screen.findByRole('button', { name: BUY_LABEL, disabled: false });
  expect(screen.getAllByText(/./)).toHaveLength(textCount);
});

test('a pending purchase says so, and opens the series when the store approves it', async () => {
  await openPaywallFromSeries();
  billing.setPurchaseOutcome('pending');
  await pressButton(BUY_LABEL);
  await screen.findByText(/^Your purchase is pending/);

  await billing.approvePendingPurchase();

  await expectSeriesToOpen();
});

test('a payment that cannot be verified offers a retry instead of Buy', async () => {
  await openPaywallFromSeries();
  interceptRequests(({ method }) => (method === 'POST' ? throwNetworkFailure() : undefined));
  await pressButton(BUY_LABEL);
  await screen.findByText('Your payment went through');
  expect(screen.queryByText(BUY_LABEL)).toBeNull();

  await pressButton('Try again');
  interceptRequests(null);

  await expectSeriesToOpen();
});

test("Restore opens the series with the store account's earlier purchase", async () => {
  await openPaywallFromSeries();
  await billing.purchase('leeway.plus.annual');

  await pressButton('Restore purchase');

  await expectSeriesToOpen();
});

test('Restore without a purchase says that there is none', async () => {
  await openPaywallFromSeries();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('prices that fail to load can be retried', async () => {
  jest.spyOn(billing, 'getOffers').mockRejectedValueOnce(new Error('Store unavailable'));
  await openPaywallFromSeries();

  await pressButton('Try again');

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});

test('prices load by themselves on reconnecting', async () => {
  await launchSignedInApp();
  setAirplaneMode(true);
  await openTab('Series');
  await pressButton(LOCKED_SERIES_LABEL);
  await screen.findByText('Connect to see the prices.');

  setAirplaneMode(false);

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});

test('the Paywall links to the help, the terms and the privacy policy', async () => {
  await openPaywallFromSeries();

  for (const title of ['Help', 'Terms of use', 'Privacy policy']) {
    await pressControl('link', title);
    expect(await screen.findByRole('header', { name: title })).toBeOnTheScreen();
    await pressButton('Back');
  }
});
