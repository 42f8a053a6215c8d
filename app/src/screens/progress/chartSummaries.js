import { computeMean } from '@leeway/domain';

import { formatShortDate } from '../../components/dateFormatting';
import { formatCount } from '../../components/formatting';
import { getRatingOption } from '../../components/ratingScales';
import { formatSleepDuration } from './scoreTexts';

// Each function takes one { date, value } point per date, with a null value for a gap.

const removeGaps = (points) => points.filter(({ value }) => value !== null);
const computeMeanValue = (points) => computeMean(points.map(({ value }) => value));

function describeSpread(points, { formatValue, unit, emptyText }) {
  const recordedPoints = removeGaps(points).sort((first, second) => first.value - second.value);
  const describePoint = ({ date, value }) => `${formatValue(value)} on ${formatShortDate(date)}`;

  if (recordedPoints.length === 0) {
    return `${emptyText} in the last ${points.length} days.`;
  }
  const lowest = recordedPoints[0];
  const highest = recordedPoints.at(-1);
  if (recordedPoints.length === 1) {
    return `One ${unit} recorded: ${describePoint(lowest)}.`;
  }
  const average = `Average ${formatValue(computeMeanValue(recordedPoints))} over ${formatCount(recordedPoints.length, unit)}.`;
  return lowest.value === highest.value
    ? average
    : `${average}\nHighest ${describePoint(highest)}.\nLowest ${describePoint(lowest)}.`;
}

export function describeScoreHistory(points) {
  return describeSpread(points, { formatValue: Math.round, unit: 'day', emptyText: 'No scores' });
}

export function describeSleepHistory(points) {
  return describeSpread(points, {
    formatValue: formatSleepDuration,
    unit: 'night',
    emptyText: 'No sleep recorded',
  });
}

/** variant is 'mood' or 'stress'. */
export function describeRatingHistory(variant, points) {
  const recordedPoints = removeGaps(points);
  if (recordedPoints.length === 0) {
    return `No check-ins in the last ${points.length} days.`;
  }
  const mean = computeMeanValue(recordedPoints);
  const { label } = getRatingOption(variant, Math.round(mean));
  return `${label} on average: ${mean.toFixed(1)} of 5 over ${formatCount(recordedPoints.length, 'day')}.`;
}
