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
  const ordered = scatterClasses(classes);
  for (let index = 1; index < ordered.length; index += 1) {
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

/** Returns the index of the first candidate that differs in every way, else in its media, else -1. */
function findDistinctIndex(candidates, precedingClasses) {
  const previous = precedingClasses.at(-1);
  const index = candidates.findIndex(
    (candidate) =>
      candidate.coachId !== previous.coachId &&
      candidate.technique !== previous.technique &&
      precedingClasses.every((preceding) => hasDistinctMedia(candidate, preceding)),
  );
  return index >= 0
    ? index
    : candidates.findIndex((candidate) => hasDistinctMedia(candidate, previous));
}

function hasDistinctMedia(first, second) {
  return first.thumbPath !== second.thumbPath && first.videoPath !== second.videoPath;
}
