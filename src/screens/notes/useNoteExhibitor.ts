import type { UseQueryResult } from '@tanstack/react-query';

import type { ExhibitorSummary } from '../../api/types';
import { getExhibitorSummary } from '../../db/catalogRepository';
import { exhibitors } from '../../db/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useNoteExhibitor(
  exhibitorId: string,
): UseQueryResult<ExhibitorSummary> {
  return useDatabaseQuery({
    queryKey: ['noteExhibitor', exhibitorId],
    tables: [exhibitors],
    queryFn: reader => getExhibitorSummary(reader, exhibitorId),
  });
}
