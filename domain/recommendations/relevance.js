import { millisecondsInHour } from 'date-fns/constants';

import { getRecentCheckIn } from '../checkIns/checkIns.js';
import { isNightTime } from '../time/nightTime.js';

const CONCERN_POINTS = 3;
const CAUSE_POINTS = 2;
const COACH_POINTS = 1;
const HIGH_STRESS_POINTS = 2;
const EVENING_POINTS = 2;
const HIGH_STRESS_THRESHOLD = 4;
const HIGH_STRESS_WINDOW_MS = 12 * millisecondsInHour;

/** Returns what the member needs at now, in the form that getPoints and getReasons take. */
export function getMemberNeeds({ profile, checkIns, now }) {
  const checkIn = getRecentCheckIn({ checkIns, now, windowMs: HIGH_STRESS_WINDOW_MS });
  return {
    concerns: profile.concerns,
    causes: profile.causes,
    coachId: profile.coachId,
    hasHighStress: checkIn !== null && checkIn.stress >= HIGH_STRESS_THRESHOLD,
    isEvening: isNightTime(now, profile.timezone),
  };
}

export function isSleepClass({ technique, concerns }) {
  return technique === 'sleep' || concerns.includes('poorSleep');
}

function isCalmingClass({ technique, concerns }) {
  return technique === 'breathwork' || concerns.includes('panic');
}

function countMatches(values, chosenValues) {
  let matchCount = 0;
  for (let index = 0; index < values.length; index += 1) {
    if (chosenValues.includes(values[index])) matchCount += 1;
  }
  return matchCount;
}

/** Runs for every class in the catalog, so it allocates nothing. */
export function getPoints(videoClass, needs) {
  return (
    CONCERN_POINTS * countMatches(videoClass.concerns, needs.concerns) +
    CAUSE_POINTS * countMatches(videoClass.causes, needs.causes) +
    (videoClass.coachId === needs.coachId ? COACH_POINTS : 0) +
    (needs.hasHighStress && isCalmingClass(videoClass) ? HIGH_STRESS_POINTS : 0) +
    (needs.isEvening && isSleepClass(videoClass) ? EVENING_POINTS : 0)
  );
}

export function hasChosenConcern(videoClass, needs) {
  return countMatches(videoClass.concerns, needs.concerns) > 0;
}

/** Returns one { type, value? } for each way in which videoClass earns points. */
export function getReasons(videoClass, needs) {
  const listMatches = (type, values, chosenValues) =>
    values.filter((value) => chosenValues.includes(value)).map((value) => ({ type, value }));
  return [
    ...listMatches('concern', videoClass.concerns, needs.concerns),
    ...listMatches('cause', videoClass.causes, needs.causes),
    videoClass.coachId === needs.coachId && { type: 'coach' },
    needs.hasHighStress && isCalmingClass(videoClass) && { type: 'highStress' },
    needs.isEvening && isSleepClass(videoClass) && { type: 'evening' },
  ].filter(Boolean);
}
