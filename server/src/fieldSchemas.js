import { CAUSES, CONCERNS } from '@leeway/domain';
import { z } from 'zod';

// Wide on purpose: a write from a phone with a wrong clock is still the member's data.
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `must be in the years ${MIN_YEAR} to ${MAX_YEAR}`;

function isYearInRange(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** PostgreSQL text holds neither NUL nor an unpaired surrogate. */
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function createEnumSetSchema(values) {
  return z.array(z.enum(values)).overwrite((items) => [...new Set(items)]);
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

/** An ISO 8601 instant with any UTC offset. The output is in UTC, with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isYearInRange, YEAR_RANGE_MESSAGE)
  .transform((isoText) => new Date(isoText).toISOString());

export const dateSchema = z.iso.date({ abort: true }).refine(isYearInRange, YEAR_RANGE_MESSAGE);

export const recordIdSchema = z.guid('must be a UUID');

export const catalogIdSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w.-]{0,99}$/,
    'must be 1 to 100 characters from A-Z, a-z, 0-9, ".", "_" and "-", starting with a letter or digit',
  );

export const ratingSchema = z.int().min(1).max(5);

export const concernsSchema = createEnumSetSchema(CONCERNS);

export const causesSchema = createEnumSetSchema(CAUSES);
