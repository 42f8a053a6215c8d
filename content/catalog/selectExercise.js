import { EXERCISES } from '../library/exercises/index.js';

// An exercise written for a situation's traits fits it better than a general one, so it is selected
// until it has been used this many times more.
const SPECIFIC_EXERCISE_BONUS = 3;

function isExerciseSuitable(exercise, { concern, traits }) {
  return (
    exercise.concerns.includes(concern) &&
    exercise.requiredTraits.every((trait) => traits.includes(trait)) &&
    !exercise.excludedTraits.some((trait) => traits.includes(trait))
  );
}

/** Returns the coach's suitable exercise that earlierClasses use least for the same concern. */
export function selectExercise({ situation, coachId, earlierClasses }) {
  const candidates = EXERCISES.filter(
    (exercise) => exercise.coachId === coachId && isExerciseSuitable(exercise, situation),
  );
  if (candidates.length === 0) {
    throw new Error(`coach "${coachId}" has no exercise that suits situation "${situation.id}"`);
  }

  const concernClasses = earlierClasses.filter(
    (earlierClass) => earlierClass.situation.concern === situation.concern,
  );
  function getCost(candidate) {
    const useCount = concernClasses.filter(({ exercise }) => exercise === candidate).length;
    return useCount - (candidate.requiredTraits.length > 0 ? SPECIFIC_EXERCISE_BONUS : 0);
  }
  return candidates.sort((first, second) => getCost(first) - getCost(second))[0];
}
