import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenList } from '../../components/ScreenList';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/Skeleton';
import type { ExhibitorSearchRow } from '../../db/exhibitorSearch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { spacing } from '../../utils/theme';
import { ExhibitorRow } from './ExhibitorRow';
import { NoExhibitorsState } from './NoExhibitorsState';
import { SortButton } from './SortButton';
import type { ExhibitorSearchController } from './useExhibitorSearch';
import { FACETS } from './useFacets';

interface ExhibitorListProps {
  search: ExhibitorSearchController;
}

function NoResultsState({
  search: { filters, clearFilters },
}: ExhibitorListProps): ReactElement {
  const hasOtherFilters =
    filters.query !== '' || FACETS.some(facet => filters[facet].length > 0);
  return hasOtherFilters ? (
    <EmptyState
      icon="search"
      title="No exhibitors match."
      message="Check the spelling, or remove a filter."
      action={{ label: 'Clear search and filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="star"
      title="No favorites yet."
      message="Tap the star on an exhibitor to keep it here and on your floor plan."
      action={{ label: 'Show all exhibitors', onPress: clearFilters }}
    />
  );
}

export function ExhibitorList({ search }: ExhibitorListProps): ReactElement {
  const { filters, sort, results, totalCount } = search;
  const navigation = useNavigation();
  const { isRefreshing, refresh } = useSyncRefresh();
  const listRef = useRef<FlashListRef<ExhibitorSearchRow>>(null);

  const openExhibitor = useCallback(
    (exhibitorId: string) =>
      navigation.navigate('ExhibitorDetail', { exhibitorId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: ExhibitorSearchRow }) => (
      <ExhibitorRow
        exhibitor={item}
        sort={sort}
        isFavoritesOnly={filters.isFavoritesOnly}
        onOpen={openExhibitor}
      />
    ),
    [filters.isFavoritesOnly, openExhibitor, sort],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sort]);
  const shownCount = results.data?.resultCount ?? totalCount;
  useAnnouncement(
    shownCount < totalCount ? formatCount(shownCount, 'result') : undefined,
  );

  if (results.isError) {
    return (
      <ScrollContent>
        <ErrorState error={results.error} onRetry={() => results.refetch()} />
      </ScrollContent>
    );
  }
  if (results.isPending) {
    return <SkeletonList />;
  }
  const { rows, resultCount } = results.data;
  if (totalCount === 0) {
    return <NoExhibitorsState />;
  }
  if (resultCount === 0) {
    return (
      <ScrollContent>
        <NoResultsState search={search} />
      </ScrollContent>
    );
  }
  return (
    <ScreenList
      ref={listRef}
      testID="exhibitor-list"
      data={rows}
      keyExtractor={row => row.id}
      renderItem={renderRow}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.summary}>
          <AppText variant="secondary">
            {resultCount < totalCount && `${formatNumber(resultCount)} of `}
            {formatCount(totalCount, 'exhibitor')}
          </AppText>
          <SortButton sort={sort} onChange={search.setSort} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
