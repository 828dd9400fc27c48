import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Fair } from '../api/types';
import { useSessionContext } from '../session/SessionContext';
import { useApiClient } from './useApiClient';

interface FairsResult {
  /** The saved list, also while `error` is set. Undefined before the first download. */
  fairs: Fair[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export function useFairs(): FairsResult {
  const { fairList } = useSessionContext().manager;
  const apiClient = useApiClient();
  const fairs = useStore(fairList.store, state => state.fairs);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['fairs'],
    queryFn: () => fairList.refreshFairs(apiClient),
  });
  return { fairs, error, isFetching, refetch };
}
