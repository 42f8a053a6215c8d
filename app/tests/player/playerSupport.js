import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushSyncQueue } from '../../src/store/syncQueue/thunks';
import { getStore, launchSignedInApp, openTab, pressButton } from '../support/app';
import { TEST_CATALOG } from '../support/testCatalog';

export const PROMPT_QUESTION = 'How do you feel now?';

export async function openClassFromExplore(classId) {
  const { title } = TEST_CATALOG.classes.find(({ id }) => id === classId);
  await openTab('Explore');
  fireEvent.changeText(await screen.findByLabelText('Search classes'), title);
  await pressButton(new RegExp(`^${title},`));
}

/** Takes launchSignedInApp's options, and resolves to its result with the Player open. */
export async function launchPlayer(classId, options) {
  const app = await launchSignedInApp(options);
  await openClassFromExplore(classId);
  return app;
}

export function scrubTo(positionSec) {
  const slider = screen.getByTestId('scrubber-slider', { includeHiddenElements: true });
  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'slidingComplete', positionSec);
}

/** Sends every queued write, then resolves to the member's data on the server. */
export async function fetchSyncedData(member) {
  await act(() => getStore().dispatch(flushSyncQueue()));
  return member.fetchServerData();
}

export function buildFocusProgress(completedDays) {
  const startedAt = '2026-01-05T09:00:00.000Z';
  return { seriesId: 'focus', startedAt, completedDays, state: 'active' };
}
