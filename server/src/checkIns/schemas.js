import { z } from 'zod';

import { dateSchema, instantSchema, ratingSchema, recordIdSchema } from '../fieldSchemas.js';

export const checkInSchema = z.object({
  id: recordIdSchema,
  at: instantSchema,
  localDate: dateSchema,
  mood: ratingSchema,
  stress: ratingSchema,
  source: z.enum(['home', 'postClass']),
  updatedAt: instantSchema,
});
