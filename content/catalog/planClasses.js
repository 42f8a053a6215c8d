import { COACHES } from '../library/coaches.js';
import { SITUATIONS } from '../library/situations/index.js';
import { selectExercise } from './selectExercise.js';

// Each coach steps through a set one image per situation, starting coachOffset after the previous
// coach. No image then repeats among one coach's classes, or among one situation's.
const DAY_THUMBNAILS = { prefix: 'day', count: 180, coachOffset: 29 };
const NIGHT_THUMBNAILS = { prefix: 'night', count: 48, coachOffset: 7 };

function getThumbnailName({ exercise, situationIndex, coachIndex }) {
  const { prefix, count, coachOffset } =
    exercise.scene === 'night' ? NIGHT_THUMBNAILS : DAY_THUMBNAILS;
  const thumbnailNumber = ((situationIndex + coachIndex * coachOffset) % count) + 1;
  return `${prefix}-${String(thumbnailNumber).padStart(3, '0')}`;
}

/** Returns { id, situation, exercise, thumbnailName } for every pair of situation and coach. */
export function planClasses() {
  const classPlans = [];
  for (const [situationIndex, situation] of SITUATIONS.entries()) {
    for (const [coachIndex, { id: coachId }] of COACHES.entries()) {
      const exercise = selectExercise({ situation, coachId, earlierClasses: classPlans });
      classPlans.push({
        id: `${situation.id}-${coachId}`,
        situation,
        exercise,
        thumbnailName: getThumbnailName({ exercise, situationIndex, coachIndex }),
      });
    }
  }
  return classPlans;
}
