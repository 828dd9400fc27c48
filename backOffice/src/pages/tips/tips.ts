import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { IconName } from '../../components/Icon';

export type Tip = Schemas['TipPublic'];

/** In the app's order. */
export const TIP_CATEGORIES: Record<
  Tip['category'],
  { label: string; icon: IconName }
> = {
  attire: { label: 'Attire', icon: 'shirt-outline' },
  elevator_pitch: { label: 'Elevator pitch', icon: 'mic-outline' },
  what_to_bring: { label: 'What to bring', icon: 'briefcase-outline' },
  screening: { label: 'Screening', icon: 'people-outline' },
  follow_up: { label: 'Follow-up', icon: 'mail-outline' },
};

export function useTips(fairId: string): UseQueryResult<Tip[]> {
  return useQuery({
    queryKey: ['tips', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/tips', {
          params: { path: { fair_id: fairId } },
        }),
      ),
  });
}
