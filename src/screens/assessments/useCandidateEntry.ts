import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Membership } from '../../api/types';
import {
  candidateSchema,
  type CandidateValues,
} from '../../utils/assessmentSchema';
import { PROFILE_CODE_LENGTH } from '../../utils/profileCode';
import { getCandidateName } from './assessmentValues';
import {
  useCheckCode,
  useOpenEditor,
  useStartAssessment,
} from './useStartAssessment';

/** `unchecked`: the server gave no verdict, so the code is checked at sync. */
export type CodeStatus = 'incomplete' | 'checking' | 'notFound' | 'unchecked';

interface CandidateEntryState {
  form: UseFormReturn<CandidateValues>;
  seekerCode: string;
  codeStatus: CodeStatus;
  checkError: Error | null;
  startError: Error | null;
  isStarting: boolean;
  cancelCheck: () => void;
  submitCandidate: () => void;
}

/** Checks the code as soon as it is complete, and opens the editor on a match. */
export function useCandidateEntry(
  membership: Membership,
  defaultValues: CandidateValues,
): CandidateEntryState {
  const form = useForm({
    resolver: zodResolver(candidateSchema),
    defaultValues,
  });
  const seekerCode = useWatch({ control: form.control, name: 'seekerCode' });
  const isCodeComplete = seekerCode.length === PROFILE_CODE_LENGTH;
  const codeCheck = useCheckCode(membership);
  const start = useStartAssessment(membership);
  const openEditor = useOpenEditor();

  const checkCode = useEffectEvent((code: string) => {
    if (!isCodeComplete) {
      codeCheck.reset();
      return;
    }
    codeCheck.mutate(code, {
      onSuccess: ({ existingId, seeker }) => {
        if (existingId) {
          openEditor(existingId);
        } else if (seeker) {
          const walkUpName = getCandidateName({ seeker, walkUpName: null });
          start.mutate({ seekerCode: code, walkUpName, walkUpContact: '' });
        }
      },
    });
  });
  useEffect(() => checkCode(seekerCode), [seekerCode]);

  function getCodeStatus(): CodeStatus {
    const { isPending, data } = codeCheck;
    if (!isCodeComplete) {
      return 'incomplete';
    }
    if (isPending || data?.existingId || data?.seeker) {
      return 'checking';
    }
    return data?.isCodeUnknown ? 'notFound' : 'unchecked';
  }

  return {
    form,
    seekerCode,
    codeStatus: getCodeStatus(),
    checkError: codeCheck.error,
    startError: start.error,
    isStarting: form.formState.isSubmitting || start.isPending,
    cancelCheck: codeCheck.reset,
    submitCandidate: form.handleSubmit(candidate => start.mutate(candidate)),
  };
}
