import { buildSeriesProgress } from '@leeway/server/tests/support/builders';
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { launchSignedInApp, openTab, pressButton, relaunchApp } from '../support/app';
import { returnToApp, setAirplaneMode } from '../support/device';
import { openClassFromExplore } from '../support/explore';
import { buildFocusProgress } from '../support/members';
import { interceptRequests } from '../support/network';
import { leavePlayer, loadClassVideo, playClassFor } from '../support/playback';

function launchSubscriber(...seriesProgress) {
  return launchSignedInApp({ isSubscriber: true, seriesProgress });
}

async function openFocusSeries() {
  await openTab('Series');
  await pressButton(/^Eight days of focus/);
}

async function completeOpenClass() {
  await playClassFor(25);
  await leavePlayer();
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

function waitForServerProgress(member, expectedProgress) {
  return waitFor(async () => {
    expect((await member.fetchServerData()).seriesProgress).toMatchObject([expectedProgress]);
  });
}

describe('Series detail', () => {
  test('day 1 completed offline leaves day 2 unlocked after a relaunch', async () => {
    const { services } = await launchSubscriber();
    await openFocusSeries();
    await pressButton('Start day 1');
    await loadClassVideo();
    setAirplaneMode(true);
    await completeOpenClass();

    await relaunchApp(services);
    await openFocusSeries();

    await expectButton(/^Day 2, Up next/);
  });

  test.each([
    { dayNumber: 5, expectedDayCount: 1 },
    { dayNumber: 2, expectedDayCount: 2 },
  ])(
    "day $dayNumber's class completed from Explore while day 2 is next leaves $expectedDayCount of 8 days",
    async ({ dayNumber, expectedDayCount }) => {
      await launchSubscriber(buildFocusProgress({ completedDays: [1] }));
      await openClassFromExplore(`Focus step ${dayNumber}`);

      await completeOpenClass();

      await openTab('Series');
      await expectButton(`Eight days of focus, ${expectedDayCount} of 8 days`);
    },
  );

  test('leaving keeps the completed days', async () => {
    const { member } = await launchSubscriber(buildFocusProgress({ completedDays: [1, 2] }));
    await openFocusSeries();

    await pressButton('Leave series');
    await pressButton('Leave');

    await expectButton('Resume with day 3');
    await waitForServerProgress(member, { state: 'abandoned', completedDays: [1, 2] });
  });

  test('playing resumes a series that was left', async () => {
    const { member } = await launchSubscriber(buildFocusProgress({ state: 'abandoned' }));
    await openFocusSeries();

    await pressButton('Resume with day 2');
    await completeOpenClass();

    await waitForServerProgress(member, { state: 'active', completedDays: [1, 2] });
  });

  test('days completed on another phone appear on foreground', async () => {
    const { member } = await launchSubscriber(buildFocusProgress({ completedDays: [1] }));
    await openFocusSeries();
    await member.sendRequest(
      'PUT',
      '/series-progress/focus',
      buildFocusProgress({ completedDays: [1, 2, 3] }),
    );

    returnToApp();

    await expectButton(/^Day 4, Up next/);
  });

  test('the last day leads through the completion screen to the series list', async () => {
    await launchSubscriber(buildFocusProgress({ completedDays: [1, 2, 3, 4, 5, 6, 7] }));
    await pressButton('Play day 8');

    await completeOpenClass();

    expect(await screen.findByLabelText('Minutes of classes: 4')).toBeOnTheScreen();
    await pressButton('Choose another series');
    await expectButton('Eight days of focus, 8 of 8 days');
  });
});

describe('Series offline', () => {
  async function openSeriesAfterHoursOffline(hourCount) {
    await launchSubscriber();
    setAirplaneMode(true);
    returnToApp(Date.now() + hourCount * millisecondsInHour);
    await openFocusSeries();
  }

  test('a series opens after 71 hours', async () => {
    await openSeriesAfterHoursOffline(71);

    await expectButton('Start day 1');
  });

  test('after 73 hours it asks to reconnect, not to pay, and opens on reconnecting', async () => {
    await openSeriesAfterHoursOffline(73);
    expect(await screen.findByText('Reconnect to carry on')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy/)).toBeNull();

    setAirplaneMode(false);

    await expectButton('Start day 1');
  });
});

test('a subscriber who is online after 73 hours is not asked to reconnect during the refresh', async () => {
  await launchSubscriber();
  interceptRequests(({ path }) => (path === '/entitlement' ? new Promise(() => {}) : undefined));
  returnToApp(Date.now() + 73 * millisecondsInHour);

  await openFocusSeries();

  expect(await screen.findByText('Checking your subscription')).toBeOnTheScreen();
  expect(screen.queryByText('Reconnect to carry on')).toBeNull();
});

describe("Home's series card", () => {
  test("suggests the series for the member's concerns", async () => {
    await launchSignedInApp({ profile: { concerns: ['stress'] } });

    await expectButton('A calmer week, 9 days, locked');
  });

  test('continues the most recently played active series', async () => {
    await launchSubscriber(
      buildSeriesProgress({ seriesId: 'calm', updatedAt: '2026-03-02T10:00:00.000Z' }),
      buildFocusProgress({ updatedAt: '2026-03-02T11:00:00.000Z' }),
    );

    expect(await screen.findByText('Continue series')).toBeOnTheScreen();
    await expectButton('Eight days of focus, 1 of 8 days');
  });

  test('says "Done for today" after a day, and keeps the next day playable', async () => {
    await launchSubscriber(buildFocusProgress({ completedDays: [1] }));

    await pressButton('Play day 2');
    await completeOpenClass();

    expect(await screen.findByText('Done for today')).toBeOnTheScreen();
    await expectButton('Play day 3');
  });
});
