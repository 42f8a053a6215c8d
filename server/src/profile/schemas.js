import { z } from 'zod';

import {
  catalogIdSchema,
  causesSchema,
  concernsSchema,
  createTextSchema,
  instantSchema,
} from '../fieldSchemas.js';

const MAX_PUSH_TOKEN_LENGTH = 4_096;

// A phone can know a newer zone than this Node release does, and Android can report a bare offset.
const DEVICE_TIMEZONE_PATTERN =
  /^((Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]{1,50}|GMT[+-]\d\d:\d\d)$/;

function isTimezone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return DEVICE_TIMEZONE_PATTERN.test(timeZone);
  }
}

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'must be a time as HH:mm' });

const remindersSchema = z.object({
  morning: timeOfDaySchema,
  day: timeOfDaySchema,
  evening: timeOfDaySchema,
  morningOn: z.boolean(),
  dayOn: z.boolean(),
  eveningOn: z.boolean(),
});

export const profileSchema = z
  .object({
    concerns: concernsSchema,
    causes: causesSchema,
    coachId: catalogIdSchema.nullable(),
    timezone: z.string().refine(isTimezone, 'must be an IANA time zone, such as Europe/London'),
    reminders: remindersSchema,
    healthConnected: z.boolean(),
    pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH).nullable(),
    updatedAt: instantSchema,
  })
  .refine((profile) => profile.coachId === null || profile.concerns.length > 0, {
    path: ['concerns'],
    error: 'must hold at least one concern once coachId is set',
  });
