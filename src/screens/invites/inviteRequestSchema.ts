import { z } from 'zod';

import { emailSchema } from '../../utils/emailSchema';
import { fullNameSchema, shortTextSchema } from '../../utils/textSchemas';

export const inviteRequestSchema = z.object({
  name: fullNameSchema,
  email: emailSchema,
  organization: shortTextSchema.min(1, 'Enter your school or organization.'),
  fairId: z.string().min(1, 'Choose a fair.'),
});

export type InviteRequestValues = z.infer<typeof inviteRequestSchema>;
