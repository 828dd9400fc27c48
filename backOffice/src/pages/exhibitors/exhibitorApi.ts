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

/**
 * Uploads `file` as the logo, or removes the logo if it is null. Unless `shouldOverwrite`, fails
 * with `edit_conflict` if the stored logo is not that of `exhibitor`.
 */
export async function saveLogo(
  exhibitor: Exhibitor,
  file: File | null,
  shouldOverwrite = false,
): Promise<void> {
  const path = '/admin/exhibitors/{exhibitor_id}/logo';
  const params = {
    path: { exhibitor_id: exhibitor.id },
    query: shouldOverwrite ? {} : { previousLogoUrl: exhibitor.logoUrl ?? '' },
  };
  await (file
    ? api.PUT(path, { params, ...buildMultipart({ file }) })
    : api.DELETE(path, { params }));
}
