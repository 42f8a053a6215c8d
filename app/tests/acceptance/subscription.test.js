import { screen } from '@testing-library/react-native';

import { launchSignedInApp, openTab, pressButton } from '../support/app';
import { searchExplore } from '../support/explore';
import { fetchFromServer } from '../support/network';
import { leavePlayer, loadClassVideo, playClassFor } from '../support/playback';

test('Acceptance check 2, Locked class: the Paywall opens, and the class plays after a purchase', async () => {
  await launchSignedInApp();
  await searchExplore('deadline');

  await pressButton(/^With a deadline close.*locked$/);
  await pressButton('Buy for £47.99 a year');

  const player = await loadClassVideo();
  expect(player.source.uri).toContain('/media/deadline.');
  expect(player.properties.playing).toBe(true);
  expect(await (await fetchFromServer(player.source.uri)).text()).toBe('video bytes');
});

test('Acceptance check 5, Series unlock: day 2 is locked until day 1 is completed', async () => {
  await launchSignedInApp({ isSubscriber: true });
  await openTab('Series');
  await pressButton(/^Eight days of focus/);
  expect(await screen.findByRole('button', { name: /^Day 2, Locked/ })).toBeDisabled();

  await pressButton(/^Day 1, Up next/);
  await playClassFor(25);
  await leavePlayer();
  await pressButton(/^Day 2, Up next/);

  const player = await loadClassVideo();
  expect(player.source.uri).toContain('/media/focus-2.');
  expect(player.properties.playing).toBe(true);
});
