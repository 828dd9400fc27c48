import type { UseQueryResult } from '@tanstack/react-query';

import type { ExhibitorSummary } from '../../api/types';
import { getExhibitorSummary } from '../../db/catalogRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useNoteExhibitor(
  exhibitorId: string,
): UseQueryResult<ExhibitorSummary> {
  return useDatabaseQuery({
    queryKey: ['noteExhibitor', exhibitorId],
    queryFn: reader => getExhibitorSummary(reader, exhibitorId),
  });
}
