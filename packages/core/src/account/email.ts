import { z } from 'zod';

import { AppError } from '../errors';

const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(MAX_EMAIL_LENGTH);

/** Ignores case and outer spaces. Throws `invalid_email` if `input` is not an address. */
export function normalizeEmail(input: string): string {
  const email = input.trim().toLowerCase();
  if (!emailSchema.safeParse(email).success || !/@.+\../.test(email)) {
    throw new AppError('invalid_email', 'The email parameter is not a valid address.');
  }
  return email;
}
