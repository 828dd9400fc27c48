import type { Interview, Interviewer } from '../../../api/types';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { holdsSlot } from '../interviewSlots';
import { getStatusTag, STATUS_TAGS, type StatusTag } from '../interviewStatus';
import { formatInterviewStart } from '../interviewTimes';
import type { Rejection } from './boothEntries';
import type { Booth } from './useBooth';

const UNDELIVERED_TAG: StatusTag = {
  label: 'Code not found',
  tone: 'warning',
  icon: 'alert-circle',
};

const CANCEL_EXPLANATIONS: Partial<
  Record<NonNullable<Interview['cancelReason']>, string>
> = {
  by_recruiter: 'Your team canceled it.',
  exhibitor_withdrawn: 'Your organization was withdrawn from the fair.',
  interviewer_removed: 'The interviewer is no longer on your team.',
  seeker_deleted: 'The candidate deleted their account.',
  schedule_changed: 'The organizer changed the interview times.',
};

/** Whether the offer was made offline to a code that no account has. */
export function isUndelivered({ isWalkUp, status }: Interview): boolean {
  return isWalkUp && status === 'offered';
}

export function getBoothStatusTag(entry: InterviewEntry): StatusTag {
  const { interview, syncState } = entry;
  if (syncState.status !== 'synced') {
    return getStatusTag(entry);
  }
  if (isUndelivered(interview)) {
    return UNDELIVERED_TAG;
  }
  return interview.isWalkUp && interview.status === 'accepted'
    ? { ...STATUS_TAGS.accepted, label: 'Booked' }
    : getStatusTag(entry);
}

export function explainCancellation({
  cancelReason,
}: Interview): string | undefined {
  return cancelReason ? CANCEL_EXPLANATIONS[cancelReason] : undefined;
}

export function getInterviewerLabel(
  { id, displayName, email }: Interviewer,
  userId: string,
): string {
  return id === userId ? 'You' : displayName || email;
}

/** A current member's label, or else the name that the interview recorded. */
export function formatInterviewer(
  { interviewerId, interviewerName }: Interview,
  { interviewers, user }: Booth,
): string {
  const interviewer = interviewers.find(({ id }) => id === interviewerId);
  return interviewer
    ? getInterviewerLabel(interviewer, user.id)
    : interviewerName;
}

export function formatRejectionTitle(
  { confirmed }: InterviewEntry,
  { attempt }: Rejection,
  timeZone: string,
): string {
  const start = formatInterviewStart(attempt.startsAt, timeZone);
  if (confirmed === null) {
    return `${attempt.candidateName} isn’t booked for ${start}`;
  }
  return Date.parse(confirmed.startsAt) === Date.parse(attempt.startsAt)
    ? `Your change for ${attempt.candidateName} wasn’t saved`
    : `${attempt.candidateName} wasn’t moved to ${start}`;
}

/** The server's reason, and the confirmed time after a rejected change. */
export function formatRejectionReason(
  entry: InterviewEntry,
  { message }: Rejection,
  timeZone: string,
): string {
  const { confirmed } = entry;
  return confirmed && holdsSlot(confirmed)
    ? `${message} It stays at ${formatInterviewStart(confirmed.startsAt, timeZone)}.`
    : message;
}
