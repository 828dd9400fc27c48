import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NearSpellingNotice } from '../../components/NearSpellingNotice';
import { ScreenList } from '../../components/ScreenList';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/Skeleton';
import { FACETS } from '../../db/exhibitorSearchCriteria';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { sizes, spacing } from '../../utils/theme';
import { ExhibitorRow } from './ExhibitorRow';
import { NoExhibitorsState } from './NoExhibitorsState';
import { SortButton } from './SortButton';
import { SubjectPrompt } from './SubjectPrompt';
import type { ExhibitorSearchController } from './useExhibitorSearch';
import { useSubjectPrompt } from './useSubjectPrompt';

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
  const { filters, sort, options, result, error, totalCount } = search;
  const navigation = useNavigation();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { isDismissed, dismiss } = useSubjectPrompt();
  const hasCertArea = !!useCurrentUser().profile?.certArea;

  const openExhibitor = useCallback(
    (exhibitorId: string) =>
      navigation.navigate('ExhibitorDetail', { exhibitorId }),
    [navigation],
  );
  const shownCount = result?.resultCount ?? totalCount;
  useAnnouncement(
    shownCount < totalCount ? formatCount(shownCount, 'result') : undefined,
  );

  if (error) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={search.retry} />
      </ScrollContent>
    );
  }
  if (!result) {
    return <SkeletonList />;
  }
  if (totalCount === 0) {
    return <NoExhibitorsState />;
  }
  if (shownCount === 0) {
    return (
      <ScrollContent>
        <NoResultsState search={search} />
      </ScrollContent>
    );
  }
  const isSubjectPromptVisible =
    !hasCertArea &&
    isDismissed === false &&
    options.sorts.includes('bestMatch') &&
    result.query === '';
  return (
    <ScreenList
      testID="exhibitor-list"
      data={result.rows}
      keyExtractor={row => row.id}
      renderItem={({ item }) => (
        <ExhibitorRow
          exhibitor={item}
          terms={result.terms}
          sort={sort}
          options={options}
          isFavoritesOnly={filters.isFavoritesOnly}
          onOpen={openExhibitor}
        />
      )}
      scrollResetKey={JSON.stringify([filters, sort])}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {isSubjectPromptVisible && (
            <SubjectPrompt
              fairSubjects={options.facetValues.subjects}
              onSaved={() => search.setSort('bestMatch')}
              onDismiss={dismiss}
            />
          )}
          {result.isApproximate && <NearSpellingNotice query={result.query} />}
          <View style={styles.summary}>
            <AppText variant="secondary">
              {shownCount < totalCount && `${formatNumber(shownCount)} of `}
              {formatCount(totalCount, 'exhibitor')}
            </AppText>
            {options.sorts.length > 1 && (
              <SortButton
                sort={sort}
                sorts={options.sorts}
                onChange={search.setSort}
              />
            )}
          </View>
        </>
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
    minHeight: sizes.touchTarget,
  },
});
