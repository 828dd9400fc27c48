import type { Interview, Interviewer } from '../../../api/types';
import type {
  InterviewEdit,
  InterviewEntry,
} from '../../../db/interviewRepository';
import type { Interviewee } from '../../../navigation/routes';
import { getSlotTimes, type Slot } from '../interviewSlots';
import type { Booth } from './useBooth';

interface OfferChoices {
  interviewer: Interviewer;
  slot: Slot;
  location: string;
  /** Counts only if the user is the interviewer. */
  sharesEmail: boolean;
}

/** An answer holds only for the time that the candidate saw. A walk-up has agreed in person. */
function resolveStatus(
  confirmed: Interview | null | undefined,
  slot: Slot,
  isWalkUp: boolean,
): Interview['status'] {
  if (isWalkUp) {
    return 'accepted';
  }
  return confirmed && Date.parse(confirmed.startsAt) === slot.startMs
    ? confirmed.status
    : 'offered';
}

function resolveEmail(
  previous: Interview | undefined,
  { interviewer, sharesEmail }: OfferChoices,
  userId: string,
): string | null {
  if (interviewer.id === userId) {
    return sharesEmail ? interviewer.email : null;
  }
  return previous?.interviewerId === interviewer.id
    ? previous.interviewerEmail
    : null;
}

/** Builds a new offer, or the change of `entry`. */
export function buildOffer(
  { membership, user }: Pick<Booth, 'membership' | 'user'>,
  target: {
    interviewId: string;
    interviewee: Interviewee;
    entry: InterviewEntry | undefined;
  },
  choices: OfferChoices,
): InterviewEdit {
  const { interviewId, interviewee, entry } = target;
  const { interviewer, slot, location } = choices;
  const isWalkUp = entry?.interview.isWalkUp ?? interviewee.seekerCode === null;
  return {
    scopeId: membership.exhibitorId,
    interview: {
      ...interviewee,
      ...getSlotTimes(slot),
      id: interviewId,
      fairId: membership.fairId,
      exhibitorId: membership.exhibitorId,
      exhibitorName: membership.exhibitorName,
      isPrivate: false,
      isWalkUp,
      interviewerId: interviewer.id,
      interviewerName: interviewer.displayName,
      interviewerEmail: resolveEmail(entry?.interview, choices, user.id),
      location,
      status: resolveStatus(entry?.confirmed, slot, isWalkUp),
      cancelReason: null,
    },
  };
}
