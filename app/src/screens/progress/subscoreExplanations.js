import {
  SLEEP_GOAL_MIN,
  STEP_GOAL,
  SUBSCORE_NAMES,
  SUBSCORE_WEIGHTS,
  TYPICAL_STRESS_SUBSCORE,
} from '@leeway/domain';

import { formatCount } from '../../components/formatting';
import { formatSleepDuration } from './scoreTexts';

const formatHrv = (hrvMs) => `${Math.round(hrvMs)}\u00A0ms`;

function explainSleep({ healthDay: { sleepMin, sleepEfficiency } }) {
  if (sleepMin === null) {
    return {
      headline: 'No sleep recorded',
      note: 'Wear your tracker to bed, or turn on sleep tracking on your phone.',
    };
  }
  return {
    headline: `${formatSleepDuration(sleepMin)} of an ${formatSleepDuration(SLEEP_GOAL_MIN)} goal`,
    note:
      sleepEfficiency === null
        ? 'Time awake in bed wasn’t recorded, so only the length of your sleep counts.'
        : `You were asleep for ${Math.round(sleepEfficiency * 100)}% of your time in bed. Longer, unbroken sleep scores higher.`,
  };
}

function explainStress({ scoreDay, healthDay, hrvBaseline }) {
  const typicalScoreNote = `A score of ${TYPICAL_STRESS_SUBSCORE} is typical for you. Higher suggests that your body is better recovered than usual.`;

  if (scoreDay.stress !== null) {
    return {
      headline: `${formatHrv(healthDay.hrvMs)} against your usual ${formatHrv(hrvBaseline.hrvMs)}`,
      note: typicalScoreNote,
    };
  }
  if (healthDay.hrvMs) {
    return {
      headline: `${formatCount(hrvBaseline.missingDayCount, 'more night')} to learn your baseline`,
      note: `Each night is compared with your own usual heart-rate variability. ${typicalScoreNote}`,
    };
  }
  if (hrvBaseline.dayCount > 0) {
    return {
      headline: 'No heart-rate variability recorded',
      note: 'Wear your tracker overnight, and open its app to sync.',
    };
  }
  return {
    headline: 'This part needs a wearable',
    note: 'It uses heart-rate variability from a watch, ring or band. Some makers’ apps don’t share it.',
  };
}

function explainActivity({ healthDay: { steps } }) {
  if (steps === null) {
    return {
      headline: 'No steps recorded',
      note: 'Steps appear once your phone or tracker has counted and shared them.',
    };
  }
  return {
    headline: `${steps.toLocaleString('en-GB')} of ${formatCount(STEP_GOAL, 'step')}`,
    note:
      steps < STEP_GOAL
        ? 'Steps add up through the day, and any walk counts.'
        : 'You reached the goal.',
  };
}

function listHeartMeasurements({ hrvMs, restingHr }) {
  return [
    hrvMs && { label: 'Heart-rate variability', value: formatHrv(hrvMs), tone: 'teal' },
    restingHr && {
      label: 'Resting heart rate (not\u00A0scored)',
      value: `${restingHr} bpm`,
      tone: 'rose',
    },
  ].filter(Boolean);
}

/** Returns { headline, note, measurements? } by subscore name, for summarizeLatestScore's result. */
export function explainSubscores(summary) {
  return {
    sleep: explainSleep(summary),
    stress: { ...explainStress(summary), measurements: listHeartMeasurements(summary.healthDay) },
    activity: explainActivity(summary),
  };
}

export function explainTotal(scoreDay) {
  const { sleep, stress, activity } = SUBSCORE_WEIGHTS;
  const weights = `Sleep counts for ${sleep}%, stress resilience for ${stress}% and activity for ${activity}%.`;
  const isReweighted = SUBSCORE_NAMES.some((name) => scoreDay[name] === null);
  return isReweighted
    ? `${weights} A part with no score is left out, and the others count for more.`
    : weights;
}
