import { z } from 'zod';

export const EMAIL_FORMAT_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: EMAIL_FORMAT_MESSAGE }),
  );
