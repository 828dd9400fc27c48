import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/ApiError';
import { fetchSeeker } from '../../api/assessmentsApi';
import type { CodeMatch, LocalAssessment } from '../../db/assessmentRepository';
import { useApiClient } from '../../hooks/useApiClient';
import { useIsOffline } from '../../hooks/useIsOffline';
import { PROFILE_CODE_LENGTH } from '../../utils/profileCode';

export const UNCHECKED_CODE: CodeMatch = { seeker: null, isCodeUnknown: false };

// The server limits failed lookups, so the editor reuses a recent result.
const LOOKUP_STALE_TIME_MS = 5 * 60 * 1000;

export function buildCodeMatchQuery(
  client: ApiClient,
  profileCode: string,
): UseQueryOptions<CodeMatch> {
  return {
    queryKey: ['codeMatch', profileCode],
    queryFn: () => fetchCodeMatch(client, profileCode),
    staleTime: LOOKUP_STALE_TIME_MS,
  };
}

/** Looks up `profileCode`, unless `assessment` is saved with the same code. */
export function useCodeMatch(
  profileCode: string,
  assessment: LocalAssessment | null,
): CodeMatch {
  const client = useApiClient();
  const isOffline = useIsOffline();
  const isSavedCode = assessment?.seekerCode === profileCode;
  const { data: codeMatch = UNCHECKED_CODE } = useQuery({
    ...buildCodeMatchQuery(client, profileCode),
    enabled:
      !isOffline && !isSavedCode && profileCode.length === PROFILE_CODE_LENGTH,
  });

  return isSavedCode
    ? { seeker: assessment.seeker, isCodeUnknown: assessment.isCodeUnknown }
    : codeMatch;
}

async function fetchCodeMatch(
  client: ApiClient,
  profileCode: string,
): Promise<CodeMatch> {
  try {
    const seeker = await fetchSeeker(client, profileCode);
    return { seeker, isCodeUnknown: false };
  } catch (error) {
    if (hasErrorCode(error, 'seeker_not_found')) {
      return { seeker: null, isCodeUnknown: true };
    }
    throw error;
  }
}
