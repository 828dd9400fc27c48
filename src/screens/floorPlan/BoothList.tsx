import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components/ScreenList';
import type { BoothGroup } from '../../db/floorPlanQueries';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../utils/theme';
import { BoothListRow } from './BoothListRow';
import type { Viewer } from './boothPins';
import type { BoothFilter } from './useFloorPlanView';
import type { Hall } from './useHall';
import { VisitProgress } from './VisitProgress';
import type { BoothSelection } from '../../utils/visitStops';

interface BoothListProps {
  hall: Hall;
  boothFilter: BoothFilter;
  viewer: Viewer;
  /** Each new object scrolls the list, so the same booth can be requested twice. */
  selection: BoothSelection | null;
  /** Explains why the list stands in for the map. */
  notice: ReactNode;
}

export function BoothList({
  hall,
  boothFilter,
  viewer,
  selection,
  notice,
}: BoothListProps): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  const isFavoritesOnly = boothFilter === 'favorites';
  const groups = isFavoritesOnly ? hall.stops : hall.boothGroups;
  const listRef = useRef<FlashListRef<BoothGroup>>(null);

  function scrollToSelection(): void {
    const index = groups.findIndex(({ id }) => id === selection?.id);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
  }

  const onSelectionChange = useEffectEvent(scrollToSelection);
  useEffect(() => onSelectionChange(), [selection]);

  return (
    <ScreenList
      // Each filter starts at its first row.
      key={boothFilter}
      ref={listRef}
      // Rows have no layout until the list has loaded.
      onLoad={scrollToSelection}
      testID="booth-list"
      data={groups}
      keyExtractor={group => group.id}
      renderItem={({ item }) => (
        <BoothListRow
          group={item}
          viewer={viewer}
          isSelected={item.id === selection?.id}
        />
      )}
      refreshing={isRefreshing}
      onRefresh={refresh}
      ListHeaderComponent={
        <>
          {notice && <View style={styles.headerItem}>{notice}</View>}
          {isFavoritesOnly && (
            <View style={styles.headerItem}>
              <VisitProgress
                title={hall.plan ? 'Walking order' : 'Booth order'}
                stops={hall.stops}
              />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  headerItem: { marginBottom: spacing.md },
});
