import { buildCheckIn } from '@leeway/server/tests/support/builders';
import { act, screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../support/app';
import { setAppState } from '../support/device';
import { buildFocusProgress } from '../support/members';
import { interceptRequests, setServerReachable, throwNetworkFailure } from '../support/network';
import { leavePlayer, loadClassVideo, playClassFor } from '../support/playback';
import { terminateApp } from '../support/process';
import { fetchSyncedData, launchPlayer, PROMPT_QUESTION, scrubTo } from './playerSupport';

describe('the Session', () => {
  test('is not completed after scrubbing straight to 29 s of 30 s', async () => {
    const { member } = await launchPlayer('meeting');
    await loadClassVideo();

    scrubTo(29);
    await playClassFor(1);

    const { sessions } = await fetchSyncedData(member);
    expect(sessions).toMatchObject([{ watchedSec: 1, completed: false }]);
  });

  test('counts a replayed part once', async () => {
    const { member } = await launchPlayer('meeting');

    await playClassFor(15);
    scrubTo(0);
    await playClassFor(15);
    await leavePlayer();

    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 15 }]);
  });

  test('is stored once when the end event repeats and the first response is lost', async () => {
    const { member } = await launchPlayer('meeting');
    let postCount = 0;
    interceptRequests(({ method, path }, forwardRequest) => {
      if (method !== 'POST' || path !== '/sessions') return undefined;
      postCount += 1;
      return postCount === 1 ? forwardRequest().then(throwNetworkFailure) : undefined;
    });

    const player = await playClassFor(30);
    await act(async () => player.end());
    await fetchSyncedData(member);
    const { sessions } = await fetchSyncedData(member);

    expect(postCount).toBe(2);
    expect(sessions).toMatchObject([{ watchedSec: 30, completed: true }]);
  });

  test('is stored on closing mid-class, with no use of the released player', async () => {
    const { member } = await launchPlayer('meeting');
    const player = await playClassFor(12);

    await pressButton('Close');

    expect(player.isReleased).toBe(true);
    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 12 }]);
  });

  test('is not stored when nothing was played', async () => {
    const { member } = await launchPlayer('meeting');
    await loadClassVideo();

    await pressButton('Close');

    expect((await fetchSyncedData(member)).sessions).toEqual([]);
  });

  test('survives termination in the background', async () => {
    const { member, services } = await launchPlayer('meeting');
    await playClassFor(8);
    setServerReachable(false);

    await act(async () => setAppState('background'));
    await terminateApp();
    setServerReachable(true);
    await launchApp(services);

    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 8 }]);
  });

  test('keeps one id across backgrounding and the end', async () => {
    const { member } = await launchPlayer('meeting');
    await playClassFor(8);

    setAppState('background');
    setAppState('active');
    await pressButton('Play');
    await playClassFor(22);

    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 30 }]);
  });

  test('takes moodBefore from a recent check-in', async () => {
    const at = new Date(Date.now() - 60_000).toISOString();
    const checkIns = [buildCheckIn({ mood: 2, at, updatedAt: at })];
    const { member } = await launchPlayer('meeting', { checkIns });

    await playClassFor(30);

    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ moodBefore: 2 }]);
  });
});

describe('the post-class prompt', () => {
  async function launchPrompt(classId = 'meeting', options = {}) {
    const { member } = await launchPlayer(classId, options);
    await playClassFor(30);
    return member;
  }

  test('waits for the end of the video after 80% has played', async () => {
    await launchPlayer('meeting');

    await playClassFor(29);
    expect(screen.queryByText(PROMPT_QUESTION)).toBeNull();
    await playClassFor(1);

    expect(screen.getByText(PROMPT_QUESTION)).toBeOnTheScreen();
  });

  test('with a mood alone sets moodAfter and writes no CheckIn', async () => {
    const member = await launchPrompt();

    await pressControl('radio', /^Mood 4/);
    await pressButton('Done');

    expect(await fetchSyncedData(member)).toMatchObject({
      sessions: [{ moodBefore: null, moodAfter: 4 }],
      checkIns: [],
    });
  });

  test('with mood and stress writes a postClass CheckIn', async () => {
    const member = await launchPrompt();

    await pressControl('radio', /^Mood 4/);
    await pressControl('radio', /^Stress 2/);
    await pressButton('Done');

    const { checkIns } = await fetchSyncedData(member);
    expect(checkIns).toMatchObject([{ mood: 4, stress: 2, source: 'postClass' }]);
  });

  test('when skipped stores no answer and returns to the previous screen', async () => {
    const member = await launchPrompt();

    await pressControl('radio', /^Mood 4/);
    await pressButton('Skip');

    expect(screen.getByText('For you today')).toBeOnTheScreen();
    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ moodAfter: null }]);
  });

  test('keeps the chosen mood when the member goes back', async () => {
    const member = await launchPrompt();

    await pressControl('radio', /^Mood 5/);
    await pressButton('Close');

    expect(screen.getByText('For you today')).toBeOnTheScreen();
    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ moodAfter: 5 }]);
  });

  test('plays the class again within the same Session', async () => {
    const member = await launchPrompt();

    await pressButton('Play again');
    const player = await playClassFor(5);
    await leavePlayer();

    expect(player.properties.currentTime).toBe(5);
    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 30 }]);
  });

  test.each([/^Mood 1/, /^Stress 5/])('offers Calm now after %s', async (answer) => {
    await launchPrompt();

    await pressControl('radio', answer);
    await pressButton('Try Calm now');

    expect(await screen.findByText('Breath 1 of 6')).toBeOnTheScreen();
  });

  test('leads to the completion screen after the last day of a series', async () => {
    const seriesProgress = [buildFocusProgress({ completedDays: [1, 2, 3, 4, 5, 6, 7] })];
    await launchPrompt('focus-8', { isSubscriber: true, seriesProgress });

    await pressButton('Skip');

    expect(await screen.findByText(/Series complete/)).toBeOnTheScreen();
  });
});
