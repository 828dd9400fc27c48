import type { UseQueryResult } from '@tanstack/react-query';

import {
  type ExhibitorDetail,
  findExhibitorDetail,
} from '../../db/exhibitorDetail';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useExhibitorDetail(
  exhibitorId: string,
): UseQueryResult<ExhibitorDetail | null> {
  const { role, profile } = useCurrentUser();
  // A seeker who became a recruiter still has a profile.
  const seekerProfile = role === 'seeker' ? profile : null;
  return useDatabaseQuery({
    queryKey: ['exhibitorDetail', exhibitorId, seekerProfile],
    queryFn: reader => findExhibitorDetail(reader, exhibitorId, seekerProfile),
  });
}
