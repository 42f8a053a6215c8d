import { DEFAULT_REMINDERS } from '@leeway/domain';
import { waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { signOut } from '../../src/store/account/thunks';
import { submitCheckIn } from '../../src/store/checkIns/thunks';
import { requestHealthAccess } from '../../src/store/health/thunks';
import { updateProfile } from '../../src/store/profile/thunks';
import { returnToApp, setAirplaneMode } from '../support/device';
import { setRegionSettings } from '../support/mocks/expoLocalization';
import { terminateApp } from '../support/process';
import { launchSignedInStore, launchStore, playClassThroughStore } from '../support/store';
import { createGrantedPush, waitForNextReminder, waitForScheduledCount } from './pushSupport';

/** Launches at 06:00 on 11 January 2027 in London, and waits for the default plan. */
async function launchWithReminders({ profile } = {}) {
  const push = createGrantedPush();
  jest.setSystemTime(new Date('2027-01-11T06:00Z'));
  const context = await launchSignedInStore({ profile, services: { push } });
  await waitForScheduledCount(push, 42);
  return { ...context, push };
}

function changeReminders(store, changes) {
  store.dispatch(updateProfile({ reminders: { ...DEFAULT_REMINDERS, ...changes } }));
}

describe('replanning', () => {
  test('a foreground ten days later extends the plan to 14 days again', async () => {
    const { push } = await launchWithReminders();
    push.deliverDueReminders(new Date('2027-01-21T06:00Z'));

    returnToApp('2027-01-21T06:00Z');

    await waitForScheduledCount(push, 42);
  });

  test('a change of time applies offline', async () => {
    const { store, push } = await launchWithReminders();
    setAirplaneMode(true);

    changeReminders(store, { day: '14:15' });

    await waitForNextReminder(push, 'day', { at: '2027-01-11T14:15:00.000Z' });
  });

  test('a reminder that fired while the app was closed does not fire again when moved later', async () => {
    const { services, push } = await launchWithReminders();
    await terminateApp();
    jest.setSystemTime(new Date('2027-01-11T08:00Z'));
    push.deliverDueReminders(new Date());

    changeReminders(await launchStore(services), { morning: '09:00' });

    await waitForNextReminder(push, 'morning', { at: '2027-01-12T09:00:00.000Z' });
  });

  test('a reminder that the system is delivering late stays pending', async () => {
    const { push } = await launchWithReminders();

    returnToApp('2027-01-11T07:40Z');

    await waitForScheduledCount(push, 43);
    await waitForNextReminder(push, 'morning', { at: '2027-01-11T07:30:00.000Z' });
  });

  test('a time zone change moves reminders to the new local time', async () => {
    const { push } = await launchWithReminders();

    setRegionSettings({ timeZone: 'America/New_York' });
    returnToApp();

    await waitForNextReminder(push, 'morning', { at: '2027-01-11T12:30:00.000Z' });
  });

  test('a high-stress check-in changes the next class to a calming one', async () => {
    const profile = { concerns: ['poorSleep', 'panic'], causes: [], coachId: 'maya' };
    const { store, push } = await launchWithReminders({ profile });
    await waitForNextReminder(push, 'day', { classId: 'awake' });

    store.dispatch(submitCheckIn({ mood: 2, stress: 5, source: 'home' }));

    await waitForNextReminder(push, 'day', { classId: 'panic' });
  });

  test('completing a class replaces it in the next reminder', async () => {
    const { store, push } = await launchWithReminders({
      profile: { concerns: ['stress', 'panic'] },
    });
    await waitForNextReminder(push, 'day', { classId: 'meeting' });

    playClassThroughStore(store, 'meeting');

    await waitForNextReminder(push, 'day', { classId: 'panic' });
  });

  test('a scheduling failure is reported, and the next foreground repairs it', async () => {
    const { store, push } = await launchWithReminders();
    const showToast = jest.spyOn(Toast, 'show');
    jest.spyOn(push, 'getScheduled').mockRejectedValueOnce(new Error('Scheduler unavailable'));
    changeReminders(store, { day: '14:15' });
    await waitFor(() =>
      expect(showToast).toHaveBeenCalledWith({
        type: 'error',
        text1: 'Leeway couldn’t update your reminders.',
      }),
    );

    returnToApp();

    await waitForNextReminder(push, 'day', { at: '2027-01-11T14:15:00.000Z' });
  });
});

describe('cancellation', () => {
  test('revoking the permission cancels every reminder', async () => {
    const { push } = await launchWithReminders();

    push.setPermission('denied');
    returnToApp();

    await waitForScheduledCount(push, 0);
  });

  test('deleting the account on another phone cancels every reminder', async () => {
    const { member, push } = await launchWithReminders();

    await member.sendRequest('DELETE', '/account');
    returnToApp();

    await waitForScheduledCount(push, 0);
  });

  test('a replan in progress during sign-out leaves no reminder', async () => {
    const { store, push } = await launchWithReminders();
    const schedule = jest.spyOn(push, 'schedule');
    jest.spyOn(push, 'getScheduled').mockImplementationOnce(async () => {
      await store.dispatch(signOut());
      return [];
    });

    changeReminders(store, { day: '14:15' });

    await waitFor(() => expect(schedule).toHaveBeenCalled());
    expect(await push.getScheduled()).toEqual([]);
  });
});

test('a delivered reminder reads the health data again', async () => {
  const { store, services, push } = await launchWithReminders();
  await store.dispatch(requestHealthAccess());
  const readDays = jest.spyOn(services.healthSource, 'readDays');

  push.deliverDueReminders(new Date('2027-01-11T07:30Z'));

  await waitFor(() => expect(readDays).toHaveBeenCalled());
});

describe('push token', () => {
  test('the token is saved to the Profile', async () => {
    const { member } = await launchWithReminders();

    await waitFor(async () =>
      expect((await member.fetchServerData()).profile.pushToken).toBe('fake-push-token'),
    );
  });

  test('a token request that stays pending does not delay scheduling', async () => {
    const push = { ...createGrantedPush(), getToken: () => new Promise(() => {}) };

    await launchSignedInStore({ services: { push } });

    await waitForScheduledCount(push, 42);
  });
});
