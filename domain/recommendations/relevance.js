import { millisecondsInHour } from 'date-fns/constants';

import { getRecentCheckIn } from '../checkIns/checkIns.js';
import { isNightTime } from '../time/nightTime.js';

const POINTS = { concern: 3, cause: 2, coach: 1, highStress: 2, evening: 2 };
const HIGH_STRESS_THRESHOLD = 4;
const HIGH_STRESS_WINDOW_MS = 12 * millisecondsInHour;

/** Returns what the member needs at now, in the form that getReasons takes. */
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

/** Returns one { type, value? } for each way in which videoClass meets the member's needs. */
export function getReasons(videoClass, needs) {
  const reasons = [];
  videoClass.concerns.forEach((concern) => {
    if (needs.concerns.includes(concern)) reasons.push({ type: 'concern', value: concern });
  });
  videoClass.causes.forEach((cause) => {
    if (needs.causes.includes(cause)) reasons.push({ type: 'cause', value: cause });
  });
  if (videoClass.coachId === needs.coachId) reasons.push({ type: 'coach' });
  if (needs.hasHighStress && isCalmingClass(videoClass)) reasons.push({ type: 'highStress' });
  if (needs.isEvening && isSleepClass(videoClass)) reasons.push({ type: 'evening' });
  return reasons;
}

export function sumPoints(reasons) {
  return reasons.reduce((sum, { type }) => sum + POINTS[type], 0);
}
