import { zodResolver } from '@hookform/resolvers/zod';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { hasErrorCode } from '../../../api/ApiError';
import type { Membership } from '../../../api/types';
import { listAssessmentsByCode } from '../../../db/assessmentQueries';
import type { CodeMatch } from '../../../db/assessmentRepository';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';
import type { CodeEntryMethod } from '../../../navigation/routes';
import { PROFILE_CODE_LENGTH } from '../../../utils/profileCode';
import { candidateSchema, type CandidateValues } from '../assessmentSchema';
import { getCandidateName } from '../assessmentValues';
import { buildCodeMatchQuery, findLocalMatch } from '../useCodeMatch';
import { useStartAssessment } from './useStartAssessment';

/** `unchecked`: the server gave no verdict, so the code is checked at sync. */
export type CodeStatus =
  'incomplete' | 'checking' | 'notFound' | 'accessEnded' | 'unchecked';

interface CandidateEntryState {
  form: UseFormReturn<CandidateValues>;
  seekerCode: string;
  codeStatus: CodeStatus;
  checkError: Error | null;
  startError: Error | null;
  isStarting: boolean;
  skipCheck: () => void;
  submitCandidate: () => void;
}

/** Checks the code as soon as it is complete, and opens the editor on a match. */
export function useCandidateEntry(
  membership: Membership,
  initialCode: string,
  entryMethod: CodeEntryMethod,
): CandidateEntryState {
  const form = useForm({
    resolver: zodResolver(candidateSchema),
    defaultValues: {
      seekerCode: initialCode,
      walkUpName: '',
      walkUpContact: '',
    },
  });
  const seekerCode = useWatch({ control: form.control, name: 'seekerCode' });
  const isCodeComplete = seekerCode.length === PROFILE_CODE_LENGTH;
  const codeCheck = useCodeCheck(membership);
  const start = useStartAssessment(membership);
  const [skippedCode, setSkippedCode] = useState<string | null>(null);

  const checkCode = useEffectEvent((code: string) => {
    setSkippedCode(null);
    if (!isCodeComplete) {
      codeCheck.reset();
      return;
    }
    codeCheck.mutate(code, {
      onSuccess: ({ seeker }) => {
        if (seeker) {
          const walkUpName = getCandidateName({ seeker, walkUpName: null });
          start.mutate({
            candidate: { seekerCode: code, walkUpName, walkUpContact: '' },
            isCodeConfirmed: true,
            entryMethod,
          });
        }
      },
    });
  });
  useEffect(() => checkCode(seekerCode), [seekerCode]);

  function getCodeStatus(): CodeStatus {
    const { variables: checkedCode, isPending, data, error } = codeCheck;
    if (!isCodeComplete) {
      return 'incomplete';
    }
    if (seekerCode === skippedCode) {
      return 'unchecked';
    }
    if (checkedCode !== seekerCode || isPending || data?.seeker) {
      return start.isError ? 'unchecked' : 'checking';
    }
    if (hasErrorCode(error, 'access_window_closed')) {
      return 'accessEnded';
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
    skipCheck: () => {
      codeCheck.reset();
      setSkippedCode(seekerCode);
    },
    submitCandidate: form.handleSubmit(candidate =>
      start.mutate({ candidate, isCodeConfirmed: false, entryMethod }),
    ),
  };
}

/** Searches this phone for the code first, then the server if it is reachable. */
function useCodeCheck({
  fairId,
  exhibitorId,
}: Membership): UseMutationResult<CodeMatch, Error, string> {
  const session = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  return useMutation({
    mutationFn: async (seekerCode: string) => {
      const localMatch = findLocalMatch(
        await listAssessmentsByCode(
          session.database.reader,
          exhibitorId,
          seekerCode,
        ),
        seekerCode,
      );
      return localMatch.seeker || isOffline
        ? localMatch
        : queryClient.fetchQuery(
            buildCodeMatchQuery(session, fairId, seekerCode),
          );
    },
  });
}
