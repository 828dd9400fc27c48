import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';

import { api, getData } from '../api/client';
import type { Fair } from '../api/types';

export function useFairs(): UseQueryResult<Fair[]> {
  return useQuery({
    queryKey: ['fairs'],
    queryFn: () => getData(api.GET('/admin/fairs')),
  });
}

/** Returns the fair in the address. Only for pages under `FairLayout`. */
export function useFair(): Fair {
  return useOutletContext<Fair>();
}
