import { createFakePush } from '@leeway/dev/fakePush';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { Linking } from 'react-native';

import { launchSettings } from '../settings/settingsSupport';
import {
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import { returnToApp } from '../support/device';
import { setRegionSettings } from '../support/mocks/expoLocalization';
import { terminateApp } from '../support/process';
import { waitForNextReminder, waitForScheduledCount } from './pushSupport';

const CARD_TITLE = 'Want a gentle nudge?';

async function selectTime(buttonName, time) {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId('time-picker'), 'confirm', time);
}

function launchSettingsWithDenial() {
  const push = createFakePush();
  push.setPermission('denied');
  return launchSettings({ push });
}

describe('the permission card on Home', () => {
  test('"Remind me" asks for permission and schedules the reminders', async () => {
    const { services } = await launchSignedInApp();

    await pressButton('Remind me');

    await waitForScheduledCount(services.push, 42);
  });

  test('"Not now" hides the card, also after a relaunch', async () => {
    const { services } = await launchSignedInApp();
    await screen.findByText(CARD_TITLE);

    await pressButton('Not now');
    await relaunchApp(services);

    await screen.findByRole('button', { name: 'Settings' });
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });

  test('a first refusal on Android, which leaves the prompt available, hides the card', async () => {
    const { services } = await launchSignedInApp();
    services.push.setPromptResponse('undetermined');

    await pressButton('Remind me');

    await waitFor(() => expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen());
  });
});

describe('reminders in Settings', () => {
  test('a selected time is saved to the server', async () => {
    const { member } = await launchSettings();

    await selectTime('Morning reminder time, 07:30', '06:45');

    await waitFor(async () =>
      expect((await member.fetchServerData()).profile.reminders.morning).toBe('06:45'),
    );
  });

  test('a day time inside quiet hours is refused with the reason', async () => {
    await launchSettings();

    await selectTime('Day reminder time, 13:00', '23:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/23:00 .* quiet hours, 21:00 to 07:30/);
    expect(screen.getByRole('button', { name: 'Day reminder time, 13:00' })).toBeOnTheScreen();
  });

  test('a night shift can be entered while the day reminder is off', async () => {
    jest.setSystemTime(new Date('2027-01-11T06:00Z'));
    const { push } = await launchSettings();

    await pressControl('switch', 'Day reminder');
    await selectTime(/^Morning reminder time/, '19:00');
    await selectTime(/^Day reminder time/, '01:00');
    await selectTime(/^Evening reminder time/, '09:00');
    await pressControl('switch', 'Day reminder');

    await waitForNextReminder(push, 'day', { at: '2027-01-12T01:00:00.000Z' });
  });

  test('times follow a 12-hour clock setting', async () => {
    setRegionSettings({ uses24hourClock: false });
    await launchSettings();

    await selectTime('Evening reminder time, 9:00 pm', '00:05');

    expect(screen.getByText('Quiet hours: 12:05 am to 7:30 am')).toBeOnTheScreen();
  });

  test('while the system can still ask, turning a reminder on asks for permission', async () => {
    const { push } = await launchSettings({ push: createFakePush() });
    await pressControl('switch', 'Day reminder');

    await pressControl('switch', 'Day reminder');

    await waitForScheduledCount(push, 42);
  });

  test('a denied permission disables the toggles, with an explanation', async () => {
    await launchSettingsWithDenial();

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('granting the permission in system settings enables the toggles', async () => {
    const { push } = await launchSettingsWithDenial();
    Linking.openSettings.mockImplementationOnce(() => push.setPermission('granted'));

    await pressButton('Open phone settings');
    returnToApp();

    expect(await screen.findAllByRole('switch', { disabled: false })).toHaveLength(3);
  });
});

describe('a delivered reminder', () => {
  const REMINDER = { slot: 'day', date: '2027-01-11', classId: 'cafe' };

  async function expectPlayerWithClass(title) {
    await screen.findByRole('button', { name: 'Pause' });
    expect(screen.getByText(title)).toBeOnTheScreen();
  }

  test('a tap plays its class', async () => {
    const { services } = await launchSignedInApp();

    act(() => services.push.openReminder(REMINDER));

    await expectPlayerWithClass('Alone in a café');
  });

  test('a tap that launches the app plays its class', async () => {
    const { services } = await launchSignedInApp();
    await terminateApp();

    services.push.openReminder(REMINDER);
    await launchApp(services);

    await expectPlayerWithClass('Alone in a café');
  });

  test('a subscriber who has been away for five days reaches a paid class', async () => {
    const { services } = await launchSignedInApp({ isSubscriber: true });

    returnToApp(Date.now() + 5 * millisecondsInDay);
    act(() => services.push.openReminder({ ...REMINDER, classId: 'bill' }));

    await expectPlayerWithClass('After opening a bill');
  });

  test('a tap during another class replaces that class', async () => {
    const { services } = await launchSignedInApp();
    await pressButton(/^Before a hard meeting/);
    await expectPlayerWithClass('Before a hard meeting');

    act(() => services.push.openReminder(REMINDER));

    await expectPlayerWithClass('Alone in a café');
  });

  test('a tap for a class that is no longer available plays the best match', async () => {
    const { services } = await launchSignedInApp();

    act(() => services.push.openReminder({ ...REMINDER, classId: 'removed' }));

    await expectPlayerWithClass('Before a hard meeting');
  });

  test('a tap reads the health data again', async () => {
    const { services } = await launchSignedInApp({ healthAnswer: 'Allow' });
    const readDays = jest.spyOn(services.healthSource, 'readDays');

    act(() => services.push.openReminder(REMINDER));

    await waitFor(() => expect(readDays).toHaveBeenCalled());
  });
});
