/**
 * Returns one class of each video, then a second of each, and so on. Each video contributes its
 * classes for one of concerns before its others, and those lead each round.
 */
export function orderByRelevance(classes, concerns) {
  const isRelevant = (videoClass) => videoClass.concerns.some((id) => concerns.includes(id));
  const relevantFirst = [
    ...classes.filter(isRelevant),
    ...classes.filter((videoClass) => !isRelevant(videoClass)),
  ];

  const rounds = [];
  const classCountsByVideo = new Map();
  for (const videoClass of relevantFirst) {
    const roundIndex = classCountsByVideo.get(videoClass.videoPath) ?? 0;
    classCountsByVideo.set(videoClass.videoPath, roundIndex + 1);
    rounds[roundIndex] ??= [];
    rounds[roundIndex].push(videoClass);
  }
  return rounds.flat();
}
