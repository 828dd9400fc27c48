import { z } from 'zod';

export const EMAIL_FORMAT_MESSAGE = 'Enter a valid e-mail address.';

/** The server rejects a domain with no dot, as in "jo@example". */
const EMAIL_PATTERN = /^[^\s@"]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: EMAIL_FORMAT_MESSAGE }));
