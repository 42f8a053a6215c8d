import { screen } from '@testing-library/react-native';

import { fetchSyncedData, PROMPT_QUESTION } from '../player/playerSupport';
import { launchSignedInApp, pressButton } from '../support/app';
import { openClassFromExplore } from '../support/explore';
import { buildFocusProgress } from '../support/members';
import { playClassFor } from '../support/playback';

test('Acceptance check 3, Session completion: 25 s of 30 s saves completed = true and prompts', async () => {
  const { member } = await launchSignedInApp({ isSubscriber: true });
  await openClassFromExplore('With a deadline close');

  await playClassFor(25);
  await pressButton('Close');

  expect(screen.getByText(PROMPT_QUESTION)).toBeOnTheScreen();
  const { sessions } = await fetchSyncedData(member);
  expect(sessions).toMatchObject([{ classId: 'deadline', watchedSec: 25, completed: true }]);
});

test('Acceptance check 4, Incomplete session: 10 s of 30 s completes neither class nor series day', async () => {
  const { member } = await launchSignedInApp({
    isSubscriber: true,
    seriesProgress: [buildFocusProgress({ completedDays: [1] })],
  });
  await openClassFromExplore('Focus step 2');

  await playClassFor(10);
  await pressButton('Close');

  expect(await fetchSyncedData(member)).toMatchObject({
    sessions: [{ classId: 'focus-2', watchedSec: 10, completed: false }],
    seriesProgress: [{ seriesId: 'focus', completedDays: [1] }],
  });
});
