import { millisecondsInDay } from 'date-fns/constants';

import { isClassPlayable } from '../access/access.js';
import { getMoodChangeByTechnique } from '../sessions/moodChange.js';
import { getLocalDate } from '../time/localTime.js';
import { getMemberNeeds, getPoints, hasChosenConcern } from './relevance.js';

const REPETITION_WINDOW_MS = 7 * millisecondsInDay;

/** Classes can share a video, so repetition is measured by videoPath. */
function getRecentlyCompletedVideoPaths({ classes, sessions, now }) {
  const windowStart = new Date(now - REPETITION_WINDOW_MS).toISOString();
  const classIds = new Set(
    sessions
      .filter(({ completed, startedAt }) => completed && startedAt > windowStart)
      .map(({ classId }) => classId),
  );
  return new Set(classes.filter(({ id }) => classIds.has(id)).map(({ videoPath }) => videoPath));
}

/** Returns an integer hash of both arguments, which orders ties differently on each day. */
function getDailyOrder(catalogIndex, dayNumber) {
  const hash = Math.imul(catalogIndex + 1, 0x9e3779b1) ^ Math.imul(dayNumber, 0x85ebca6b);
  return Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35) >>> 2;
}

/** Returns each published class together with the values by which it is ranked. */
export function buildCandidates({ classes, profile, checkIns, sessions, hasEntitlement, now }) {
  const needs = getMemberNeeds({ profile, checkIns, now });
  const recentVideoPaths = getRecentlyCompletedVideoPaths({ classes, sessions, now });
  const dayNumber = Date.parse(getLocalDate(now, profile.timezone)) / millisecondsInDay;
  const moodChangeByTechnique = Object.fromEntries(
    getMoodChangeByTechnique({ sessions, classes }).map((row) => [
      row.technique,
      row.averageChange,
    ]),
  );

  return classes
    .filter((videoClass) => !videoClass.isWithdrawn)
    .map((videoClass, catalogIndex) => ({
      videoClass,
      needs,
      matchesConcern: hasChosenConcern(videoClass, needs),
      isRepetition: recentVideoPaths.has(videoClass.videoPath),
      points: getPoints(videoClass, needs),
      isPlayable: isClassPlayable(videoClass, hasEntitlement),
      moodChange: moodChangeByTechnique[videoClass.technique] ?? 0,
      dailyOrder: getDailyOrder(catalogIndex, dayNumber),
    }));
}
