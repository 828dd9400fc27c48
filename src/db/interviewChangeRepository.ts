import { eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array';

import type { Interview } from '../api/types';
import { upsertRows } from './bulkWrites';
import type { Transaction } from './database';
import { interviewChanges, interviewEdits, interviews } from './schema';

export type InterviewChange = typeof interviewChanges.$inferSelect;

export function hasSameStart(
  first: Pick<Interview, 'startsAt'>,
  second: Pick<Interview, 'startsAt'>,
): boolean {
  return Date.parse(first.startsAt) === Date.parse(second.startsAt);
}

/** Whether the seeker removed the private entry, or an offer took its place. */
export function isRemovedEntry(interview: Interview): boolean {
  const { isPrivate, status, cancelReason } = interview;
  return (
    isPrivate &&
    status === 'canceled' &&
    [null, 'by_seeker', 'replaced'].includes(cancelReason)
  );
}

/** Whether someone other than the seeker turned `previous` into `current`. */
function isForeignChange(previous: Interview, current: Interview): boolean {
  if (current.status === 'canceled') {
    return previous.status !== 'canceled' && !isRemovedEntry(current);
  }
  if (current.isPrivate || current.status === 'declined') {
    return false;
  }
  return (
    !hasSameStart(previous, current) ||
    previous.location !== current.location ||
    (current.status === 'offered' && previous.status !== 'offered')
  );
}

/** Compares `items` with a seeker's stored interviews, so call it before storing them. */
export async function recordInterviewChanges(
  transaction: Transaction,
  items: Interview[],
  receivedAt: number | null,
): Promise<void> {
  const confirmedById = keyBy(
    await transaction.select().from(interviews),
    ({ id }) => id,
  );
  const editsById = keyBy(
    await transaction.select().from(interviewEdits),
    ({ id }) => id,
  );
  const changesById = keyBy(
    await transaction.select().from(interviewChanges),
    ({ interviewId }) => interviewId,
  );
  const storeChange = (
    interviewId: string,
    previous: Interview | null,
  ): Promise<void> =>
    upsertRows(transaction, interviewChanges, interviewChanges.interviewId, [
      { interviewId, previous, receivedAt },
    ]);

  for (const item of items) {
    const confirmed = confirmedById[item.id]?.content;
    if (!confirmed) {
      if (item.status === 'offered') {
        await storeChange(item.id, null);
      }
    } else if (isForeignChange(confirmed, item)) {
      // Several changes in a row are described from what the seeker last acknowledged.
      const previous =
        changesById[item.id]?.previous ??
        editsById[item.id]?.content ??
        confirmed;
      const wasAlreadyDeclined =
        previous.status === 'declined' && item.status === 'canceled';
      await (wasAlreadyDeclined
        ? dismissInterviewChange(transaction, item.id)
        : storeChange(item.id, previous));
    } else if (confirmed.status !== item.status) {
      // The seeker has answered, possibly on another phone.
      await dismissInterviewChange(transaction, item.id);
    }
  }
}

export async function dismissInterviewChange(
  transaction: Transaction,
  interviewId: string,
): Promise<void> {
  await transaction
    .delete(interviewChanges)
    .where(eq(interviewChanges.interviewId, interviewId));
}
