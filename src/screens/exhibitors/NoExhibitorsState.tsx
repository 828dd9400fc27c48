import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';

export function NoExhibitorsState(): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
      <EmptyState
        icon="school"
        title="No exhibitors yet."
        message="Schools and districts appear here as soon as the organizer lists them."
        action={{ label: 'Check again', onPress: refresh }}
      />
    </ScrollContent>
  );
}
