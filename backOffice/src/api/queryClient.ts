import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The mutation stores nothing, as a dry run or a download, so no query is reloaded. */
      isReadOnly?: boolean;
    };
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Without a connection, a call fails and shows its error instead of pausing.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  // Any write can change any page. A failed one may have been stored, or refused as stale.
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, { meta }) =>
      meta?.isReadOnly ? undefined : queryClient.invalidateQueries(),
    onError: (_error, _variables, _context, { meta }) => {
      if (!meta?.isReadOnly) {
        void queryClient.invalidateQueries();
      }
    },
  }),
});
