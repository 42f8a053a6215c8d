import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const HOME_CHECK_IN_WINDOW_MS = 30 * millisecondsInMinute;
const MOOD_BEFORE_WINDOW_MS = 2 * millisecondsInHour;
// now can lag by a minute, and another phone's clock can be slightly ahead.
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
const LOWEST_MOOD = 1;
const HIGHEST_STRESS = 5;

/** Returns when the member gave the answers. An overwritten CheckIn keeps its first `at`. */
export function getAnsweredAt(checkIn) {
  return checkIn.updatedAt ?? checkIn.at;
}

/**
 * Returns the most recently answered CheckIn, or null. UTC ISO strings sort chronologically.
 * One dated after now came from a wrong clock, and is skipped so that it hides no later answer.
 */
export function getLatestCheckIn(checkIns, now) {
  const maxAnsweredAt = new Date(now.getTime() + MAX_CLOCK_SKEW_MS).toISOString();
  let latestCheckIn = null;
  let latestAnsweredAt = '';
  for (const checkIn of checkIns) {
    const answeredAt = getAnsweredAt(checkIn);
    if (answeredAt >= latestAnsweredAt && answeredAt <= maxAnsweredAt) {
      latestCheckIn = checkIn;
      latestAnsweredAt = answeredAt;
    }
  }
  return latestCheckIn;
}

/** Returns the latest CheckIn when it was answered at most windowMs before now, else null. */
export function getRecentCheckIn({ checkIns, now, windowMs }) {
  const checkIn = getLatestCheckIn(checkIns, now);
  return checkIn && now - Date.parse(getAnsweredAt(checkIn)) <= windowMs ? checkIn : null;
}

/** Returns the Home CheckIn that a new one overwrites at now, or null. */
export function getOverwritableCheckIn({ checkIns, now }) {
  const windowStart = new Date(now - HOME_CHECK_IN_WINDOW_MS).toISOString();
  const windowEnd = now.toISOString();
  const isInWindow = ({ source, at }) => source === 'home' && at > windowStart && at <= windowEnd;
  return checkIns.find(isInWindow) ?? null;
}

/** Returns the latest mood given in the 2 hours before now, in a CheckIn or after a class. */
export function getMoodBefore({ checkIns, sessions, now }) {
  const postClassAnswers = sessions
    .filter((session) => session.moodAfter !== null)
    .map((session) => ({ mood: session.moodAfter, at: session.updatedAt }));
  const latestAnswer = getRecentCheckIn({
    checkIns: [...checkIns, ...postClassAnswers],
    now,
    windowMs: MOOD_BEFORE_WINDOW_MS,
  });
  return latestAnswer?.mood ?? null;
}

/** Returns true for the answers after which the app offers the breathing guide. */
export function isDistressed({ mood, stress }) {
  return mood === LOWEST_MOOD || stress === HIGHEST_STRESS;
}
