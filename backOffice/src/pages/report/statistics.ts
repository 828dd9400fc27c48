import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Figure } from '../../components/FigureCards';
import type { IconName } from '../../components/Icon';

export type Statistics = Schemas['FairStatistics'];
export type ExhibitorStatistics = Schemas['ExhibitorStatistics'];

interface Metric {
  /** A count that the fair and each exhibitor both have. */
  key: keyof Statistics & keyof ExhibitorStatistics;
  label: string;
  icon: IconName;
}

/** Each is a figure, a column of the table and a choice for the exhibitor chart. */
export const METRICS: Metric[] = [
  { key: 'favoriteCount', label: 'Stars', icon: 'star-outline' },
  { key: 'visitCount', label: 'Visits', icon: 'walk-outline' },
  {
    key: 'candidateCount',
    label: 'Candidates met',
    icon: 'chatbubbles-outline',
  },
  { key: 'interviewCount', label: 'Interviews', icon: 'calendar-outline' },
];

export function useStatistics(fairId: string): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: ['statistics', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/statistics', {
          params: { path: { fair_id: fairId } },
        }),
      ),
  });
}

export function buildFigures(statistics: Statistics): Figure[] {
  return [
    {
      label: 'Job seekers',
      value: statistics.seekerCount,
      icon: 'school-outline',
    },
    {
      label: 'Recruiters',
      value: statistics.recruiterCount,
      icon: 'people-outline',
    },
    ...METRICS.map(({ key, label, icon }) => ({
      label,
      value: statistics[key],
      icon,
    })),
  ];
}
