import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  discardInterviewEdit,
  type InterviewEdit,
  type InterviewEntry,
  listInterviews,
  saveInterview,
} from '../../db/interviewRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  type DatabaseWrite,
  useDatabaseWrite,
} from '../../hooks/useDatabaseWrite';
import { useSession } from '../../hooks/useSession';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';

/** `scopeId` is `SEEKER_SCOPE_ID`, or the id of the recruiter's exhibitor. */
export function useInterviews(
  scopeId: string,
): UseQueryResult<InterviewEntry[]> {
  return useDatabaseQuery({
    queryKey: ['interviews', scopeId],
    queryFn: reader => listInterviews(reader, scopeId),
  });
}

/** Resolves once the edit is on the phone. It is sent at once, since someone is waiting for it. */
export function useSaveInterview(): DatabaseWrite<InterviewEdit> {
  const { syncEngine } = useSession();
  const writeInterview = useDatabaseWrite(saveInterview);
  return useCallback(
    async edit => {
      await writeInterview(edit);
      syncEngine.pushResources();
    },
    [syncEngine, writeInterview],
  );
}

export function useDiscardInterviewEdit(): (interviewId: string) => void {
  return useUnawaitedWrite(discardInterviewEdit);
}
