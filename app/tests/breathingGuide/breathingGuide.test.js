import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { launchApp, launchSignedInApp, pressButton } from '../support/app';
import { setAirplaneMode, setAppState } from '../support/device';
import { getRequests } from '../support/network';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

function advanceSeconds(durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    act(() => jest.advanceTimersByTime(1000));
  }
}

test('one tap on Home starts the guide', async () => {
  await launchSignedInApp();

  await pressButton(/^Calm now/);

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
});

describe('signed out and offline', () => {
  beforeEach(async () => {
    setAirplaneMode(true);
    await launchApp();
    jest.clearAllMocks();
  });

  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  });

  test('the guide completes after one minute with no request', async () => {
    await pressButton('Calm now');

    advanceSeconds(60);

    expect(screen.getByLabelText('Slow breaths: 6')).toBeOnTheScreen();
    expect(getRequests()).toEqual([]);
  });

  test('an inhale has four light haptics and an exhale one heavy haptic', async () => {
    await pressButton('Calm now');

    advanceSeconds(8);

    expect(impactAsync.mock.calls.flat()).toEqual(['light', 'light', 'light', 'light', 'heavy']);
  });

  test('a screen reader hears each phase once', async () => {
    await pressButton('Calm now');

    advanceSeconds(11);

    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announcements).toEqual(['Breathe in', 'Breathe out', 'Breathe in']);
  });

  test('resuming restarts the interrupted breath', async () => {
    await pressButton('Calm now');
    advanceSeconds(16);

    await pressButton('Pause');
    advanceSeconds(60);
    await pressButton('Resume');

    expect(screen.getByText('Breath 2 of 6')).toBeOnTheScreen();
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  test('backgrounding pauses the guide', async () => {
    await pressButton('Calm now');

    setAppState('background');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('"Go again" starts from the first breath', async () => {
    await pressButton('Calm now');
    advanceSeconds(60);

    await pressButton('Go again');

    expect(screen.getByText('Breath 1 of 6')).toBeOnTheScreen();
  });

  test('grounding completes after five steps', async () => {
    await pressButton('Calm now');
    await pressButton('Try grounding instead');

    for (const label of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
      await pressButton(label);
    }

    expect(screen.getByLabelText('Senses: 5')).toBeOnTheScreen();
  });

  test('the crisis line of the region is shown', async () => {
    await pressButton('Calm now');

    expect(screen.getByRole('link', { name: /116 123 \(Samaritans\)/ })).toBeOnTheScreen();
  });

  test('with reduced motion the circle starts at its full size', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    await pressButton('Calm now');
    await act(() => jest.advanceTimersByTimeAsync(0));

    const circle = screen.getAllByTestId('breathing-circle-layer').at(-1);
    expect(circle).toHaveStyle({ transform: [{ scale: 1.5 }] });
  });
});
