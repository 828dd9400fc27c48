import { z } from 'zod';

import { PROFILE_CODE_LENGTH } from '../../utils/profileCode';
import { shortTextSchema } from '../../utils/textSchemas';

export const MAX_COMMENT_LENGTH = 2000;
export const RATING_VALUES = [1, 2, 3, 4, 5] as const;

const RATING_MESSAGE = 'Choose a whole number from 1 to 5.';

const ratingSchema = z
  .int(RATING_MESSAGE)
  .min(1, RATING_MESSAGE)
  .max(5, RATING_MESSAGE);

/**
 * `walkUpName` is required with a `seekerCode` too: the server checks the code
 * at sync and stores an unknown one as a walk-up under that name.
 */
export const candidateSchema = z.object({
  seekerCode: z
    .string()
    .refine(
      code => code === '' || code.length === PROFILE_CODE_LENGTH,
      `A profile code has ${PROFILE_CODE_LENGTH} characters.`,
    ),
  walkUpName: shortTextSchema.min(1, 'Enter the candidate’s name.'),
  walkUpContact: shortTextSchema,
});

export const assessmentSchema = candidateSchema.extend({
  overall: ratingSchema.nullable().pipe(z.number('Choose an overall rating.')),
  communication: ratingSchema.nullable(),
  knowledge: ratingSchema.nullable(),
  professionalism: ratingSchema.nullable(),
  followUp: z.enum(['none', 'maybe', 'interview']),
  comment: z.string().max(MAX_COMMENT_LENGTH, 'Use at most 2,000 characters.'),
});

export type CandidateValues = z.infer<typeof candidateSchema>;
