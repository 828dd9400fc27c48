import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenList } from '../../components/ScreenList';
import type { BoothGroup } from '../../db/floorPlanQueries';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../utils/theme';
import { BoothListRow } from './BoothListRow';
import type { Viewer } from './boothPins';
import type { FloorPlanView } from './useFloorPlanView';
import type { Hall } from './useHall';
import { VisitProgress } from './VisitProgress';

interface BoothListProps {
  hall: Hall;
  view: FloorPlanView;
  viewer: Viewer;
  /** Explains why the list stands in for the map. */
  notice: ReactNode;
}

export function BoothList({
  hall,
  view: { boothFilter, selection, cameraRequest, requestCamera },
  viewer,
  notice,
}: BoothListProps): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  const selectedBoothId = selection?.id;
  // "Show on map" scrolls the list as it would move the camera, until the user drags.
  const followedBoothId =
    cameraRequest.mode === 'selection' ? selectedBoothId : undefined;
  const isFavoritesOnly = boothFilter === 'favorites';
  const groups = isFavoritesOnly ? hall.stops : hall.boothGroups;
  const listRef = useRef<FlashListRef<BoothGroup>>(null);

  function scrollToSelection(): void {
    const index = groups.findIndex(({ id }) => id === selectedBoothId);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
  }

  const onSelectionChange = useEffectEvent(scrollToSelection);
  useEffect(() => {
    if (followedBoothId) {
      onSelectionChange();
    }
  }, [followedBoothId]);

  return (
    <ScreenList
      // Each filter starts at its first row.
      key={boothFilter}
      ref={listRef}
      // Rows have no layout until the list has loaded.
      onLoad={scrollToSelection}
      onScrollEndDrag={() =>
        followedBoothId && requestCamera({ mode: 'overview' })
      }
      testID="booth-list"
      data={groups}
      keyExtractor={group => group.id}
      renderItem={({ item }) => (
        <BoothListRow
          group={item}
          viewer={viewer}
          lacksPin={!!hall.plan && item.label !== null && !item.position}
          isSelected={item.id === selectedBoothId}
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
              <AppText variant="secondary">
                Flag top choices to go there first, before their interview slots
                fill.
              </AppText>
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  headerItem: { gap: spacing.sm, marginBottom: spacing.md },
});
