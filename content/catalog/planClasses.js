import { COACHES } from '../library/coaches.js';
import { SITUATIONS } from '../library/situations/index.js';
import { formatThumbnailName, THUMBNAIL_COUNTS } from '../library/thumbnails.js';
import { selectExercise } from './selectExercise.js';

// Each coach steps through a set one image per situation, starting this many images after the
// previous coach. No image then repeats among one coach's classes, or among one situation's.
const COACH_OFFSETS = { day: 29, night: 7 };

function getThumbnailName({ exercise, situationIndex, coachIndex }) {
  const setName = exercise.scene === 'night' ? 'night' : 'day';
  const index = (situationIndex + coachIndex * COACH_OFFSETS[setName]) % THUMBNAIL_COUNTS[setName];
  return formatThumbnailName(setName, index);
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
