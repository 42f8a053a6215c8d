import { buildTimeline } from '../animation/timeline.js';
import { COACH_APPEARANCES } from '../coach/appearances.js';
import { createRandom } from '../drawing/random.js';
import { DAY_PALETTES, NIGHT_PALETTES } from '../scenery/palettes.js';
import { ART_DIRECTION } from './artDirection.js';
import { BED_SCENE } from './bedScene.js';
import { COACH_SCENE } from './coachScene.js';
import { NIGHT_SCENE } from './nightScene.js';
import { PROMPT_SCENE } from './promptScene.js';

const SCENES = { coach: COACH_SCENE, prompt: PROMPT_SCENE, night: NIGHT_SCENE };

/** Returns everything that a scene needs to draw exercise, and that is the same in every frame. */
export function createShot(exercise) {
  if (!Object.hasOwn(ART_DIRECTION, exercise.id)) {
    throw new Error(`ART_DIRECTION has no entry for exercise.id ${exercise.id}`);
  }
  const {
    palette,
    drawMotif,
    stance = 'crossLegged',
    isCloseUp = false,
  } = ART_DIRECTION[exercise.id];
  const palettes = exercise.scene === 'night' ? NIGHT_PALETTES : DAY_PALETTES;
  return {
    exercise,
    scene: stance === 'inBed' ? BED_SCENE : SCENES[exercise.scene],
    timeline: buildTimeline(exercise.steps),
    palette: palettes[palette],
    drawMotif,
    isCloseUp,
    random: createRandom(exercise.id),
    coach: {
      appearance: COACH_APPEARANCES[exercise.coachId],
      stance,
      // Closing the eyes can heighten panic, so the coach does not model it.
      keepsEyesOpen: exercise.concerns.includes('panic'),
    },
  };
}
