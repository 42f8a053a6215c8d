import { listDatesBetween } from '@leeway/domain';
import { minutesInHour } from 'date-fns/constants';

/** Today's steps are still accumulating, so today's score is provisional. */
export function describeScoreDate(date, today) {
  const daysAgo = listDatesBetween(date, today).length - 1;
  return ['So far today', 'Yesterday'][daysAgo] ?? `${daysAgo} days ago`;
}

export function describeScoreChange(change) {
  if (change === null) {
    return null;
  }
  return `${formatSignedNumber(change)} vs 7-day average`;
}

/** Returns '+3', '−3' or '0'. A value that rounds to zero has no sign. */
export function formatSignedNumber(value, fractionDigits = 0) {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns '7 h 10 min', '8 h' or '45 min'. */
export function formatSleepDuration(sleepMin) {
  const roundedMin = Math.round(sleepMin);
  const hours = Math.floor(roundedMin / minutesInHour);
  const minutes = roundedMin % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the accessibility label for the result of summarizeLatestScore. */
export function describeScore({ scoreDay, change }, today) {
  return [
    `Mental Fitness score: ${scoreDay.total} out of 100`,
    describeScoreDate(scoreDay.date, today),
    describeScoreChange(change),
  ]
    .filter(Boolean)
    .join('. ');
}
