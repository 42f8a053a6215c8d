import { millisecondsInDay } from 'date-fns/constants';

import { isClassPlayable } from '../access/access.js';
import { getMoodChangeByTechnique } from '../sessions/moodChange.js';
import { getLocalDate } from '../time/localTime.js';
import { getMemberNeeds, getPoints, getReasons, hasChosenConcern } from './relevance.js';
import { insertCandidate } from './topCandidates.js';

const REPETITION_WINDOW_MS = 7 * millisecondsInDay;

/** Classes can share a video, so repetition is measured by videoPath. */
function getRecentlyCompletedVideoPaths({ classes, sessions, now }) {
  const windowStart = new Date(now - REPETITION_WINDOW_MS).toISOString();
  const classIds = new Set(
    sessions
      .filter((session) => session.startedAt > windowStart && session.completed)
      .map(({ classId }) => classId),
  );
  return new Set(classes.filter(({ id }) => classIds.has(id)).map(({ videoPath }) => videoPath));
}

/** Returns an integer hash of both arguments, which orders ties differently on each day. */
function getDailyOrder(catalogIndex, dayNumber) {
  const hash = Math.imul(catalogIndex + 1, 0x9e3779b1) ^ Math.imul(dayNumber, 0x85ebca6b);
  return Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35) >>> 2;
}

/** Returns the functions that rank the catalog for one member at now. */
export function createRanker({ classes, profile, checkIns, sessions, hasEntitlement, now }) {
  const needs = getMemberNeeds({ profile, checkIns, now });
  const recentVideoPaths = getRecentlyCompletedVideoPaths({ classes, sessions, now });
  const dayNumber = Date.parse(getLocalDate(now, profile.timezone)) / millisecondsInDay;
  const moodChanges = getMoodChangeByTechnique({ sessions, classes });
  const moodChangeByTechnique = Object.fromEntries(
    moodChanges.map(({ technique, averageChange }) => [technique, averageChange]),
  );

  const matchesConcern = (videoClass) => hasChosenConcern(videoClass, needs);
  const isPlayable = (videoClass) => isClassPlayable(videoClass, hasEntitlement);
  const isRepetition = (videoClass) => recentVideoPaths.has(videoClass.videoPath);

  function buildCandidate(videoClass, catalogIndex) {
    return {
      videoClass,
      matchesConcern: matchesConcern(videoClass),
      isRepetition: isRepetition(videoClass),
      points: getPoints(videoClass, needs),
      isPlayable: isPlayable(videoClass),
      moodChange: moodChangeByTechnique[videoClass.technique] ?? 0,
      isDaytimeSleepClass: videoClass.technique === 'sleep' && !needs.isEvening,
      dailyOrder: getDailyOrder(catalogIndex, dayNumber),
    };
  }

  function rankClasses(count, isEligible) {
    let topCandidates = [];
    classes.forEach((videoClass, catalogIndex) => {
      if (!videoClass.isWithdrawn && isEligible(videoClass)) {
        const candidate = buildCandidate(videoClass, catalogIndex);
        topCandidates = insertCandidate(topCandidates, candidate, count);
      }
    });
    return topCandidates.map(({ videoClass }) => videoClass);
  }

  /** Returns the best `count` published classes that pass isEligible, each with its own video. */
  function getBestClasses(count, isEligible) {
    // Classes for a chosen concern outrank all others, so the others rarely need ranking.
    const matches = rankClasses(
      count,
      (videoClass) => matchesConcern(videoClass) && isEligible(videoClass),
    );
    return matches.length === count ? matches : rankClasses(count, isEligible);
  }

  return {
    getBestClasses,
    getClassReasons: (videoClass) => getReasons(videoClass, needs),
    isPlayable,
    isRepetition,
  };
}
