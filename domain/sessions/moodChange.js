import { computeMean } from '../history/aggregation.js';

const MIN_ANSWER_COUNT = 3;

/**
 * Returns { technique, averageChange, answerCount } for each technique that has at least three
 * Sessions with both moodBefore and moodAfter, the largest improvement first.
 */
export function getMoodChangeByTechnique({ sessions, classes }) {
  // Skips indexing the catalog when no technique can have enough answers.
  if (sessions.length < MIN_ANSWER_COUNT) {
    return [];
  }
  const techniqueByClassId = new Map();
  classes.forEach(({ id, technique }) => techniqueByClassId.set(id, technique));

  const changesByTechnique = {};
  sessions.forEach(({ classId, moodBefore, moodAfter }) => {
    const technique = moodBefore && moodAfter && techniqueByClassId.get(classId);
    if (technique) {
      changesByTechnique[technique] ??= [];
      changesByTechnique[technique].push(moodAfter - moodBefore);
    }
  });

  return Object.entries(changesByTechnique)
    .map(([technique, changes]) => ({
      technique,
      averageChange: computeMean(changes),
      answerCount: changes.length,
    }))
    .filter(({ answerCount }) => answerCount >= MIN_ANSWER_COUNT)
    .sort((first, second) => second.averageChange - first.averageChange);
}
