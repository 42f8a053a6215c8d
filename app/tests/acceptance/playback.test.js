import { screen } from '@testing-library/react-native';

import {
  buildFocusProgress,
  fetchSyncedData,
  launchPlayer,
  PROMPT_QUESTION,
} from '../player/playerSupport';
import { pressButton } from '../support/app';
import { playClassFor } from '../support/playback';

test('Acceptance check 3, Session completion: 25 s of 30 s saves completed = true and prompts', async () => {
  const { member } = await launchPlayer('deadline', { isSubscriber: true });

  await playClassFor(25);
  await pressButton('Close');

  expect(screen.getByText(PROMPT_QUESTION)).toBeOnTheScreen();
  const { sessions } = await fetchSyncedData(member);
  expect(sessions).toMatchObject([{ classId: 'deadline', watchedSec: 25, completed: true }]);
});

test('Acceptance check 4, Incomplete session: 10 s of 30 s completes neither class nor series day', async () => {
  const { member } = await launchPlayer('focus-2', {
    isSubscriber: true,
    seriesProgress: [buildFocusProgress([1])],
  });

  await playClassFor(10);
  await pressButton('Close');

  expect(await fetchSyncedData(member)).toMatchObject({
    sessions: [{ classId: 'focus-2', watchedSec: 10, completed: false }],
    seriesProgress: [{ seriesId: 'focus', completedDays: [1] }],
  });
});
