import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { discardInterviewEdit } from '../../../db/interviewRepository';
import { SEEKER_SCOPE_ID } from '../../../db/interviewSyncRepository';
import type { SeekerInterview } from '../../../db/seekerInterviewQueries';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useServices } from '../../../services/ServicesContext';
import { isUnbooked } from '../../interviews/interviewStatus';
import { useSaveInterview } from '../../interviews/useInterviews';
import {
  buildPaperInterviewSchema,
  type PaperInterviewValues,
} from './paperInterviewSchema';

interface PaperInterviewForm {
  form: UseFormReturn<PaperInterviewValues>;
  /** The id that a save writes to. */
  interviewId: string;
  saveMutation: UseMutationResult<void, Error, PaperInterviewValues>;
  removeMutation: UseMutationResult<void, Error, void>;
}

function buildDefaultValues(entry?: SeekerInterview): PaperInterviewValues {
  if (!entry) {
    return { exhibitor: null, slot: null, location: '', interviewerName: '' };
  }
  const {
    exhibitorId,
    exhibitorName,
    startsAt,
    endsAt,
    location,
    interviewerName,
  } = entry.edit ?? entry.interview;
  return {
    exhibitor: { id: exhibitorId, name: exhibitorName },
    slot: { startsAt, endsAt },
    location,
    interviewerName,
  };
}

/** Edits the private entry `editedId` of `entries`, or creates one. */
export function usePaperInterviewForm(
  entries: SeekerInterview[],
  editedId: string | undefined,
): PaperInterviewForm {
  const fairId = useRequiredActiveFair().id;
  const services = useServices();
  const saveInterview = useSaveInterview();
  const discardEdit = useDatabaseWrite(discardInterviewEdit);
  const [newId] = useState(() => services.generateUuid());

  // A cancellation is final, so an entry that is canceled meanwhile is saved as a new one.
  const entry = entries.find(
    ({ interview }) =>
      interview.id === editedId && interview.status !== 'canceled',
  );
  const interviewId = entry?.interview.id ?? newId;
  const form = useForm<PaperInterviewValues>({
    resolver: zodResolver(buildPaperInterviewSchema(entries, interviewId)),
    defaultValues: buildDefaultValues(entry),
  });

  const saveMutation = useMutation({
    mutationFn: ({ exhibitor, slot, ...details }: PaperInterviewValues) =>
      saveInterview({
        scopeId: SEEKER_SCOPE_ID,
        interview: {
          id: interviewId,
          fairId,
          exhibitorId: exhibitor!.id,
          exhibitorName: exhibitor!.name,
          ...slot!,
          ...details,
          isPrivate: true,
          status: 'accepted',
          cancelReason: null,
          seekerCode: null,
          isWalkUp: false,
          candidateName: '',
          assessmentId: null,
          interviewerId: null,
          interviewerEmail: null,
        },
      }),
  });

  const removeMutation = useMutation({
    mutationFn: async () => {
      if (entry && isUnbooked(entry)) {
        await discardEdit(interviewId);
      } else if (entry) {
        await saveInterview({
          scopeId: SEEKER_SCOPE_ID,
          interview: { ...entry.interview, status: 'canceled' },
        });
      }
    },
  });

  return { form, interviewId, saveMutation, removeMutation };
}
