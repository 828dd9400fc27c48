import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { ServerClock } from '../api/ServerClock';
import type { Interview, Interviewer } from '../api/types';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import {
  deleteEntries,
  enqueueWrites,
  getSyncState,
  matchOutboxEntry,
  type SyncState,
} from './outboxRepository';
import { interviewEdits, interviewers, interviews, outbox } from './schema';

/** An interview as stored on this phone. */
export interface InterviewEntry {
  /** What to show: the unsent edit, or else the server's copy. A rejected edit shows only if the server has no copy. */
  interview: Interview;
  /** The server's copy, or null if it has none. */
  confirmed: Interview | null;
  /** The unsent or rejected edit, if any. */
  edit: Interview | null;
  syncState: SyncState;
}

export interface InterviewEdit {
  /** `SEEKER_SCOPE_ID`, or the id of the recruiter's exhibitor. */
  scopeId: string;
  interview: Omit<Interview, 'updatedAt'>;
}

/** Returns the scope's interviews at every fair, by start time. */
export async function listInterviews(
  reader: Reader,
  scopeId: string,
): Promise<InterviewEntry[]> {
  const confirmedRows = await reader
    .select()
    .from(interviews)
    .where(eq(interviews.scopeId, scopeId));
  const editRows = await reader
    .select({ edit: interviewEdits.content, entry: outbox })
    .from(interviewEdits)
    .innerJoin(outbox, matchOutboxEntry('interview', interviewEdits.id))
    .where(eq(interviewEdits.scopeId, scopeId));

  const entriesById = new Map<string, InterviewEntry>();
  for (const { id, content } of confirmedRows) {
    entriesById.set(id, {
      interview: content,
      confirmed: content,
      edit: null,
      syncState: getSyncState(null),
    });
  }
  for (const { edit, entry } of editRows) {
    const confirmed = entriesById.get(edit.id)?.confirmed ?? null;
    const syncState = getSyncState(entry);
    const interview =
      syncState.status === 'rejected' ? (confirmed ?? edit) : edit;
    entriesById.set(edit.id, { interview, confirmed, edit, syncState });
  }
  return sortBy(
    [...entriesById.values()],
    [
      ({ interview }) => Date.parse(interview.startsAt),
      ({ interview }) => interview.id,
    ],
  );
}

/** Returns the exhibitor's members at the last pull. */
export async function listInterviewers(
  reader: Reader,
  exhibitorId: string,
): Promise<Interviewer[]> {
  const row = await reader
    .select()
    .from(interviewers)
    .where(eq(interviewers.exhibitorId, exhibitorId))
    .get();
  return row?.members ?? [];
}

/** Queues an offer, a move, a cancellation, an answer or a private entry. */
export async function saveInterview(
  transaction: Transaction,
  { scopeId, interview }: InterviewEdit,
  clock: ServerClock,
): Promise<void> {
  const { id } = interview;
  const previous = (await listInterviews(transaction, scopeId)).find(
    entry => entry.interview.id === id,
  );
  const updatedAt = previous?.interview.updatedAt;
  const isUnchanged =
    previous?.syncState.status !== 'rejected' &&
    isEqual({ ...interview, updatedAt }, previous?.interview);
  if (isUnchanged) {
    return;
  }
  const content = { ...interview, updatedAt: clock.createTimestamp(updatedAt) };
  await upsertRows(transaction, interviewEdits, interviewEdits.id, [
    { id, scopeId, content },
  ]);
  await enqueueWrites(transaction, 'interview', [id]);
}

/** Deletes a rejected edit and keeps the server's copy, if there is one. */
export async function discardInterviewEdit(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.delete(interviewEdits).where(eq(interviewEdits.id, id));
  await deleteEntries(transaction, 'interview', [id]);
}
