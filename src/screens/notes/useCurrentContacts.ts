import { useQuery } from '@tanstack/react-query';

import { fetchDelta } from '../../api/syncApi';
import type { Note, Visit } from '../../api/types';
import { storeExhibitorSummaries } from '../../db/exhibitorSummaries';
import type { FollowUp } from '../../db/followUpQueries';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';

/**
 * A sync updates only the active fair's exhibitors. When `followUps` include
 * another fair, this fetches and stores their current addresses, which the
 * server sends with every note and visit. Offline, the stored ones apply.
 */
export function useCurrentContacts(followUps: FollowUp[]): void {
  const { apiClient } = useSession();
  const activeFairId = useActiveFair()?.id;
  const isOffline = useIsOffline();
  const writeSummaries = useDatabaseWrite(storeExhibitorSummaries);

  useQuery({
    queryKey: ['currentContacts'],
    enabled:
      !isOffline &&
      followUps.some(({ exhibitor }) => exhibitor.fairId !== activeFairId),
    queryFn: async () => {
      const deltas = await Promise.all([
        fetchDelta<Note>(apiClient, '/notes'),
        fetchDelta<Visit>(apiClient, '/visits'),
      ]);
      const summaries = deltas.flatMap(({ items }) =>
        items.map(item => item.exhibitor),
      );
      await writeSummaries(summaries);
      return null;
    },
  });
}
