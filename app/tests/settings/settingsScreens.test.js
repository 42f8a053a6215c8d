import { buildCheckIn } from '@leeway/server/tests/support/builders';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { waitForScheduledCount } from '../reminders/pushSupport';
import { getStore, pressButton, pressControl } from '../support/app';
import { setAirplaneMode } from '../support/device';
import { failRequests, setServerReachable } from '../support/network';
import { checkInThroughStore } from '../support/store';
import { findWelcomeButton, launchSettings, typeDeletionConfirmation } from './settingsSupport';

describe('Settings', () => {
  test('the signed-in address is shown', async () => {
    const { member } = await launchSettings();

    expect(screen.getByText(member.email)).toBeOnTheScreen();
  });

  test('a member who skipped health data can connect it', async () => {
    await launchSettings();

    await pressButton('Health data, Not connected');
    await pressButton('Allow');

    expect(await screen.findByRole('button', { name: 'Health data, Connected' })).toBeOnTheScreen();
  });

  test('"Manage subscription" opens the store', async () => {
    const { services } = await launchSettings({ isSubscriber: true });
    const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

    await pressButton('Manage subscription, Leeway Plus is active');

    expect(openManagement).toHaveBeenCalled();
  });
});

describe('the concerns editor', () => {
  async function openEditor() {
    const context = await launchSettings({ profile: { causes: [] } });
    await pressButton('Concerns and causes, Stress');
    return context;
  }

  test('Save stores the selection and returns to Settings', async () => {
    const { member } = await openEditor();

    await pressControl('checkbox', 'Poor sleep');
    await pressControl('checkbox', 'Money');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Concerns and causes, Stress, Poor sleep' });
    await waitFor(async () =>
      expect((await member.fetchServerData()).profile).toMatchObject({
        concerns: ['stress', 'poorSleep'],
        causes: ['money'],
      }),
    );
  });

  test('Save is disabled without a concern', async () => {
    await openEditor();

    await pressControl('checkbox', 'Stress');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('going back discards changes only after a confirmation', async () => {
    await openEditor();
    await pressControl('checkbox', 'Anger');

    await pressButton('Back');
    await pressButton('Discard');

    expect(
      await screen.findByRole('button', { name: 'Concerns and causes, Stress' }),
    ).toBeOnTheScreen();
  });
});

describe('Export my data', () => {
  async function exportData({ shareFile }) {
    await pressButton(/^Export my data/);
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    return JSON.parse(shareFile.mock.lastCall[0].content);
  }

  test('a free member gets the records on the server', async () => {
    const checkIn = buildCheckIn();
    const { member, services } = await launchSettings({ checkIns: [checkIn] });

    expect(await exportData(services)).toMatchObject({ email: member.email, checkIns: [checkIn] });
  });

  test('the file includes the health days and scores', async () => {
    const { services } = await launchSettings();
    services.healthSource.setDataset('fixedDay');
    await pressButton(/^Health data/);
    await pressButton('Allow');

    const { healthDays, scoreDays } = await exportData(services);

    expect(healthDays).toContainEqual(expect.objectContaining({ sleepMin: 480, steps: 4000 }));
    expect(scoreDays).toContainEqual(expect.objectContaining({ total: 78 }));
  });

  test('the file includes changes that the server has not accepted yet', async () => {
    const { services } = await launchSettings();
    failRequests('POST');
    checkInThroughStore(getStore());

    const { unsentChanges } = await exportData(services);

    expect(unsentChanges).toMatchObject([
      { operation: 'postCheckIn', record: { mood: 2, stress: 4 } },
    ]);
  });

  test('offline, it asks for a connection and shares no partial file', async () => {
    const { services } = await launchSettings();
    setAirplaneMode(true);

    await pressButton(/^Export my data/);

    await screen.findByText('Connect to the internet to export your data.');
    expect(services.shareFile).not.toHaveBeenCalled();
  });
});

describe('Sign out', () => {
  async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
  }

  test('it shows Welcome and cancels the reminders', async () => {
    const { push } = await launchSettings();
    await waitForScheduledCount(push, 42);

    await confirmSignOut();

    await findWelcomeButton();
    await waitForScheduledCount(push, 0);
  });

  test('queued changes are sent first', async () => {
    const { member } = await launchSettings();
    setAirplaneMode(true);
    checkInThroughStore(getStore());
    await pressButton('Sign out');
    setServerReachable(true);

    await pressButton('Yes, sign out');

    await findWelcomeButton();
    expect((await member.fetchServerData()).checkIns).toHaveLength(1);
  });

  test('offline, discarding an unsent change needs a second confirmation', async () => {
    await launchSettings();
    setAirplaneMode(true);
    checkInThroughStore(getStore());

    await confirmSignOut();
    await screen.findByText('1 change is only on this phone');
    await pressButton('Discard and sign out');

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  test('the screen says that billing continues', async () => {
    await launchSettings();

    await pressButton('Delete account');

    expect(await screen.findByText(/billing continues until you cancel it/)).toBeOnTheScreen();
  });

  test.each([
    ['DELET', true],
    ['delete ', false],
  ])('after typing "%s", the delete button has disabled=%s', async (text, disabled) => {
    await launchSettings();

    await typeDeletionConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete my account', disabled })).toBeOnTheScreen();
  });

  test('offline, deletion is refused with the reason', async () => {
    await launchSettings();
    setAirplaneMode(true);

    await typeDeletionConfirmation('DELETE');

    expect(screen.getByText('You’re offline. Connect to delete your account.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a server failure is shown and changes nothing on the device', async () => {
    const { push } = await launchSettings();
    await waitForScheduledCount(push, 42);
    await typeDeletionConfirmation('DELETE');
    failRequests('DELETE');

    await pressButton('Delete my account');

    await screen.findByText('Leeway couldn’t confirm the deletion. Try again.');
    expect(await push.getScheduled()).toHaveLength(42);
  });
});

describe('documents', () => {
  test('the privacy policy names the configured operator', async () => {
    await launchSettings();

    await pressButton('Privacy policy');

    expect(await screen.findByText(/Leeway is run by Leeway Ltd/)).toBeOnTheScreen();
  });

  test('a help question expands to its answer', async () => {
    await launchSettings();
    await pressButton('Help');

    await pressButton('What works offline?');

    expect(screen.getByText(/Videos need a connection/)).toBeOnTheScreen();
  });

  test('"Email us" shows the address when no mail app opens', async () => {
    await launchSettings();
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await pressButton('Help');

    await pressButton('Email us');

    expect(
      await screen.findByText('Your mail app didn’t open. Write to support@example.com.'),
    ).toBeOnTheScreen();
  });
});
