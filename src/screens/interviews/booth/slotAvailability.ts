import { sortBy } from 'es-toolkit/array';

import type { InterviewEntry } from '../../../db/interviewRepository';
import type { CandidateSchedule } from '../../../db/offerRepository';
import type { Slot } from '../interviewSlots';
import type { SlotConflict } from '../SlotGrid';
import { findEntry, getRejection, isBooked } from './boothEntries';

interface AvailabilityInputs {
  /** The booth's interviews. */
  entries: InterviewEntry[];
  /** The interview being offered or moved, which does not conflict with itself. */
  interviewId: string;
  interviewerId: string;
  schedules: CandidateSchedule[];
  /** Whether the server has just answered the lookup in `schedules`. */
  isLookupCurrent: boolean;
}

export type ConflictGetter = (slot: Slot) => SlotConflict | null;

/**
 * Only a certain conflict blocks a slot. A QR code or an earlier lookup may be
 * outdated, and a QR code includes a paper interview that this offer would replace.
 */
export function createConflictGetter({
  entries,
  interviewId,
  interviewerId,
  schedules,
  isLookupCurrent,
}: AvailabilityInputs): ConflictGetter {
  const entry = findEntry(entries, interviewId);
  const confirmed = entry?.confirmed;
  const attempt = entry && getRejection(entry)?.attempt;
  const interviewerStarts = entries
    .filter(other => other !== entry && isBooked(other))
    .filter(({ interview }) => interview.interviewerId === interviewerId)
    .map(({ interview }) => Date.parse(interview.startsAt));

  return ({ startMs }) => {
    if (interviewerStarts.includes(startMs)) {
      return { label: 'Interviewer busy', isBlocking: true };
    }
    if (confirmed && Date.parse(confirmed.startsAt) === startMs) {
      return confirmed.status === 'declined'
        ? { label: 'Declined', isBlocking: true }
        : null;
    }
    const sources = schedules
      .filter(({ busyStarts }) => busyStarts.includes(startMs))
      .map(({ source }) => source);
    if (sources.length > 0) {
      return {
        label: 'Candidate busy',
        isBlocking: isLookupCurrent && sources.includes('lookup'),
      };
    }
    const wasRejected =
      attempt?.interviewerId === interviewerId &&
      Date.parse(attempt.startsAt) === startMs;
    return wasRejected && !isLookupCurrent
      ? { label: 'Was taken', isBlocking: false }
      : null;
  };
}

/** Returns the slots with no conflict, closest to `targetMs` first and the later one on a tie. */
export function listNearestFreeSlots(
  slots: Slot[],
  getConflict: ConflictGetter,
  targetMs: number,
): Slot[] {
  return sortBy(
    slots.filter(slot => getConflict(slot) === null),
    [({ startMs }) => Math.abs(startMs - targetMs), ({ startMs }) => -startMs],
  );
}
