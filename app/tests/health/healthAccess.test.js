import { screen, waitFor } from '@testing-library/react-native';

import { signOut } from '../../src/store/account/thunks';
import {
  selectHealthDays,
  selectHealthExport,
  selectHealthReadStatus,
} from '../../src/store/health/selectors';
import { refreshHealth, requestHealthAccess } from '../../src/store/health/thunks';
import { pressButton, relaunchApp } from '../support/app';
import { returnToApp } from '../support/device';
import { getRequests } from '../support/network';
import { launchSignedInStore } from '../support/store';
import { buildHealthHistory, launchWithHealth, TODAY } from './launchWithHealth';

// No test in this file opens Progress, so each also checks that Home loads no chart code.
jest.mock('react-native-gifted-charts', () => {
  throw new Error('react-native-gifted-charts must not be imported on the launch path');
});

const findScoreCard = (total) =>
  screen.findByRole('button', { name: new RegExp(`^Mental Fitness score: ${total} out of 100`) });

describe('permission screen', () => {
  test('tells a free member that the score needs a subscription', async () => {
    await launchWithHealth({ isSubscriber: false, healthAnswer: null });

    expect(await screen.findByText(/needs a Leeway Plus subscription/)).toBeOnTheScreen();
  });

  test('after Skip, a return to the app does not read the health store', async () => {
    const { healthSource } = await launchWithHealth({ healthAnswer: 'Skip' });
    const getAccess = jest.spyOn(healthSource, 'getAccess');

    returnToApp();

    expect(await screen.findByText('Connect health data')).toBeOnTheScreen();
    expect(getAccess).not.toHaveBeenCalled();
  });

  test('after Skip, connecting from the card returns to Home with the score', async () => {
    await launchWithHealth({ healthAnswer: 'Skip' });

    await pressButton(/Connect health data/);
    await pressButton('Allow');

    expect(await findScoreCard(78)).toBeOnTheScreen();
  });

  test('after a denial, the reconnect link leads to the system settings', async () => {
    const { healthSource } = await launchWithHealth({ access: 'denied' });

    await pressButton(/Reconnect health data/);
    await pressButton('Open Apple Health');

    expect(healthSource.getState().settingsOpenCount).toBe(1);
  });

  test('a failed request shows an error and leaves Skip usable', async () => {
    const { healthSource } = await launchWithHealth({ healthAnswer: null });
    jest.spyOn(healthSource, 'requestAccess').mockRejectedValue(new Error('Timed out'));

    await pressButton('Allow');

    expect(await screen.findByText(/Apple Health didn’t respond/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeEnabled();
  });
});

describe('score card', () => {
  test("a free member's card opens the Paywall", async () => {
    await launchWithHealth({ isSubscriber: false });

    await pressButton(/Unlock your score/);

    expect(await screen.findByText(/^Restore/)).toBeOnTheScreen();
  });

  test('an empty health store shows the empty text with the reconnect link', async () => {
    await launchWithHealth({ dataset: 'empty' });

    expect(await screen.findByRole('button', { name: /Reconnect health data/ })).toHaveTextContent(
      /^Your score appears after your first night of data/,
    );
  });

  test('a missing or outdated health store is one tap from its download page', async () => {
    const { healthSource } = await launchWithHealth({ access: 'updateRequired' });

    await pressButton(/^Install or update/);

    expect(healthSource.getState().settingsOpenCount).toBe(1);
  });

  test('a phone without a health store gets the cause and no action', async () => {
    await launchWithHealth({ access: 'unavailable' });

    expect(await screen.findByText(/doesn’t support Apple Health/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mental Fitness/ })).toBeNull();
  });

  test('the first day with a stress subscore shows a change of 0', async () => {
    const metrics = { sleepMin: 480, sleepEfficiency: 0.9, hrvMs: 40, steps: 4000 };

    await launchWithHealth({ days: buildHealthHistory(Array(6).fill(metrics)) });

    expect(await findScoreCard(69)).toHaveAccessibleName(/So far today\. 0 vs 7-day average$/);
  });

  test('a return to the app recomputes the score', async () => {
    const { healthSource } = await launchWithHealth();
    healthSource.setDays(buildHealthHistory([{ sleepMin: 480, steps: 8000 }]));

    returnToApp();

    expect(await findScoreCard(100)).toBeOnTheScreen();
  });

  test("before today has data, the score is labelled as yesterday's", async () => {
    await launchWithHealth({ days: buildHealthHistory([{ steps: 4000 }, null]) });

    expect(await findScoreCard(50)).toHaveTextContent(/Yesterday/);
  });

  test('revoking access hides the stored score', async () => {
    const { healthSource } = await launchWithHealth();
    healthSource.setAccess('denied');

    returnToApp();

    expect(await screen.findByText('Health access is off')).toBeOnTheScreen();
    expect(screen.queryByText('78')).toBeNull();
  });

  test('a launch with a locked health store shows the stored score', async () => {
    const { healthSource, services } = await launchWithHealth();
    healthSource.setLocked(true);

    await relaunchApp(services);

    expect(await findScoreCard(78)).toBeOnTheScreen();
  });

  test('Try again repeats a first read that failed', async () => {
    const { healthSource } = await launchWithHealth({ healthAnswer: null });
    jest.spyOn(healthSource, 'readDays').mockRejectedValueOnce(new Error('Store is locked'));
    await pressButton('Allow');

    await pressButton(/couldn’t read Apple Health.*Try again$/);

    expect(await findScoreCard(78)).toBeOnTheScreen();
  });
});

describe('store', () => {
  async function launchConnectedStore() {
    jest.setSystemTime(new Date(`${TODAY}T12:00Z`));
    const { store, member, services } = await launchSignedInStore();
    services.healthSource.setDays(buildHealthHistory([{ steps: 6100 }]));
    await store.dispatch(requestHealthAccess());
    return { store, member, healthSource: services.healthSource };
  }

  test('a locked read keeps the stored steps', async () => {
    const { store, healthSource } = await launchConnectedStore();
    healthSource.setLocked(true);

    await store.dispatch(refreshHealth());

    expect(selectHealthDays(store.getState())).toMatchObject([{ steps: 6100 }]);
  });

  test('the read status is pending during a retry', async () => {
    const { store, healthSource } = await launchConnectedStore();
    healthSource.setLocked(true);
    await store.dispatch(refreshHealth());

    store.dispatch(refreshHealth());

    expect(selectHealthReadStatus(store.getState())).toBe('pending');
  });

  test('the server receives healthConnected and no health metric', async () => {
    const { member } = await launchConnectedStore();

    await waitFor(async () => {
      expect((await member.fetchServerData()).profile.healthConnected).toBe(true);
    });
    const requestLog = JSON.stringify(getRequests());
    expect(requestLog).toMatch('healthConnected');
    expect(requestLog).not.toMatch(/steps|sleepMin|hrvMs|restingHr|activity/);
  });

  test('a read that ends after sign-out stores nothing', async () => {
    const { store, healthSource } = await launchConnectedStore();
    jest.spyOn(healthSource, 'readDays').mockImplementation(async () => {
      await store.dispatch(signOut());
      return buildHealthHistory([{ steps: 7000 }]);
    });

    await store.dispatch(refreshHealth());

    expect(selectHealthDays(store.getState())).toEqual([]);
  });

  test('the export has the stored days and their scores', async () => {
    const { store } = await launchConnectedStore();

    expect(selectHealthExport(store.getState())).toMatchObject({
      healthDays: [{ date: TODAY, steps: 6100 }],
      scoreDays: [{ date: TODAY, total: 76 }],
    });
  });
});
