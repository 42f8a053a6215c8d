import { createRanker } from './createRanker.js';
import { isSleepClass } from './relevance.js';

const RECOMMENDATION_COUNT = 3;

/** Puts the best playable class, even a repetition, first in a list that has none. */
function includePlayableClass(classes, { getBestClasses, isPlayable }) {
  if (classes.some(isPlayable)) {
    return classes;
  }
  const [playableClass] = getBestClasses(1, isPlayable);
  if (!playableClass) {
    return classes;
  }
  const otherClasses = classes.filter(({ videoPath }) => videoPath !== playableClass.videoPath);
  return [playableClass, ...otherClasses].slice(0, RECOMMENDATION_COUNT);
}

/**
 * Returns up to three { videoClass, reasons }.
 * input is { classes, profile, checkIns, sessions, hasEntitlement, now }.
 */
export function recommendClasses(input) {
  const ranker = createRanker(input);
  const isNew = (videoClass) => !ranker.isRepetition(videoClass);
  const bestClasses = ranker.getBestClasses(RECOMMENDATION_COUNT, isNew);
  return includePlayableClass(bestClasses, ranker).map((videoClass) => ({
    videoClass,
    reasons: ranker.getClassReasons(videoClass),
  }));
}

/** Returns up to `count` playable classes in rank order, no two with the same video. */
export function rankPlayableClasses({ count, ...input }) {
  const { getBestClasses, isPlayable } = createRanker(input);
  return getBestClasses(count, isPlayable);
}

/** Returns the best playable sleep class, or null. Technique `sleep` is preferred: it stays dark. */
export function getBestSleepClass(input) {
  const { getBestClasses, isPlayable } = createRanker(input);
  const findBestClass = (isSuitable) =>
    getBestClasses(1, (videoClass) => isSuitable(videoClass) && isPlayable(videoClass))[0];
  return (
    findBestClass(({ technique }) => technique === 'sleep') ?? findBestClass(isSleepClass) ?? null
  );
}
