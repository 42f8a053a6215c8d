import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { syncWithServer } from '../../src/store/sync/thunks';
import { getStore, launchApp, pressButton, pressControl } from '../support/app';
import { createMember } from '../support/members';
import { interceptRequests, throwNetworkFailure } from '../support/network';
import { signInThroughScreens } from '../support/signInFlow';
import { TEST_CATALOG } from '../support/testCatalog';

async function openOnboarding() {
  const member = await createMember({ profile: null });
  await launchApp();
  await signInThroughScreens(member.email);
  return member;
}

async function submitStep(checkboxLabels) {
  for (const label of checkboxLabels) {
    await pressControl('checkbox', label);
  }
  await pressButton('Continue');
}

async function completeOnboarding({ concerns, causes, coachName }) {
  await submitStep(concerns);
  await submitStep(causes);
  await pressControl('radio', new RegExp(`^${coachName}`));
  await pressButton('Finish');
}

test('Acceptance check 1, New account onboarding: Home shows 3 classes that each match a chosen concern', async () => {
  await openOnboarding();

  await completeOnboarding({
    concerns: ['Poor sleep', 'Stress'],
    causes: ['Work'],
    coachName: 'Maya',
  });
  await pressButton('Skip');
  await screen.findByRole('tab', { name: 'Home' });

  const shownClasses = TEST_CATALOG.classes.filter(({ title }) => screen.queryByText(title));
  expect(shownClasses).toHaveLength(3);
  for (const { concerns } of shownClasses) {
    expect(concerns).toContainEqual(expect.stringMatching(/^(poorSleep|stress)$/));
  }
});

test('answers without a cause reach the server', async () => {
  const member = await openOnboarding();

  await completeOnboarding({ concerns: ['Panic'], causes: [], coachName: 'Theo' });

  await waitFor(async () => {
    const { profile } = await member.fetchServerData();
    expect(profile).toMatchObject({ concerns: ['panic'], causes: [], coachId: 'theo' });
  });
});

test('Continue is disabled once the only concern is deselected', async () => {
  await openOnboarding();

  await pressControl('checkbox', 'Stress');
  await pressControl('checkbox', 'Stress');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Finish is disabled until a coach is chosen', async () => {
  await openOnboarding();

  await submitStep(['Stress']);
  await submitStep([]);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('Back returns to the previous step with its answers', async () => {
  await openOnboarding();
  await submitStep(['Stress']);

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'Stress' })).toBeChecked();
});

if (Platform.OS === 'android') {
  test('the hardware back button returns to the previous step', async () => {
    await openOnboarding();
    await submitStep(['Stress']);
    await submitStep(['Work']);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked();
  });
}

test('"Use a different email" returns to Welcome', async () => {
  await openOnboarding();

  await pressButton('Use a different email');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the coach step offers a retry when the catalog has no coaches', async () => {
  const catalog = { ...TEST_CATALOG, coaches: [], syncedAt: '2020-01-01T00:00:00.000Z' };
  interceptRequests(({ path }) => (path === '/catalog' ? Response.json(catalog) : undefined));
  await openOnboarding();
  await submitStep(['Stress']);
  await submitStep([]);

  interceptRequests(null);
  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /^Maya/ })).toBeOnTheScreen();
});

test('onboarding starts after a failed catalog request is retried', async () => {
  interceptRequests(({ path }) => (path === '/catalog' ? throwNetworkFailure() : undefined));
  await openOnboarding();
  await screen.findByText('Your classes couldn’t load');

  interceptRequests(null);
  await pressButton('Try again');

  expect(await screen.findByRole('header', { name: 'Step 1 of 3' })).toBeOnTheScreen();
});

describe('when the account finishes loading during Calm now', () => {
  beforeEach(async () => {
    interceptRequests(({ path }) => (path === '/catalog' ? throwNetworkFailure() : undefined));
    await openOnboarding();
    await screen.findByText('Your classes couldn’t load');
    await pressButton('Calm now');

    interceptRequests(null);
    await act(() => getStore().dispatch(syncWithServer()));
  });

  test('the guide stays open', () => {
    expect(screen.getByRole('header', { name: 'Calm now' })).toBeOnTheScreen();
  });

  test('closing the guide starts onboarding', async () => {
    await pressButton('Close');

    expect(await screen.findByRole('header', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  });
});
