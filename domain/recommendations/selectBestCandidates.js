/** Sorts the better candidate first. Each line only breaks the ties of the line above it. */
function compareCandidates(first, second) {
  return (
    second.matchesConcern - first.matchesConcern ||
    first.isRepetition - second.isRepetition ||
    second.points - first.points ||
    second.isPlayable - first.isPlayable ||
    second.moodChange - first.moodChange ||
    first.dailyOrder - second.dailyOrder
  );
}

function hasSameVideo(first, second) {
  return first.videoClass.videoPath === second.videoClass.videoPath;
}

/**
 * Returns the best `count` candidates in rank order, no two with the same video.
 * It takes one pass, because sorting the whole catalog dominates the cost of ranking.
 */
export function selectBestCandidates(candidates, count) {
  let selected = [];
  for (const candidate of candidates) {
    if (selected.length === count && compareCandidates(candidate, selected[count - 1]) >= 0) {
      continue;
    }
    const duplicate = selected.find((other) => hasSameVideo(candidate, other));
    if (!duplicate || compareCandidates(candidate, duplicate) < 0) {
      const others = selected.filter((other) => other !== duplicate);
      selected = [...others, candidate].sort(compareCandidates).slice(0, count);
    }
  }
  return selected;
}
