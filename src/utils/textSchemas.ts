import { z } from 'zod';

/** The server's limit on names and other single-line fields. */
const MAX_SHORT_TEXT_LENGTH = 200;

export const shortTextSchema = z
  .string()
  .trim()
  .max(
    MAX_SHORT_TEXT_LENGTH,
    `Use at most ${MAX_SHORT_TEXT_LENGTH} characters.`,
  );

export const fullNameSchema = shortTextSchema.min(1, 'Enter your name.');
