import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { KeepAwake } from '../../src/components/KeepAwake';
import * as captionModule from '../../src/screens/player/components/Caption';
import * as classPlayerModule from '../../src/screens/player/components/ClassPlayer';
import * as controlsModule from '../../src/screens/player/components/PlaybackControls';
import * as headerModule from '../../src/screens/player/components/PlayerHeader';
import * as scrubberModule from '../../src/screens/player/components/Scrubber';
import * as surfaceModule from '../../src/screens/player/components/VideoSurface';
import { launchSignedInApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { setRegionSettings } from '../support/mocks/expoLocalization';
import { interceptRequests } from '../support/network';
import { loadClassVideo, playClassFor } from '../support/playback';
import { fetchSyncedData, launchPlayer, openPlayer } from './playerSupport';

async function launchPlayerWithCaptions(body, responseOptions) {
  await launchSignedInApp();
  interceptRequests(({ path }) =>
    path.endsWith('.vtt') ? new Response(body, responseOptions) : undefined,
  );
  await openPlayer('meeting');
}

describe('the Player', () => {
  test('shows the title, coach, technique, duration and disclaimer', async () => {
    await launchPlayer('meeting');

    expect(screen.getByText('Before a hard meeting')).toBeOnTheScreen();
    expect(screen.getByText('Maya · Breathwork · 30 sec')).toBeOnTheScreen();
    expect(screen.getByText('Leeway is not a medical service.')).toBeOnTheScreen();
  });

  test('holds its position while paused', async () => {
    await launchPlayer('meeting');
    await playClassFor(5);

    await pressButton('Pause');
    await playClassFor(10);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '5 of 30 seconds' });
  });

  test('offers Play after the system pauses the video', async () => {
    await launchPlayer('meeting');
    const player = await playClassFor(5);

    await act(async () => player.setPlayRequested(false));

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('keeps the screen awake only while it plays', async () => {
    await launchPlayer('meeting');
    await playClassFor(1);
    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();

    await pressButton('Pause');

    expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
  });

  test('seeks 5 s on a screen reader’s increment', async () => {
    await launchPlayer('meeting');
    const player = await playClassFor(2);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(player.properties.currentTime).toBe(7);
  });

  test('saves a Favourite from the heart', async () => {
    const { member } = await launchPlayer('meeting');

    await pressButton('Add to favourites');

    expect((await fetchSyncedData(member)).favourites).toMatchObject([{ classId: 'meeting' }]);
  });

  test('pauses under the class details', async () => {
    await launchPlayer('meeting');
    const player = await playClassFor(1);

    await pressButton(/^About this class/);

    expect(screen.getByText('Practise safely')).toBeOnTheScreen();
    expect(player.properties.playing).toBe(false);
  });

  test('renders only the scrubber and the caption on playback ticks', async () => {
    const components = {
      Caption: jest.spyOn(captionModule, 'Caption'),
      ClassPlayer: jest.spyOn(classPlayerModule, 'ClassPlayer'),
      PlaybackControls: jest.spyOn(controlsModule, 'PlaybackControls'),
      PlayerHeader: jest.spyOn(headerModule, 'PlayerHeader'),
      Scrubber: jest.spyOn(scrubberModule, 'Scrubber'),
      VideoSurface: jest.spyOn(surfaceModule, 'VideoSurface'),
    };
    await launchPlayer('meeting');
    await playClassFor(4);
    await screen.findByText('Breathe in slowly.');
    Object.values(components).forEach((component) => component.mockClear());

    await playClassFor(2);

    const renderedNames = Object.keys(components).filter(
      (name) => components[name].mock.calls.length > 0,
    );
    expect(renderedNames).toEqual(['Caption', 'Scrubber']);
  });
});

describe('captions', () => {
  test('are on by default and follow the position', async () => {
    await launchPlayer('meeting');

    await playClassFor(6);

    expect(await screen.findByText('Now let it go.')).toBeOnTheScreen();
  });

  test('are announced to a screen reader', async () => {
    await launchPlayer('meeting');
    await screen.findByText('Breathe in slowly.');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await playClassFor(6);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Now let it go.']]);
  });

  test('disappear when turned off', async () => {
    await launchPlayer('meeting');
    await screen.findByText('Breathe in slowly.');

    await pressControl('switch', 'Captions');

    expect(screen.queryByText('Breathe in slowly.')).toBeNull();
  });

  test('stay off after a relaunch', async () => {
    const { services } = await launchPlayer('meeting');
    await pressControl('switch', 'Captions');

    await relaunchApp(services);
    await openPlayer('meeting');

    expect(screen.getByRole('switch', { name: 'Captions' })).not.toBeChecked();
  });

  test('show plain text for a file with a BOM, CRLF, tags and entities', async () => {
    const cue = '00:00.000 --> 00:05.000 line:90%\r\n<v Maya>In <i>&amp;</i> out</v>';

    await launchPlayerWithCaptions(`\uFEFFWEBVTT\r\nKind: captions\r\n\r\n${cue}\r\n`);

    expect(await screen.findByText('In & out')).toBeOnTheScreen();
  });

  test('that failed to load can be retried while the video plays', async () => {
    await launchPlayerWithCaptions('', { status: 503 });
    await loadClassVideo();
    const retryButton = await screen.findByRole('button', { name: /^Captions couldn’t load/ });

    interceptRequests(null);
    fireEvent.press(retryButton);

    expect(await screen.findByText('Breathe in slowly.')).toBeOnTheScreen();
  });
});

describe('the crisis line', () => {
  test.each([
    ['GB', 'tel:116123'],
    ['AQ', 'https://findahelpline.com'],
  ])('on a panic class in region %s opens %s', async (regionCode, expectedUrl) => {
    setRegionSettings({ regionCode });
    await launchPlayer('panic');

    await pressControl('link', /^In crisis\?/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('gives the number to dial on a device that cannot call', async () => {
    await launchPlayer('panic');
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:116123'));

    await pressControl('link', /^In crisis\?/);

    expect(await screen.findByText('Dial 116 123 from any phone.')).toBeOnTheScreen();
  });

  test('is absent from other classes', async () => {
    await launchPlayer('meeting');

    expect(screen.queryByRole('link', { name: /^In crisis\?/ })).toBeNull();
  });
});
