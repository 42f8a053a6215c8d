import { screen } from '@testing-library/react-native';

import { describeReasons } from '../../src/screens/home/describeReasons';
import { launchSignedInApp, pressButton } from '../support/app';
import { returnToApp, setAirplaneMode } from '../support/device';
import { submitHomeCheckIn } from '../support/home';
import { loadClassVideo } from '../support/playback';

function launchAtTime(time) {
  jest.setSystemTime(new Date(`2026-03-10T${time}:00Z`));
  return launchSignedInApp();
}

test('the greeting follows the time of day', async () => {
  await launchAtTime('09:00');
  expect(screen.getByText('Good morning')).toBeOnTheScreen();

  returnToApp('2026-03-10T19:00:00Z');

  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

test('a recommendation shows its reason', async () => {
  await launchAtTime('09:00');

  expect(
    screen.getByRole('button', { name: /^Before a hard meeting, For stress at work/ }),
  ).toBeOnTheScreen();
});

test.each([
  [[{ type: 'concern', value: 'lowMood' }], 'For low mood'],
  [
    [
      { type: 'concern', value: 'anger' },
      { type: 'cause', value: 'other' },
    ],
    'For anger',
  ],
  [
    [
      { type: 'concern', value: 'poorSleep' },
      { type: 'cause', value: 'work' },
    ],
    'For poor sleep caused by work',
  ],
  [[{ type: 'coach' }, { type: 'evening' }], 'To wind down tonight'],
  [[], 'Something new to try'],
])('the reasons %j read "%s"', (reasons, expected) => {
  expect(describeReasons(reasons)).toBe(expected);
});

test('after a check-in, Home shows its answers and its time', async () => {
  await launchAtTime('09:00');
  returnToApp('2026-03-10T09:15:00Z');

  await submitHomeCheckIn({ mood: 4, stress: 2 });

  expect(screen.getByText('Mood: Good · Stress: Mild')).toBeOnTheScreen();
  expect(screen.getByText('Last check-in · Today, 09:15')).toBeOnTheScreen();
});

test('"Update" takes new answers', async () => {
  await launchAtTime('09:00');
  await submitHomeCheckIn({ mood: 4, stress: 2 });

  await pressButton('Update check-in');
  await submitHomeCheckIn({ mood: 3, stress: 3 });

  expect(screen.getByText('Mood: Okay · Stress: Tense')).toBeOnTheScreen();
});

test('Home asks again once the check-in is more than 30 minutes old', async () => {
  await launchAtTime('09:00');
  await submitHomeCheckIn({ mood: 4, stress: 2 });
  expect(screen.queryByText('How do you feel?')).toBeNull();

  returnToApp('2026-03-10T09:35:00Z');

  expect(screen.getByText('How do you feel?')).toBeOnTheScreen();
});

test.each([
  { mood: 1, stress: 2 },
  { mood: 3, stress: 5 },
])('mood $mood with stress $stress offers Calm now', async (answers) => {
  await launchAtTime('09:00');

  await submitHomeCheckIn(answers);

  expect(screen.getByRole('button', { name: 'Try Calm now' })).toBeOnTheScreen();
});

test('"Can’t sleep?" is absent by day', async () => {
  await launchAtTime('05:00');

  expect(screen.queryByRole('button', { name: 'Can’t sleep?' })).toBeNull();
});

test('"Can’t sleep?" plays the sleep class at night', async () => {
  await launchAtTime('20:00');

  await pressButton('Can’t sleep?');

  expect((await loadClassVideo()).source.uri).toContain('/media/awake.');
});

test('offline, Home says that check-ins are kept', async () => {
  await launchAtTime('09:00');

  setAirplaneMode(true);

  expect(screen.getByText(/You’re offline. Check-ins are saved on this phone/)).toBeOnTheScreen();
});
