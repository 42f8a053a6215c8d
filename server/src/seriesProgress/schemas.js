import { MAX_SERIES_DAY_COUNT } from '@leeway/domain';
import { z } from 'zod';

import { catalogIdSchema, dateSchema, instantSchema } from '../fieldSchemas.js';

export const seriesProgressSchema = z.object({
  seriesId: catalogIdSchema,
  startedAt: instantSchema,
  completedDays: z.array(z.int().min(1).max(MAX_SERIES_DAY_COUNT)).max(MAX_SERIES_DAY_COUNT),
  state: z.enum(['active', 'completed', 'abandoned']),
  lastCompletedDate: dateSchema.nullable().default(null),
  updatedAt: instantSchema,
});
