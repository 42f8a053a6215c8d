import { buildCandidates } from './candidates.js';
import { getReasons, isSleepClass } from './relevance.js';
import { selectBestCandidates } from './selectBestCandidates.js';

const RECOMMENDATION_COUNT = 3;

function isPlayableCandidate(candidate) {
  return candidate.isPlayable;
}

/**
 * Returns up to three { videoClass, reasons }, of which at least one is playable.
 * input is { classes, profile, checkIns, sessions, hasEntitlement, now }.
 */
export function recommendClasses(input) {
  const candidates = buildCandidates(input);
  const newCandidates = candidates.filter((candidate) => !candidate.isRepetition);
  const selected = selectBestCandidates(newCandidates, RECOMMENDATION_COUNT);
  if (!selected.some(isPlayableCandidate)) {
    selected.unshift(...selectBestCandidates(candidates.filter(isPlayableCandidate), 1));
  }
  const videoPaths = selected.map(({ videoClass }) => videoClass.videoPath);
  return selected
    .filter(({ videoClass }, index) => videoPaths.indexOf(videoClass.videoPath) === index)
    .slice(0, RECOMMENDATION_COUNT)
    .map(({ videoClass, needs }) => ({ videoClass, reasons: getReasons(videoClass, needs) }));
}

/** Returns up to `count` playable classes in rank order, no two with the same video. */
export function rankPlayableClasses({ count, ...input }) {
  const candidates = buildCandidates(input).filter(isPlayableCandidate);
  return selectBestCandidates(candidates, count).map(({ videoClass }) => videoClass);
}

/** Returns the best playable sleep class, or null. Technique `sleep` is preferred: it stays dark. */
export function getBestSleepClass(input) {
  const candidates = buildCandidates(input).filter(
    ({ isPlayable, videoClass }) => isPlayable && isSleepClass(videoClass),
  );
  const preferred = candidates.filter(({ videoClass }) => videoClass.technique === 'sleep');
  const [best] = selectBestCandidates(preferred.length > 0 ? preferred : candidates, 1);
  return best?.videoClass ?? null;
}
