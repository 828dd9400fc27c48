import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LocalAssessment } from '../../db/assessmentRepository';
import { useSession } from '../../hooks/useSession';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../utils/theme';
import { AssessmentCard } from './AssessmentCard';
import {
  applyFilter,
  DEFAULT_FILTER,
  filterByOwnership,
  type Ownership,
} from './assessmentFilter';
import { OWNERSHIP_OPTIONS } from './assessmentLabels';
import { DraftList } from './DraftList';
import { FilterChips } from './FilterChips';
import { NoAssessmentsState } from './NoAssessmentsState';
import { TotalsCard } from './TotalsCard';
import { useDrafts } from './useAssessmentQueries';
import type { RecruitingContext } from './useRecruitingContext';

interface AssessmentListProps {
  context: RecruitingContext;
  assessments: LocalAssessment[];
  searchText: string;
  onClearSearch: () => void;
  extraBottomPadding?: number;
}

export function AssessmentList({
  context: { membership, scope, timeZone },
  assessments,
  searchText,
  onClearSearch,
  extraBottomPadding,
}: AssessmentListProps): ReactElement {
  const { syncEngine, userId } = useSession();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { data: drafts = [] } = useDrafts(scope.fairId);
  const [ownership, setOwnership] = useState<Ownership>('mine');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const ownedAssessments = useMemo(
    () => filterByOwnership(assessments, ownership, userId),
    [assessments, ownership, userId],
  );
  const visibleAssessments = useMemo(
    () => applyFilter(ownedAssessments, filter, searchText),
    [ownedAssessments, filter, searchText],
  );
  const isSearching = searchText !== '';

  function changeOwnership(nextOwnership: Ownership): void {
    setOwnership(nextOwnership);
    // Colleagues' writes trigger no sync on this phone.
    if (nextOwnership === 'team') {
      void syncEngine.sync();
    }
  }

  function clearSearchAndFilter(): void {
    onClearSearch();
    setFilter(DEFAULT_FILTER);
  }

  const listHeader = (
    <View style={styles.header}>
      {!isSearching && (
        <>
          {membership ? (
            <TotalsCard
              membership={membership}
              assessments={ownedAssessments}
            />
          ) : (
            <Notice
              title="Your booth access has ended"
              message="Assessments that didn’t sync stay on this phone, and you can export them."
            />
          )}
          <DraftList drafts={drafts} timeZone={timeZone} />
        </>
      )}
      {membership && (
        <View style={styles.controls}>
          <SegmentedControl
            label="Whose assessments"
            options={OWNERSHIP_OPTIONS}
            value={ownership}
            onChange={changeOwnership}
          />
          {ownedAssessments.length > 0 && (
            <FilterChips filter={filter} onChange={setFilter} />
          )}
        </View>
      )}
    </View>
  );

  const emptyState =
    ownedAssessments.length > 0 ? (
      <EmptyState
        icon="search"
        title="No assessments match."
        message="Check the spelling, or remove a filter."
        secondaryAction={{
          label: 'Clear search and filters',
          onPress: clearSearchAndFilter,
        }}
      />
    ) : (
      membership && <NoAssessmentsState exhibitorId={membership.exhibitorId} />
    );

  return (
    <ScreenList
      data={visibleAssessments}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <AssessmentCard
          assessment={item}
          timeZone={timeZone}
          isOwn={item.recruiterId === userId}
        />
      )}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      extraBottomPadding={extraBottomPadding}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  controls: { gap: spacing.xs },
});
