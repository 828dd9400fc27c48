import type { Interview } from '../../api/types';
import type { IconName } from '../../components/Icon';
import type { FavoriteChange } from '../../db/favoriteChangeRepository';
import { hasSameStart } from '../../db/interviewChangeRepository';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { joinDetails } from '../../utils/joinDetails';
import { getStatusTag, type StatusTag } from '../interviews/interviewStatus';
import { formatInterviewStart } from '../interviews/interviewTimes';
import { hasEnded } from './seekerSchedule';

export interface ChangeDescription {
  icon: IconName;
  title: string;
  message: string;
}

/** "25 min", "2 h" or "2 h 5 min" */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** An interview with no location takes place at the booth. */
export function formatLocation({ interview, booth }: SeekerInterview): string {
  return interview.location || (booth ? `Booth ${booth.label}` : '');
}

export function getSeekerStatusTag(
  entry: SeekerInterview,
  now: number,
): StatusTag {
  const { interview, syncState } = entry;
  if (syncState.status === 'pending' || entry.confirmed === null) {
    return getStatusTag(entry);
  }
  if (interview.status === 'offered' && hasEnded(interview, now)) {
    return { label: 'Not answered', tone: 'neutral', icon: 'hourglass' };
  }
  if (interview.status === 'accepted' && hasEnded(interview, now)) {
    return { label: 'Done', tone: 'neutral', icon: 'checkmark-done' };
  }
  if (interview.status === 'accepted' && interview.isPrivate) {
    return { label: 'Added by you', tone: 'primary', icon: 'create' };
  }
  return getStatusTag(entry);
}

function describeCancellation(
  { exhibitorName, cancelReason }: Interview,
  start: string,
): string {
  switch (cancelReason) {
    case 'exhibitor_withdrawn':
      return `${exhibitorName} has withdrawn from the fair, so your interview (${start}) is off.`;
    case 'interviewer_removed':
      return `Your interviewer from ${exhibitorName} is no longer available (${start}). Ask at their booth for a new time.`;
    case 'schedule_changed':
      return `The organizer changed the interview times, so ${start} with ${exhibitorName} is off. Ask at their booth for a new time.`;
    default:
      return `${exhibitorName} canceled your interview (${start}).`;
  }
}

/** Describes how `entry` differs from what the seeker last saw of it. */
export function describeInterviewChange(
  entry: SeekerInterview,
  timeZone: string,
): ChangeDescription {
  const { interview } = entry;
  const { exhibitorName } = interview;
  const previous = entry.change?.previous;
  const start = formatInterviewStart(interview.startsAt, timeZone);
  if (!previous) {
    return {
      icon: 'calendar',
      title: 'Interview offer',
      message: `${exhibitorName}\n${joinDetails(start, formatLocation(entry))}`,
    };
  }
  const previousStart = formatInterviewStart(previous.startsAt, timeZone);
  if (interview.status === 'canceled') {
    const message = describeCancellation(interview, previousStart);
    const wasAccepted = previous.status === 'accepted' && !previous.isPrivate;
    return {
      icon: 'close-circle',
      title: 'Interview canceled',
      message: wasAccepted
        ? `${message} Your acceptance no longer counts.`
        : message,
    };
  }
  const isAnswerVoid =
    interview.status === 'offered' && previous.status !== 'offered';
  if (!hasSameStart(previous, interview)) {
    const newTime = joinDetails(
      start,
      previous.location === interview.location ? null : formatLocation(entry),
    );
    const message = `${exhibitorName} moved it from ${previousStart} to ${newTime}.`;
    return {
      icon: 'swap-horizontal',
      title: 'Interview moved',
      message: isAnswerVoid
        ? `${message} You ${previous.status} the old time, so please answer again.`
        : message,
    };
  }
  const message = `${exhibitorName} now expects you at ${joinDetails(start, formatLocation(entry))}.`;
  return {
    icon: 'location',
    title: 'Interview changed',
    message: isAnswerVoid ? `${message} Please answer again.` : message,
  };
}

export function describeFavoriteChange({
  name,
  previousBoothLabel,
  current,
}: FavoriteChange): ChangeDescription {
  if (current === null) {
    return {
      icon: 'exit-outline',
      title: `${name} has withdrawn`,
      message: 'This favorite is no longer at the fair.',
    };
  }
  return {
    icon: 'swap-horizontal',
    title: `${current.name} has moved`,
    message:
      current.boothLabel === null
        ? `No longer at booth ${previousBoothLabel}. The new booth isn’t set yet.`
        : `Now at booth ${current.boothLabel}, not ${previousBoothLabel}.`,
  };
}

/** Describes the answer or the private entry that the server refused. */
export function describeRejectedEdit(
  { interview, edit, syncState }: SeekerInterview,
  timeZone: string,
): ChangeDescription {
  const { exhibitorName, startsAt, isPrivate } = edit ?? interview;
  const reason = syncState.status === 'rejected' ? syncState.message : '';
  return {
    icon: 'alert-circle',
    title: isPrivate ? 'Interview not saved' : 'Your answer didn’t go through',
    message: `${exhibitorName}, ${formatInterviewStart(startsAt, timeZone)}. ${reason}`,
  };
}
