import {
  MAX_CLASS_DURATION_SEC,
  MAX_SERIES_DAY_COUNT,
  MIN_CLASS_DURATION_SEC,
  MIN_SERIES_DAY_COUNT,
  TECHNIQUES,
} from '@leeway/domain';
import { z } from 'zod';

import {
  catalogIdSchema,
  causesSchema,
  concernsSchema,
  createTextSchema,
  instantSchema,
} from '../fieldSchemas.js';
import { getMediaKind, MEDIA_URL_PREFIX } from '../media/fileNames.js';

const MAX_LABEL_LENGTH = 120;
const MAX_PARAGRAPH_LENGTH = 2_000;

const labelSchema = createTextSchema(MAX_LABEL_LENGTH).min(1, 'must not be empty');
const paragraphSchema = createTextSchema(MAX_PARAGRAPH_LENGTH);

function createFileNameSchema(mediaKind) {
  return z.string().refine((fileName) => getMediaKind(fileName) === mediaKind, {
    error: ({ input }) => `must be the name of a stored ${mediaKind} file, received "${input}"`,
  });
}

function isImageUrl(url) {
  return (
    url.startsWith(MEDIA_URL_PREFIX) && getMediaKind(url.slice(MEDIA_URL_PREFIX.length)) === 'image'
  );
}

const durationSchema = z
  .int({
    error: ({ input }) =>
      `must be an integer from ${MIN_CLASS_DURATION_SEC} to ${MAX_CLASS_DURATION_SEC}, received ${input}`,
  })
  .min(MIN_CLASS_DURATION_SEC)
  .max(MAX_CLASS_DURATION_SEC);

const classIdsSchema = z
  .array(catalogIdSchema)
  .refine(({ length }) => length >= MIN_SERIES_DAY_COUNT && length <= MAX_SERIES_DAY_COUNT, {
    error: ({ input }) =>
      `must list ${MIN_SERIES_DAY_COUNT} to ${MAX_SERIES_DAY_COUNT} classes, received ${input.length}`,
  });

const coachSchema = z.object({
  id: catalogIdSchema,
  name: labelSchema,
  specialty: labelSchema,
  bio: paragraphSchema,
  photoUrl: z.string().refine(isImageUrl, `must be ${MEDIA_URL_PREFIX} and an image file name`),
});

const classSchema = z.object({
  id: catalogIdSchema,
  title: labelSchema,
  coachId: catalogIdSchema,
  durationSec: durationSchema,
  technique: z.enum(TECHNIQUES),
  concerns: concernsSchema.min(1, 'must hold at least one concern'),
  causes: causesSchema,
  videoPath: createFileNameSchema('video'),
  thumbPath: createFileNameSchema('image'),
  captionsPath: createFileNameSchema('captions').nullable().default(null),
  isFree: z.boolean(),
  isWithdrawn: z.boolean().default(false),
  publishedAt: instantSchema.optional(),
});

const seriesSchema = z
  .object({
    id: catalogIdSchema,
    title: labelSchema,
    description: paragraphSchema.default(''),
    coachId: catalogIdSchema,
    classIds: classIdsSchema,
    isWithdrawn: z.boolean().default(false),
  })
  .transform((series) => ({ ...series, days: series.classIds.length }));

export const RECORD_SCHEMAS = { coaches: coachSchema, classes: classSchema, series: seriesSchema };

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS);

export const catalogQuerySchema = z.object({
  updatedSince: z.preprocess((value) => value || undefined, instantSchema.optional()),
});
