import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushSyncQueue } from '../../src/store/syncQueue/thunks';
import { getNavigation, getStore, launchSignedInApp } from '../support/app';

export const PROMPT_QUESTION = 'How do you feel now?';

/** Navigates straight to the Player, as a reminder does. */
export async function openPlayer(classId) {
  await act(async () => getNavigation().navigate('Player', { classId }));
}

/** Takes launchSignedInApp's options, and resolves to its result with the Player open. */
export async function launchPlayer(classId, options) {
  const app = await launchSignedInApp(options);
  await openPlayer(classId);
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
