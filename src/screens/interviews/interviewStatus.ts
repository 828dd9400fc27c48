import type { Interview } from '../../api/types';
import type { IconName } from '../../components/Icon';
import type { InterviewEntry } from '../../db/interviewRepository';
import type { Tone } from '../../utils/theme';

/** The props of a `Tag`. */
export interface StatusTag {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STATUS_TAGS: Record<Interview['status'], StatusTag> = {
  offered: { label: 'Awaiting answer', tone: 'primary', icon: 'hourglass' },
  accepted: { label: 'Accepted', tone: 'match', icon: 'checkmark-circle' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'close-circle' },
  canceled: { label: 'Canceled', tone: 'neutral', icon: 'ban' },
};

const UNCONFIRMED_TAG: StatusTag = {
  label: 'Not confirmed yet',
  tone: 'warning',
  icon: 'time',
};

const NOT_BOOKED_TAG: StatusTag = {
  label: 'Not booked',
  tone: 'danger',
  icon: 'alert-circle',
};

/** Whether the server rejected the interview and has no earlier copy of it. */
export function isUnbooked({ confirmed, syncState }: InterviewEntry): boolean {
  return syncState.status === 'rejected' && confirmed === null;
}

export function getStatusTag(entry: InterviewEntry): StatusTag {
  if (isUnbooked(entry)) {
    return NOT_BOOKED_TAG;
  }
  const { status } = entry.interview;
  if (entry.syncState.status !== 'pending') {
    return STATUS_TAGS[status];
  }
  return status === 'canceled' || status === 'declined'
    ? {
        ...UNCONFIRMED_TAG,
        label: `${STATUS_TAGS[status].label}, not sent yet`,
      }
    : UNCONFIRMED_TAG;
}
