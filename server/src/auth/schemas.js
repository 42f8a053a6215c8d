import { ONE_TIME_CODE_LENGTH } from '@leeway/domain';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const CODE_PATTERN = new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`);

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().regex(CODE_PATTERN, `must be ${ONE_TIME_CODE_LENGTH} digits`),
});
