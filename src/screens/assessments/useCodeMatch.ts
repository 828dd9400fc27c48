import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/ApiError';
import type { LocalAssessment } from '../../db/assessmentQueries';
import type { CodeMatch } from '../../db/assessmentRepository';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import type { UserSession } from '../../session/UserSession';
import { PROFILE_CODE_LENGTH } from '../../utils/profileCode';
import { lookUpSeeker } from '../interviews/booth/lookUpSeeker';

export const UNCHECKED_CODE: CodeMatch = { seeker: null, isCodeUnknown: false };

// The editor reuses the result that New assessment has just fetched.
const LOOKUP_STALE_TIME_MS = 5 * 60 * 1000;

export function buildCodeMatchQuery(
  session: UserSession,
  fairId: string,
  profileCode: string,
): UseQueryOptions<CodeMatch> {
  return {
    queryKey: ['codeMatch', fairId, profileCode],
    queryFn: () => fetchCodeMatch(session, fairId, profileCode),
    staleTime: LOOKUP_STALE_TIME_MS,
  };
}

/** Takes the seeker from the booth's earlier assessments, which needs no connection. */
export function findLocalMatch(
  assessments: LocalAssessment[],
  profileCode: string,
): CodeMatch {
  const seeker = assessments.find(
    item => item.seekerCode === profileCode && item.seeker,
  )?.seeker;
  return { ...UNCHECKED_CODE, seeker: seeker ?? null };
}

/** Looks up `profileCode`, unless `assessment` is saved with the same code. */
export function useCodeMatch(
  fairId: string,
  profileCode: string,
  assessment: LocalAssessment | null,
  boothAssessments: LocalAssessment[],
): CodeMatch {
  const session = useSession();
  const isOffline = useIsOffline();
  const isSavedCode = assessment?.seekerCode === profileCode;
  const { data: codeMatch } = useQuery({
    ...buildCodeMatchQuery(session, fairId, profileCode),
    enabled:
      !isOffline && !isSavedCode && profileCode.length === PROFILE_CODE_LENGTH,
  });

  return isSavedCode
    ? { seeker: assessment.seeker, isCodeUnknown: assessment.isCodeUnknown }
    : (codeMatch ?? findLocalMatch(boothAssessments, profileCode));
}

async function fetchCodeMatch(
  session: UserSession,
  fairId: string,
  profileCode: string,
): Promise<CodeMatch> {
  try {
    const seeker = await lookUpSeeker(session, fairId, profileCode);
    return { seeker, isCodeUnknown: false };
  } catch (error) {
    if (hasErrorCode(error, 'seeker_not_found')) {
      return { seeker: null, isCodeUnknown: true };
    }
    throw error;
  }
}
