import type { ReactElement } from 'react';

import { useSyncRefresh } from '../hooks/useSyncRefresh';
import type { SectionRow } from '../utils/sectionRows';
import { ScreenList } from './ScreenList';
import { SectionHeading } from './SectionHeading';

interface SectionedListProps<Item> {
  rows: SectionRow<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** A list with section headings. Pulling it down starts a sync. */
export function SectionedList<Item>({
  rows,
  renderItem,
}: SectionedListProps<Item>): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <ScreenList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <SectionHeading title={row.title} />
        ) : (
          renderItem(row.item)
        )
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}
