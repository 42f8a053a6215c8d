import { z } from 'zod';

import { catalogIdSchema, instantSchema } from '../fieldSchemas.js';

export const favouriteKeySchema = z.object({ classId: catalogIdSchema });

export const favouriteSchema = favouriteKeySchema.extend({ addedAt: instantSchema });
