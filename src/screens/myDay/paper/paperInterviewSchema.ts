import { z } from 'zod';

import type { SeekerInterview } from '../../../db/seekerInterviewQueries';
import { shortTextSchema } from '../../../utils/textSchemas';
import { findConflict, isBooked } from '../seekerSchedule';

const fieldsSchema = z.object({
  exhibitor: z.object({ id: z.string(), name: z.string() }).nullable(),
  slot: z.object({ startsAt: z.string(), endsAt: z.string() }).nullable(),
  location: shortTextSchema,
  interviewerName: shortTextSchema,
});

export type PaperInterviewValues = z.infer<typeof fieldsSchema>;

/** The server allows one interview per slot, and one private entry per exhibitor. */
export function buildPaperInterviewSchema(
  entries: SeekerInterview[],
  interviewId: string,
): typeof fieldsSchema {
  return fieldsSchema.superRefine(({ exhibitor, slot }, context) => {
    function addIssue(name: keyof PaperInterviewValues, message: string): void {
      context.addIssue({ code: 'custom', path: [name], message });
    }

    const hasOtherEntry = entries.some(
      entry =>
        entry.interview.id !== interviewId &&
        entry.interview.isPrivate &&
        entry.interview.exhibitorId === exhibitor?.id &&
        isBooked(entry),
    );
    if (exhibitor === null) {
      addIssue('exhibitor', 'Choose the exhibitor.');
    } else if (hasOtherEntry) {
      addIssue(
        'exhibitor',
        'You already added an interview with them. Edit that one instead.',
      );
    }
    const conflict =
      slot && findConflict(entries, { id: interviewId, ...slot });
    if (slot === null) {
      addIssue('slot', 'Choose a time.');
    } else if (conflict) {
      addIssue(
        'slot',
        `This clashes with ${conflict.interview.exhibitorName}. Choose another time, or ${conflict.interview.isPrivate ? 'remove' : 'decline'} that interview first.`,
      );
    }
  });
}
