import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { NearSpellingNotice } from '../../components/NearSpellingNotice';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LocalAssessment } from '../../db/assessmentRepository';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSession } from '../../hooks/useSession';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useTextSearch } from '../../hooks/useTextSearch';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { OWNERSHIP_OPTIONS } from './assessmentLabels';
import { BoothSummary } from './BoothSummary';
import {
  applyFilter,
  DEFAULT_FILTER,
  filterByOwnership,
  type Ownership,
} from './candidateFilter';
import { CandidateRow } from './CandidateRow';
import { type Candidate, groupByCandidate } from './candidates';
import { getSearchFields } from './candidateSearch';
import { DraftList } from './DraftList';
import { FilterChips } from './FilterChips';
import { NoAssessmentsState } from './NoAssessmentsState';
import { useDrafts } from './useAssessmentQueries';
import type { RecruitingContext } from './useRecruitingContext';

interface AssessmentListProps {
  context: RecruitingContext;
  assessments: LocalAssessment[];
  initialOwnership: Ownership;
  searchText: string;
  onClearSearch: () => void;
  extraBottomPadding?: number;
}

export function AssessmentList({
  context: { membership, scope, timeZone },
  assessments,
  initialOwnership,
  searchText,
  onClearSearch,
  extraBottomPadding,
}: AssessmentListProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { data: drafts = [] } = useDrafts(scope.fairId);
  const isShortWindow = useIsShortWindow();
  const [ownership, setOwnership] = useState(initialOwnership);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const isTeamView = membership !== null && ownership === 'team';
  const candidates = useMemo(
    () => groupByCandidate(filterByOwnership(assessments, ownership, userId)),
    [assessments, ownership, userId],
  );
  const search = useTextSearch(candidates, getSearchFields, searchText);
  const results = useMemo(
    () => applyFilter(search.items, filter),
    [search.items, filter],
  );

  const openCandidate = useCallback(
    (candidate: Candidate) => {
      const assessmentIds = candidate.assessments.map(item => item.id);
      if (isTeamView || assessmentIds.length > 1) {
        navigation.navigate('Candidate', {
          fairId: scope.fairId,
          assessmentIds,
        });
      } else {
        navigation.navigate('AssessmentEditor', {
          assessmentId: candidate.primaryAssessment.id,
        });
      }
    },
    [isTeamView, navigation, scope.fairId],
  );

  function clearSearchAndFilter(): void {
    onClearSearch();
    setFilter(DEFAULT_FILTER);
  }

  function renderEmptyState(): ReactElement | null {
    if (candidates.length > 0) {
      return (
        <EmptyState
          icon="search"
          title="No assessments match."
          message="Check the spelling, or remove a filter."
          secondaryAction={{
            label: 'Clear search and filters',
            onPress: clearSearchAndFilter,
          }}
        />
      );
    }
    if (assessments.length > 0) {
      const teamCount = groupByCandidate(assessments).length;
      return (
        <EmptyState
          icon="people"
          title={`Your team has met ${formatCount(teamCount, 'candidate')}.`}
          message="Your own assessments will appear here."
          secondaryAction={{
            label: 'Show the whole team',
            onPress: () => setOwnership('team'),
          }}
        />
      );
    }
    return (
      membership && <NoAssessmentsState exhibitorId={membership.exhibitorId} />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {searchText === '' && (
        <>
          {!membership && (
            <Notice
              title="Your booth access has ended"
              message="Assessments that didn’t sync stay on this phone, and you can export them."
            />
          )}
          {membership && !isShortWindow && (
            <BoothSummary membership={membership} candidates={candidates} />
          )}
          <DraftList drafts={drafts} timeZone={timeZone} />
        </>
      )}
      {membership && (
        <View>
          <SegmentedControl
            label="Whose assessments"
            options={OWNERSHIP_OPTIONS}
            value={ownership}
            onChange={setOwnership}
          />
          {candidates.length > 0 && (
            <FilterChips
              candidates={candidates}
              resultCount={results.length}
              filter={filter}
              onChange={setFilter}
            />
          )}
        </View>
      )}
      {search.isApproximate && <NearSpellingNotice query={searchText} />}
    </View>
  );

  return (
    <ScreenList
      data={results}
      scrollResetKey={searchText}
      keyExtractor={candidate => candidate.primaryAssessment.id}
      renderItem={({ item }) => (
        <CandidateRow
          candidate={item}
          timeZone={timeZone}
          userId={userId}
          isTeamView={isTeamView}
          searchTerms={search.terms}
          onPress={openCandidate}
        />
      )}
      ItemSeparatorComponent={CompactSeparator}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={results.length === 0 ? renderEmptyState() : null}
      extraBottomPadding={extraBottomPadding}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

function CompactSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xxs },
  separator: { height: 6 },
});
