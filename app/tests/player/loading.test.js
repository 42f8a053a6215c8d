import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { LOADING_TIMEOUT_MS } from '../../src/adapters/video/createPlayback';
import { launchSignedInApp, pressButton } from '../support/app';
import { returnToApp, setAirplaneMode } from '../support/device';
import { getAlivePlayers, getVisiblePlayer } from '../support/mocks/expoVideo';
import { fetchFromServer, getRequests } from '../support/network';
import { leavePlayer, loadClassVideo, playClassFor } from '../support/playback';
import { fetchSyncedData, launchPlayer, openPlayer } from './playerSupport';

function countEntitlementRequests() {
  return getRequests().filter(({ path }) => path === '/entitlement').length;
}

async function failVisiblePlayer() {
  const player = await waitFor(getVisiblePlayer);
  await act(async () => player.fail());
}

test('a class that is missing from the catalog is reported as unavailable', async () => {
  await launchPlayer('unknown');

  expect(screen.getByText('This class is no longer available')).toBeOnTheScreen();
});

test('a paid class that a free member opens directly leads to the Paywall', async () => {
  await launchPlayer('deadline');

  await pressButton('Unlock this class');

  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
});

test('a paid class asks a subscriber who has been offline for 73 hours to go online', async () => {
  await launchPlayer('deadline', { isSubscriber: true });
  setAirplaneMode(true);

  returnToApp(Date.now() + 73 * millisecondsInHour);

  expect(await screen.findByText(/^Go online for a moment/)).toBeOnTheScreen();
});

describe('a failed video', () => {
  test('shows Retry when the player stays in loading', async () => {
    await launchPlayer('meeting');
    await waitFor(getVisiblePlayer);

    await act(async () => jest.advanceTimersByTime(LOADING_TIMEOUT_MS));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows Retry when playback stalls mid-class', async () => {
    await launchPlayer('meeting');
    const player = await playClassFor(5);

    await act(async () => player.stall());
    await act(async () => jest.advanceTimersByTime(LOADING_TIMEOUT_MS));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('resumes the same Session at its position after Retry', async () => {
    const { member } = await launchPlayer('meeting');
    await playClassFor(10);

    await failVisiblePlayer();
    await pressButton('Retry');
    await playClassFor(20);

    expect((await fetchSyncedData(member)).sessions).toMatchObject([{ watchedSec: 30 }]);
  });

  test('offers Calm now', async () => {
    await launchPlayer('meeting');

    await failVisiblePlayer();
    await pressButton('Try Calm now');

    expect(await screen.findByText('Breath 1 of 6')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await launchSignedInApp();
    setAirplaneMode(true);
    await openPlayer('meeting');
    await screen.findByText('Connect to play');
  });

  test('"Connect to play" offers Calm now', async () => {
    await pressButton('Try Calm now');

    expect(await screen.findByText('Breath 1 of 6')).toBeOnTheScreen();
  });

  test('the class starts on reconnecting', async () => {
    setAirplaneMode(false);

    expect((await loadClassVideo()).properties.playing).toBe(true);
  });
});

describe('the media token', () => {
  test('is left out of the URL of a free class', async () => {
    await launchPlayer('meeting', { isSubscriber: true });

    expect(new URL((await loadClassVideo()).source.uri).search).toBe('');
  });

  test('makes the server send a paid video', async () => {
    await launchPlayer('focus-1', { isSubscriber: true });

    const response = await fetchFromServer((await loadClassVideo()).source.uri);

    expect(await response.text()).toBe('video bytes');
  });

  test('is renewed before loading when it has expired', async () => {
    await launchSignedInApp({ isSubscriber: true });
    const initialRequestCount = countEntitlementRequests();

    jest.setSystemTime(Date.now() + 13 * millisecondsInHour);
    await openPlayer('focus-1');
    await loadClassVideo();

    expect(countEntitlementRequests()).toBeGreaterThan(initialRequestCount);
  });

  test('is renewed after an error mid-class, and playback resumes by itself', async () => {
    await launchPlayer('focus-1', { isSubscriber: true });
    await playClassFor(10);
    const initialRequestCount = countEntitlementRequests();

    await failVisiblePlayer();
    const player = await loadClassVideo();

    expect(countEntitlementRequests()).toBe(initialRequestCount + 1);
    expect(player.properties).toMatchObject({ playing: true, currentTime: 10 });
  });

  test('is renewed only once before Retry shows', async () => {
    await launchPlayer('focus-1', { isSubscriber: true });

    await failVisiblePlayer();
    await failVisiblePlayer();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('preloading', () => {
  test('the first playable recommendation plays from its preloaded player', async () => {
    await launchSignedInApp();
    const [preloadedPlayer] = getAlivePlayers();
    preloadedPlayer.load();

    await pressButton(/^Before a hard meeting,/);

    await waitFor(() => expect(preloadedPlayer.properties.playing).toBe(true));
  });

  test('a preloaded player that failed is replaced without Retry', async () => {
    await launchSignedInApp();
    getAlivePlayers()[0].fail();

    await pressButton(/^Before a hard meeting,/);

    expect((await loadClassVideo()).properties.playing).toBe(true);
  });

  test('two players are alive while another class plays, however many came before', async () => {
    await launchPlayer('panic');
    await playClassFor(1);
    await leavePlayer();

    await openPlayer('cafe');
    await playClassFor(1);

    expect(getAlivePlayers()).toHaveLength(2);
  });
});
