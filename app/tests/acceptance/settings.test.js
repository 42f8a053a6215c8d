import { buildCheckIn } from '@leeway/server/tests/support/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { selectCheckIns } from '../../src/store/checkIns/selectors';
import { waitForScheduledCount } from '../reminders/pushSupport';
import {
  findWelcomeButton,
  launchSettings,
  typeDeletionConfirmation,
} from '../settings/settingsSupport';
import { getStore, pressButton, pressControl, relaunchApp } from '../support/app';
import { callApi } from '../support/members';
import { failRequests, interceptRequests } from '../support/network';
import { checkInThroughStore, signInThroughStore } from '../support/store';

async function deleteAccountThroughSettings() {
  await typeDeletionConfirmation('DELETE');
  await pressButton('Delete my account');
  await findWelcomeButton();
}

async function expectNewAccount(services) {
  const authToken = await services.tokenStore.getToken();
  const serverData = await callApi('GET', '/account/export', { authToken });

  expect(await screen.findByRole('checkbox', { name: 'Stress' })).not.toBeChecked();
  expect(selectCheckIns(getStore().getState())).toEqual([]);
  expect(serverData.checkIns).toEqual([]);
}

test('Acceptance check 9, Reminder setting: with evening off, only morning and day arrive', async () => {
  jest.setSystemTime(new Date('2027-01-11T06:00Z'));
  const { push } = await launchSettings();
  await waitForScheduledCount(push, 42);

  await pressControl('switch', 'Evening reminder');
  await waitForScheduledCount(push, 28);

  const deliveredReminders = push.deliverDueReminders(new Date('2027-01-11T23:59Z'));
  expect(deliveredReminders.map(({ slot }) => slot)).toEqual(['morning', 'day']);
});

test('Acceptance check 11, Account deletion: Welcome on relaunch, then onboarding with no history', async () => {
  const { member, services } = await launchSettings({ checkIns: [buildCheckIn()] });

  await deleteAccountThroughSettings();
  await relaunchApp(services);

  expect(await findWelcomeButton()).toBeOnTheScreen();
  await signInThroughStore(getStore(), member.email);
  await expectNewAccount(services);
});

test('a check-in that is still queued at deletion does not reach the next account', async () => {
  const { member, services } = await launchSettings();
  failRequests('POST');
  checkInThroughStore(getStore());

  await deleteAccountThroughSettings();
  interceptRequests(null);
  await signInThroughStore(getStore(), member.email);

  await expectNewAccount(services);
});

test('deletion leaves no record, token, reminder or export file on the device', async () => {
  const checkIn = buildCheckIn();
  const { member, services, push } = await launchSettings({
    checkIns: [checkIn],
    healthAnswer: 'Allow',
  });
  await waitForScheduledCount(push, 42);
  services.deleteSharedFiles.mockClear();

  await deleteAccountThroughSettings();

  const memberDataPattern = new RegExp(
    [member.email, member.authSubject, checkIn.id, 'sleepMin', 'evening'].join('|'),
  );
  await waitFor(async () => {
    const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedRows)).not.toMatch(memberDataPattern);
  });
  await waitForScheduledCount(push, 0);
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(services.deleteSharedFiles).toHaveBeenCalled();
});
