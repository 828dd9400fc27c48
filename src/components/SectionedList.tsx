import type { ReactElement } from 'react';

import { useSyncRefresh } from '../hooks/useSyncRefresh';
import type { SectionRow } from '../utils/sectionRows';
import { ScreenList } from './ScreenList';
import { SectionHeading } from './SectionHeading';

interface SectionedListProps<Item> {
  rows: SectionRow<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  /** See `ScreenList`. */
  scrollResetKey?: unknown;
}

/** A list with section headings. Pulling it down starts a sync. */
export function SectionedList<Item>({
  rows,
  renderItem,
  header,
  scrollResetKey,
}: SectionedListProps<Item>): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={header}
      scrollResetKey={scrollResetKey}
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
