import { summarizeLatestScore } from '@leeway/domain';
import { buildCheckIn, buildSession } from '@leeway/server/tests/support/builders';
import { act, render, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Circle, Path } from 'react-native-svg';

import { ScoreChangeBadge } from '../../src/screens/progress/components/ScoreChangeBadge';
import { explainSubscores } from '../../src/screens/progress/subscoreExplanations';
import { getStore, openTab, pressButton, pressControl } from '../support/app';
import { returnToApp, setAirplaneMode } from '../support/device';
import { interceptRequests, throwNetworkFailure } from '../support/network';
import { playClassThroughStore } from '../support/store';
import { buildHealthHistory, launchWithHealth, TODAY } from './launchWithHealth';

function buildSessionOn(localDate, overrides) {
  return buildSession({
    classId: 'meeting',
    localDate,
    startedAt: `${localDate}T06:00:00.000Z`,
    ...overrides,
  });
}

function buildCheckInOn(localDate, overrides) {
  return buildCheckIn({ localDate, at: `${localDate}T09:30:00.000Z`, ...overrides });
}

async function openProgress(options) {
  const app = await launchWithHealth(options);
  await openTab('Progress');
  return app;
}

function completeClass() {
  act(() => void playClassThroughStore(getStore(), 'meeting'));
}

/** Counts the points, and the visible lines between two points, that the chart library drew. */
function countChartShapes() {
  const chart = screen.UNSAFE_getByType(LineChart);
  const visiblePaths = chart
    .findAllByType(Path)
    .filter(({ props }) => props.stroke !== 'transparent');
  const lineCounts = visiblePaths.map(
    ({ props }) => new Set(props.d.match(/[\d.]+ [\d.]+/g)).size - 1,
  );
  return {
    pointCount: chart.findAllByType(Circle).length,
    lineCount: lineCounts.reduce((sum, count) => sum + Math.max(0, count), 0),
  };
}

describe('access', () => {
  test('a free member sees no history, and a button that opens the Paywall', async () => {
    await openProgress({ isSubscriber: false, sessions: [buildSessionOn(TODAY)] });
    expect(screen.queryByText('1-day streak')).toBeNull();

    await pressButton('Unlock Progress');

    expect(await screen.findByText(/^Restore/)).toBeOnTheScreen();
  });

  test('a subscriber who has been offline for 73 hours is asked to confirm, not to buy', async () => {
    await openProgress();
    setAirplaneMode(true);

    returnToApp('2026-05-15T13:00+01:00');

    expect(await screen.findByRole('button', { name: 'Confirm subscription' })).toBeOnTheScreen();
  });

  test('check-in history and the streak show without health access', async () => {
    await openProgress({
      access: 'denied',
      sessions: [buildSessionOn(TODAY)],
      checkIns: [buildCheckInOn(TODAY)],
    });

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Check-in: mood 3 of 5, stress 4 of 5. Today, 10:30'),
    ).toBeOnTheScreen();
  });

  test('a notice replaces the streak until the history is downloaded', async () => {
    interceptRequests((request, forwardRequest) =>
      request.path.startsWith('/sessions') ? throwNetworkFailure() : forwardRequest(),
    );

    await openProgress();

    expect(screen.getByText(/will appear as soon as Leeway can connect/)).toBeOnTheScreen();
    expect(screen.queryByText('No streak yet')).toBeNull();
  });

  test('a failed read marks the score as possibly out of date', async () => {
    const { healthSource } = await openProgress();
    healthSource.setLocked(true);

    returnToApp();

    expect(await screen.findByText(/this score may be out of date/)).toBeOnTheScreen();
  });
});

describe('streak', () => {
  test('a class on Monday 07:00 shows 1 on Tuesday 22:00, and 2 after another class', async () => {
    await openProgress({ now: '2026-05-11T07:00+01:00' });
    completeClass();
    returnToApp('2026-05-12T22:00+01:00');
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();

    completeClass();

    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  });

  test('one class a day across a DST transition continues the streak', async () => {
    await openProgress({ now: '2026-03-28T23:30Z' });
    completeClass();

    for (const instant of ['2026-03-29T23:30+01:00', '2026-03-30T00:30+01:00']) {
      returnToApp(instant);
      completeClass();
    }

    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test("only today's score gives one point and no line", async () => {
    await openProgress();

    expect(countChartShapes()).toEqual({ pointCount: 1, lineCount: 0 });
  });

  test('no line crosses a date without data', async () => {
    const day = { steps: 4000 };
    await openProgress({ days: buildHealthHistory([day, day, null, day, null, day, day]) });

    expect(countChartShapes()).toEqual({ pointCount: 5, lineCount: 2 });
  });

  test('each date has one point across a DST transition', async () => {
    const days = ['24', '25', '26'].map((day) => ({ date: `2026-10-${day}`, steps: 4000 }));
    await openProgress({ now: '2026-10-26T23:30Z', days });

    expect(countChartShapes()).toEqual({ pointCount: 3, lineCount: 2 });
  });

  test('the 30-day text summary includes dates before the last week', async () => {
    const days = buildHealthHistory([{ steps: 8000 }, ...Array(28).fill(null), { steps: 4000 }]);
    await openProgress({ days });

    await pressButton('30 days');

    expect(screen.getByRole('image', { name: /^Score, / })).toHaveAccessibleName(
      'Score, last 30 days. Average 75 over 2 days. Highest 100 on 13 Apr. Lowest 50 on 12 May.',
    );
  });

  test('sleep, stress and mood each have a text summary', async () => {
    await openProgress({
      checkIns: [buildCheckInOn('2026-05-11', { mood: 1 }), buildCheckInOn(TODAY)],
    });

    expect(
      screen.getAllByLabelText(/, last 7 days\./).map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Score, last 7 days. One day recorded: 78 on 12 May.',
      'Sleep, last 7 days. One night recorded: 8 h on 12 May.',
      'Stress check-ins, last 7 days. High on average: 4.0 of 5 over 2 days.',
      'Mood check-ins, last 7 days. Low on average: 2.0 of 5 over 2 days.',
    ]);
  });
});

test('a drop in the score is shown in blue, not red', () => {
  render(<ScoreChangeBadge change={-12} />);

  expect(screen.getByText('−12 vs 7-day average')).toHaveStyle({ color: '#166CB5' });
});

describe('score details', () => {
  const night = { sleepMin: 430, hrvMs: 40, restingHr: 58 };

  test.each([
    ['sleep', '7 h 10 min of an 8 h goal', [night]],
    ['sleep', 'No sleep recorded', [{ steps: 4000 }]],
    ['activity', '4,000 of 8,000 steps', [{ steps: 4000 }]],
    ['activity', 'No steps recorded', [night]],
    ['stress', 'This part needs a wearable', [{ steps: 4000 }]],
    ['stress', '3 more nights to learn your baseline', Array(3).fill(night)],
    ['stress', 'No heart-rate variability recorded', [night, { steps: 4000 }]],
    [
      'stress',
      '48\u00A0ms against your usual 40\u00A0ms',
      [...Array(5).fill(night), { hrvMs: 48 }],
    ],
  ])('explain %s as "%s"', (subscoreName, expectedHeadline, metricsList) => {
    const summary = summarizeLatestScore(buildHealthHistory(metricsList), TODAY);

    expect(explainSubscores(summary)[subscoreName].headline).toBe(expectedHeadline);
  });

  test('explain the stress subscore with its typical value, HRV and resting heart rate', async () => {
    await launchWithHealth({ days: buildHealthHistory(Array(6).fill(night)) });

    await pressButton(/^Mental Fitness score:/);

    expect(await screen.findByText(/^A score of 50 is typical for you/)).toBeOnTheScreen();
    expect(screen.getByText('40 ms')).toBeOnTheScreen();
    expect(screen.getByText('58 bpm')).toBeOnTheScreen();
  });

  test('open from Progress', async () => {
    await openProgress();

    await pressControl('link', 'See score details');

    expect(await screen.findByText('8 h of an 8 h goal')).toBeOnTheScreen();
  });
});

test('"What helps you" lists only techniques with three or more answers', async () => {
  const breathwork = [4, 4, 3].map((moodAfter) => buildSessionOn(TODAY, { moodAfter }));
  const cbt = [5, 5].map((moodAfter) => buildSessionOn(TODAY, { classId: 'cafe', moodAfter }));

  await openProgress({ sessions: [...breathwork, ...cbt] });

  expect(screen.getByLabelText(/on average, from/)).toHaveAccessibleName(
    'Breathwork: mood +1.7 on average, from 3 classes',
  );
});

describe('practice calendar', () => {
  test('a marked day opens its classes and check-ins', async () => {
    await openProgress({
      sessions: [buildSessionOn('2026-05-04'), buildSessionOn(TODAY, { classId: 'cafe' })],
      checkIns: [buildCheckInOn('2026-05-04')],
    });

    await pressButton(/^Monday,? 4 May, 1 class, 1 check-in$/);

    expect(
      await screen.findByLabelText(/^Before a hard meeting, 07:00 · Mood: Low to Good/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Check-in: mood 3 of 5, stress 4 of 5. 10:30')).toBeOnTheScreen();
    expect(screen.queryByText('Alone in a café')).toBeNull();
  });

  test('the previous month shows its own totals', async () => {
    const dates = ['2026-04-02', '2026-04-02', '2026-04-30', '2026-04-30', TODAY];
    await openProgress({ sessions: dates.map((date) => buildSessionOn(date)) });

    await pressButton('Previous month');

    expect(screen.getByText('April 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Classes: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes: 2')).toBeOnTheScreen();
  });
});
