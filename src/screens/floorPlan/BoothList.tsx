import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components/ScreenList';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../utils/theme';
import { BoothListRow } from './BoothListRow';
import type { Viewer } from './boothPins';
import type { BoothFilter } from './useFloorPlanView';
import type { Hall } from './useHall';
import { VisitProgress } from './VisitProgress';

interface BoothListProps {
  hall: Hall;
  boothFilter: BoothFilter;
  viewer: Viewer;
  /** Explains why the list stands in for the map. */
  notice: ReactNode;
}

export function BoothList({
  hall,
  boothFilter,
  viewer,
  notice,
}: BoothListProps): ReactElement {
  const { isRefreshing, refresh } = useSyncRefresh();
  const isFavoritesOnly = boothFilter === 'favorites';
  return (
    <ScreenList
      // Each filter starts at its first row.
      key={boothFilter}
      testID="booth-list"
      data={isFavoritesOnly ? hall.stops : hall.boothGroups}
      keyExtractor={group => group.id}
      renderItem={({ item }) => <BoothListRow group={item} viewer={viewer} />}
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
