import type { UseQueryResult } from '@tanstack/react-query';

import {
  countAssessments,
  listUnsentFairIds,
} from '../../db/assessmentQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFairs } from '../../hooks/useFairs';
import { resolveRecruitingContext } from './useRecruitingContext';

interface AssessedFair {
  fairId: string;
  fairName: string;
  assessmentCount: number;
}

/** Lists the fairs at which the user has a membership or unsent assessments. */
export function useAssessedFairs(): UseQueryResult<AssessedFair[]> {
  const { memberships } = useCurrentUser();
  const { fairs } = useFairs();

  return useDatabaseQuery({
    queryKey: ['assessedFairs', memberships, fairs],
    queryFn: async reader => {
      const fairIds = new Set([
        ...memberships.map(membership => membership.fairId),
        ...(await listUnsentFairIds(reader)),
      ]);
      return Promise.all(
        [...fairIds].map(async fairId => {
          const { fairName, scope } = resolveRecruitingContext(
            fairId,
            memberships,
            fairs,
          );
          return {
            fairId,
            fairName,
            assessmentCount: await countAssessments(reader, scope),
          };
        }),
      );
    },
  });
}
