const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const VISIBLE_CARD_COUNT = 8;
const MAX_CANDIDATE_COUNT = 24;
// Moves free classes into the first half, so that a free member's first screen is not all locked.
const FREE_SORT_KEY_SCALE = 0.5;

/**
 * Returns classes in a deterministic order in which adjacent classes differ in coach and technique,
 * and one screen of cards repeats no thumbnail or video, as far as the catalog allows.
 */
export function orderForBrowsing(classes) {
  return separateSimilarClasses(scatterClasses(classes), classes.length);
}

/** Returns a copy of classes whose first leadingCount differ from those before them. */
export function separateSimilarClasses(classes, leadingCount) {
  const ordered = [...classes];
  for (let index = 1; index < Math.min(leadingCount, ordered.length); index += 1) {
    const preceding = ordered.slice(Math.max(0, index - VISIBLE_CARD_COUNT + 1), index);
    const candidates = ordered.slice(index, index + MAX_CANDIDATE_COUNT);
    const offset = findDistinctIndex(candidates, preceding);
    if (offset > 0) {
      ordered[index + offset] = ordered[index];
      ordered[index] = candidates[offset];
    }
  }
  return ordered;
}

/** Similar classes are published consecutively; a golden-ratio sequence moves them far apart. */
function scatterClasses(classes) {
  return classes
    .map((videoClass, index) => ({
      videoClass,
      sortKey: ((index * GOLDEN_RATIO) % 1) * (videoClass.isFree ? FREE_SORT_KEY_SCALE : 1),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ videoClass }) => videoClass);
}

/** Returns the index of the first candidate that meets the strictest possible condition, or -1. */
function findDistinctIndex(candidates, precedingClasses) {
  const previous = precedingClasses.at(-1);
  const conditions = [
    (candidate) =>
      candidate.coachId !== previous.coachId &&
      candidate.technique !== previous.technique &&
      precedingClasses.every((preceding) => hasDistinctMedia(candidate, preceding)),
    (candidate) => candidate.coachId !== previous.coachId && hasDistinctMedia(candidate, previous),
    (candidate) => hasDistinctMedia(candidate, previous),
  ];
  const condition = conditions.find((isDistinct) => candidates.some(isDistinct));
  return condition ? candidates.findIndex(condition) : -1;
}

function hasDistinctMedia(first, second) {
  return first.thumbPath !== second.thumbPath && first.videoPath !== second.videoPath;
}
