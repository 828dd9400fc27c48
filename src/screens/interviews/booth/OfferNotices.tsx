import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { getRejection } from './boothEntries';
import { formatRejectionReason, formatRejectionTitle } from './boothLabels';
import type { OfferFormState } from './useOfferForm';

export function RejectionNotice({
  entry,
  timeZone,
}: {
  entry: InterviewEntry;
  timeZone: string;
}): ReactNode {
  const rejection = getRejection(entry);
  return (
    rejection && (
      <Notice
        tone="danger"
        title={formatRejectionTitle(entry, rejection, timeZone)}
        message={formatRejectionReason(entry, rejection, timeZone)}
      />
    )
  );
}

/** Says what the grid alone cannot: that it is full or uncertain. */
export function ScheduleNotice({
  state: { slots, getConflict, scheduleState },
  hasColleagues,
}: {
  state: OfferFormState;
  hasColleagues: boolean;
}): ReactNode {
  if (slots?.every(slot => getConflict(slot) !== null)) {
    return (
      <Notice
        title="No time is free for both"
        message={
          hasColleagues
            ? 'Try a colleague as the interviewer, or move another interview.'
            : 'Move another interview to make room.'
        }
      />
    );
  }
  return (
    scheduleState === 'unknown' && (
      <Notice
        tone="neutral"
        message="Can’t check when the candidate is busy. Ask them, or scan their QR code."
      />
    )
  );
}
