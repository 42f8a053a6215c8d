import { ANGER_SITUATIONS } from './anger.js';
import { ANXIETY_SITUATIONS } from './anxiety.js';
import { BURNOUT_SITUATIONS } from './burnout.js';
import { LACK_OF_FOCUS_SITUATIONS } from './lackOfFocus.js';
import { LONELINESS_SITUATIONS } from './loneliness.js';
import { LOW_ENERGY_SITUATIONS } from './lowEnergy.js';
import { LOW_MOOD_SITUATIONS } from './lowMood.js';
import { OVERTHINKING_SITUATIONS } from './overthinking.js';
import { PANIC_SITUATIONS } from './panic.js';
import { POOR_SLEEP_SITUATIONS } from './poorSleep.js';
import { RELATIONSHIPS_SITUATIONS } from './relationships.js';
import { STRESS_SITUATIONS } from './stress.js';

/**
 * A situation's id is part of its class ids, which members' history refers to, so it never changes.
 * opening and closing are the first and last captions of its classes. traits.js defines the traits.
 */
export const SITUATIONS = [
  ...STRESS_SITUATIONS,
  ...ANXIETY_SITUATIONS,
  ...LOW_MOOD_SITUATIONS,
  ...POOR_SLEEP_SITUATIONS,
  ...PANIC_SITUATIONS,
  ...ANGER_SITUATIONS,
  ...LACK_OF_FOCUS_SITUATIONS,
  ...LOW_ENERGY_SITUATIONS,
  ...RELATIONSHIPS_SITUATIONS,
  ...LONELINESS_SITUATIONS,
  ...OVERTHINKING_SITUATIONS,
  ...BURNOUT_SITUATIONS,
];
