import { buildCheckIn } from '@leeway/server/tests/support/builders';
import { screen } from '@testing-library/react-native';

import { getStore, launchSignedInApp, openTab, pressButton, relaunchApp } from '../support/app';
import { setAirplaneMode } from '../support/device';
import { submitHomeCheckIn } from '../support/home';
import { interceptRequests, setServerReachable } from '../support/network';
import { signInThroughStore, waitForEmptyQueue, waitForSync } from '../support/store';

describe('Acceptance check 8, Offline check-in', () => {
  let member;

  beforeEach(async () => {
    ({ member } = await launchSignedInApp({ isSubscriber: true }));
    setAirplaneMode(true);
    await submitHomeCheckIn({ mood: 2, stress: 4 });
  });

  test('a check-in made in airplane mode appears in history', async () => {
    await openTab('Progress');

    expect(await screen.findByLabelText(/^Check-in: mood 2 of 5, stress 4 of 5/)).toBeOnTheScreen();
  });

  test('a check-in made in airplane mode reaches the server on reconnecting', async () => {
    setAirplaneMode(false);
    await waitForEmptyQueue(getStore());

    expect((await member.fetchServerData()).checkIns).toMatchObject([{ mood: 2, stress: 4 }]);
  });
});

test('after a relaunch with the server unreachable, the member can browse the catalog', async () => {
  const { services } = await launchSignedInApp();
  setServerReachable(false);

  await relaunchApp(services);
  await waitForSync(getStore());
  await openTab('Explore');

  expect(await screen.findByText('14 classes')).toBeOnTheScreen();
});

test('Home opens with its recommendations while no request has been answered', async () => {
  const { services } = await launchSignedInApp();
  interceptRequests(() => new Promise(() => {}));

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: /^Before a hard meeting/ })).toBeOnTheScreen();
});

test('signing out and straight in restores the history and the full catalog', async () => {
  const { member } = await launchSignedInApp({ checkIns: [buildCheckIn({ mood: 5 })] });
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await signInThroughStore(getStore(), member.email);
  await pressButton('Skip');

  expect(await screen.findByText(/Mood: Great/)).toBeOnTheScreen();
  await openTab('Explore');
  expect(await screen.findByText('14 classes')).toBeOnTheScreen();
});
