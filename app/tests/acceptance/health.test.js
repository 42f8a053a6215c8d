import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { launchWithHealth } from '../health/launchWithHealth';
import { openTab } from '../support/app';

test('Acceptance check 6, Score calculation: 480 min at 0.9 and 4000 steps show 97, 50, no stress and 78', async () => {
  await launchWithHealth({ dataset: 'fixedDay' });

  await openTab('Progress');

  expect(await screen.findByLabelText('Sleep: 97 out of 100')).toHaveTextContent('Sleep97');
  expect(screen.getByLabelText('Activity: 50 out of 100')).toHaveTextContent('Activity50');
  expect(screen.getByLabelText('Stress resilience: no score yet')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Mental Fitness score: 78 out of 100/)).toHaveTextContent(/78$/);
});

test('Acceptance check 7, Health access denied: Progress shows the reconnect message and no chart', async () => {
  await launchWithHealth({ access: 'denied' });

  await openTab('Progress');

  expect(await screen.findByRole('button', { name: 'Reconnect health data' })).toBeOnTheScreen();
  expect(
    screen.getByText('Reconnect Apple Health to see your Mental Fitness score.'),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(LineChart)).toBeNull();
  expect(screen.queryByLabelText(/^Sleep/)).toBeNull();
});
