import { z } from 'zod';

import { emailSchema } from '../../utils/emailSchema';

const MAX_NAME_LENGTH = 200;
const TOO_LONG_MESSAGE = `Use at most ${MAX_NAME_LENGTH} characters.`;

export const inviteRequestSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .max(MAX_NAME_LENGTH, TOO_LONG_MESSAGE),
  email: emailSchema,
  organization: z
    .string()
    .trim()
    .min(1, 'Enter your school or organization.')
    .max(MAX_NAME_LENGTH, TOO_LONG_MESSAGE),
  fairId: z.string().min(1, 'Choose a fair.'),
});

export type InviteRequestValues = z.infer<typeof inviteRequestSchema>;
