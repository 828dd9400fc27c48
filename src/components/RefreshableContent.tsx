import type { ReactElement, ReactNode } from 'react';

import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { ScrollContent } from './ScrollContent';

/** A `ScrollContent` that starts a sync when it is pulled down. */
export function RefreshableContent({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
      {children}
    </ScrollContent>
  );
}
