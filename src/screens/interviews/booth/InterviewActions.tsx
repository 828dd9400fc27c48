import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { Interview } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { holdsSlot } from '../interviewSlots';
import { formatInterviewStart } from '../interviewTimes';
import { useSaveInterview } from '../useInterviews';
import { isUndelivered } from './boothLabels';
import type { Booth } from './useBooth';
import { useOpenOffer } from './useOpenOffer';
import { useUpcomingSlots } from './useUpcomingSlots';

export function InterviewActions({
  booth,
  interview,
}: {
  booth: Booth;
  interview: Interview;
}): ReactElement {
  const { openOffer } = useOpenOffer(interview.fairId);
  const hasUpcomingSlots = useUpcomingSlots(booth).length > 0;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const saveInterview = useSaveInterview();
  const update = useMutation({
    mutationFn: (changes: Partial<Interview>) =>
      saveInterview({
        scopeId: interview.exhibitorId,
        interview: { ...interview, ...changes },
      }),
    onSettled: () => setIsDialogVisible(false),
  });
  const start = formatInterviewStart(interview.startsAt, booth.timeZone);
  const consequence = interview.isWalkUp
    ? `${interview.candidateName} gets no message, so tell them yourself.`
    : `${interview.candidateName} is told in the app and by e-mail.`;

  return (
    <>
      {update.isError && <SaveErrorNotice />}
      {isUndelivered(interview) && (
        <Button
          label="Agreed in person"
          onPress={() => update.mutate({ status: 'accepted' })}
        />
      )}
      {hasUpcomingSlots && interview.cancelReason !== 'seeker_deleted' && (
        <Button
          icon="calendar-outline"
          label={holdsSlot(interview) ? 'Move or edit' : 'Offer another time'}
          variant={isUndelivered(interview) ? 'secondary' : 'primary'}
          onPress={() => openOffer(interview)}
        />
      )}
      {holdsSlot(interview) && (
        <Button
          label="Cancel interview"
          variant="text"
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <Dialog
        isVisible={isDialogVisible}
        icon="calendar-clear"
        title="Cancel this interview?"
        message={`${consequence} ${start} becomes free.`}
        confirmLabel="Cancel interview"
        cancelLabel="Keep it"
        isDestructive
        isLoading={update.isPending}
        onConfirm={() =>
          update.mutate({ status: 'canceled', cancelReason: 'by_recruiter' })
        }
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
