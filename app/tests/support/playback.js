import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getVisiblePlayer } from './mocks/expoVideo';

/** Waits for the Player, loads its video if needed, and returns the mock player's controller. */
export async function loadClassVideo({ durationSec = 30 } = {}) {
  const player = await waitFor(getVisiblePlayer);
  if (player.properties.duration === 0) {
    await act(async () => player.load({ durationSec }));
  }
  return player;
}

/** Plays the open class for elapsedSec. Reaching durationSec ends it and shows the prompt. */
export async function playClassFor(elapsedSec, options) {
  const player = await loadClassVideo(options);
  await act(async () => player.advance(elapsedSec));
  return player;
}

/** Presses Close, and skips the prompt that a completed class shows. */
export async function leavePlayer() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));
  const skipButton = screen.queryByRole('button', { name: 'Skip' });
  if (skipButton) {
    await act(async () => fireEvent.press(skipButton));
  }
}
