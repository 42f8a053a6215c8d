import { MAX_CLASS_DURATION_SEC } from '@leeway/domain';
import { z } from 'zod';

import {
  catalogIdSchema,
  dateSchema,
  instantSchema,
  ratingSchema,
  recordIdSchema,
} from '../fieldSchemas.js';

// durationSec is rounded, so a video can run into one more second.
const MAX_WATCHED_SEC = MAX_CLASS_DURATION_SEC + 1;

/** completed is the device's result: the class's duration can change while a Session is queued. */
export const sessionSchema = z.object({
  id: recordIdSchema,
  classId: catalogIdSchema,
  startedAt: instantSchema,
  localDate: dateSchema,
  watchedSec: z.int().min(0).max(MAX_WATCHED_SEC),
  completed: z.boolean(),
  moodBefore: ratingSchema.nullable().default(null),
  moodAfter: ratingSchema.nullable().default(null),
  updatedAt: instantSchema,
});
