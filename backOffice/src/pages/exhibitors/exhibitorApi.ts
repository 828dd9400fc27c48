import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, buildMultipart, getData } from '../../api/client';
import type { Exhibitor } from './exhibitorFields';

/** Returns the fair's exhibitors by name, with the no-shows. */
export function useExhibitorList(fairId: string): UseQueryResult<Exhibitor[]> {
  return useQuery({
    queryKey: ['exhibitorList', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/exhibitors', {
          params: {
            path: { fair_id: fairId },
            query: { includeWithdrawn: true },
          },
        }),
      ),
  });
}

export async function uploadLogo(
  exhibitorId: string,
  file: File,
): Promise<void> {
  await api.PUT('/admin/exhibitors/{exhibitor_id}/logo', {
    params: { path: { exhibitor_id: exhibitorId } },
    ...buildMultipart({ file }),
  });
}
