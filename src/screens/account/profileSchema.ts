import { z } from 'zod';

import { GRADE_LEVELS } from '../../utils/gradeLevels';
import { isPhoneNumber } from '../../utils/phoneNumber';
import { fullNameSchema, shortTextSchema } from '../../utils/textSchemas';

/** People type links without a scheme, and the server requires one. */
function addDefaultScheme(link: string): string {
  return /^[a-z][a-z\d+.-]*:/i.test(link) ? link : `https://${link}`;
}

/** The host has no "@": with a scheme, an e-mail address is a valid URL. */
const WEB_URL_PATTERN = /^https?:\/\/[^\s/.@]+(\.[^\s/.@]+)+([/?#]\S*)?$/i;

export const profileSchema = z.object({
  displayName: fullNameSchema,
  certArea: shortTextSchema,
  gradePrefs: z.array(z.enum(GRADE_LEVELS)),
  university: shortTextSchema,
  phone: shortTextSchema.refine(
    phone => phone === '' || isPhoneNumber(phone),
    'Enter a phone number, such as (512) 555-0100.',
  ),
  resumeUrl: z
    .string()
    .trim()
    .transform(link => (link === '' ? null : addDefaultScheme(link)))
    .pipe(
      z
        .string()
        .max(2_000, 'Use a link of at most 2,000 characters.')
        .regex(WEB_URL_PATTERN, 'Enter a web link, such as example.com/resume.')
        .nullable(),
    ),
});

export type ProfileFormInput = z.input<typeof profileSchema>;
export type ProfileFormOutput = z.output<typeof profileSchema>;
