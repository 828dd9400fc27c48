import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { Interviewee } from '../../../navigation/routes';
import {
  countDaysFromToday,
  formatWeekdayDate,
} from '../../../utils/dateFormat';
import { findCurrentEntry, getRejection } from './boothEntries';
import { InterviewRow } from './InterviewRow';
import { RejectedOfferCard } from './RejectedOfferCard';
import { type Booth, useBooth } from './useBooth';
import { useOpenOffer } from './useOpenOffer';
import { useUpcomingSlots } from './useUpcomingSlots';

interface CandidateInterviewProps {
  fairId: string;
  interviewee: Interviewee;
  /** Every assessment of the candidate. A walk-up's interview refers to one of them. */
  assessmentIds: string[];
}

/** The booth's interview with one candidate, or the button that offers one. */
export function CandidateInterview(props: CandidateInterviewProps): ReactNode {
  const booth = useBooth(props.fairId);
  return booth && <CandidateInterviewContent {...props} booth={booth} />;
}

function CandidateInterviewContent({
  booth,
  fairId,
  interviewee,
  assessmentIds,
}: CandidateInterviewProps & { booth: Booth }): ReactNode {
  const { openNewOffer } = useOpenOffer(fairId);
  const hasUpcomingSlots = useUpcomingSlots(booth).length > 0;
  const entry = findCurrentEntry(
    booth.entries,
    interviewee.seekerCode,
    assessmentIds,
  );
  const rejection = entry && getRejection(entry);

  if (entry && rejection) {
    return (
      <RejectedOfferCard booth={booth} entry={entry} rejection={rejection} />
    );
  }
  if (entry && entry.interview.status !== 'canceled') {
    const { startsAt } = entry.interview;
    const day =
      countDaysFromToday(startsAt, booth.timeZone) === 0
        ? 'today'
        : formatWeekdayDate(startsAt, booth.timeZone);
    return (
      <InterviewRow booth={booth} entry={entry} title={`Interview ${day}`} />
    );
  }
  return (
    hasUpcomingSlots && (
      <Button
        icon="calendar-outline"
        label="Offer an interview"
        variant="secondary"
        size="compact"
        onPress={() => openNewOffer(interviewee)}
      />
    )
  );
}
