import { maxBy } from 'es-toolkit/array';

import type { Interview } from '../../../api/types';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { holdsSlot } from '../interviewSlots';
import { isUnbooked } from '../interviewStatus';

/** The rejections that another time or interviewer can resolve. */
const REBOOKABLE_CODES = [
  'slot_taken',
  'slot_invalid',
  'interviewer_not_found',
];

export interface Rejection {
  /** The offer or the move that the server rejected. */
  attempt: Interview;
  message: string;
  isRebookable: boolean;
}

/** Whether the entry holds a slot, on the server or by an unsent edit. */
export function isBooked(entry: InterviewEntry): boolean {
  return holdsSlot(entry.interview) && !isUnbooked(entry);
}

export function getRejection({
  edit,
  interview,
  syncState,
}: InterviewEntry): Rejection | null {
  if (syncState.status !== 'rejected' || edit === null) {
    return null;
  }
  return {
    attempt: edit,
    message: syncState.message,
    isRebookable:
      REBOOKABLE_CODES.includes(syncState.errorCode) &&
      interview.status !== 'canceled',
  };
}

export function listRejectedEntries(
  entries: InterviewEntry[],
): InterviewEntry[] {
  return entries.filter(entry => getRejection(entry) !== null);
}

export function findEntry(
  entries: InterviewEntry[],
  interviewId: string,
): InterviewEntry | undefined {
  return entries.find(({ interview }) => interview.id === interviewId);
}

/** Returns a candidate's booked interview, or else the one that changed last. */
export function findCurrentEntry(
  entries: InterviewEntry[],
  seekerCode: string | null,
  assessmentIds: string[],
): InterviewEntry | undefined {
  const candidateEntries = entries.filter(({ interview }) =>
    interview.seekerCode && !interview.isWalkUp
      ? interview.seekerCode === seekerCode
      : assessmentIds.some(id => id === interview.assessmentId),
  );
  return (
    candidateEntries.find(isBooked) ??
    maxBy(candidateEntries, ({ interview }) => Date.parse(interview.updatedAt))
  );
}
