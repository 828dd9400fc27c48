import type { UseQueryResult } from '@tanstack/react-query';

import {
  type CatalogOverview,
  getCatalogOverview,
} from '../../db/catalogOverview';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

/** The overview of the active fair; an empty one when there is no active fair. */
export function useCatalogOverview(): UseQueryResult<CatalogOverview> {
  const fairId = useActiveFair()?.id ?? '';
  return useDatabaseQuery({
    queryKey: ['catalogOverview', fairId],
    queryFn: reader => getCatalogOverview(reader, fairId),
  });
}
