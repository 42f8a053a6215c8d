import { z } from 'zod';

const MAX_RECEIPT_LENGTH = 16_000;

/** stores lists the names that this server has a verifier for. */
export function createVerificationSchema(stores) {
  return z.object({
    store: z.enum(stores),
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^[ -~]+$/, 'must be printable ASCII and not empty'),
    allowTransfer: z.boolean().default(true),
  });
}
