/** Sorts the better candidate first. Each line only breaks the ties of the line above it. */
function compareCandidates(first, second) {
  return (
    second.matchesConcern - first.matchesConcern ||
    first.isRepetition - second.isRepetition ||
    second.points - first.points ||
    second.isPlayable - first.isPlayable ||
    second.moodChange - first.moodChange ||
    first.isDaytimeSleepClass - second.isDaytimeSleepClass ||
    first.dailyOrder - second.dailyOrder
  );
}

/**
 * Returns the best `count` of topCandidates and candidate in rank order, no two with one video.
 * Keeping this short list avoids sorting the catalog, which would dominate the cost of ranking.
 */
export function insertCandidate(topCandidates, candidate, count) {
  if (
    topCandidates.length === count &&
    compareCandidates(candidate, topCandidates[count - 1]) >= 0
  ) {
    return topCandidates;
  }
  const { videoPath } = candidate.videoClass;
  const duplicate = topCandidates.find(({ videoClass }) => videoClass.videoPath === videoPath);
  if (duplicate && compareCandidates(candidate, duplicate) >= 0) {
    return topCandidates;
  }
  const otherCandidates = topCandidates.filter((other) => other !== duplicate);
  return [...otherCandidates, candidate].sort(compareCandidates).slice(0, count);
}
