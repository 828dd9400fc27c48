import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { NearSpellingNotice } from '../../components/NearSpellingNotice';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LocalAssessment } from '../../db/assessmentQueries';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSession } from '../../hooks/useSession';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useTextSearch } from '../../hooks/useTextSearch';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { Agenda } from '../interviews/booth/Agenda';
import { AgendaSummary } from '../interviews/booth/AgendaSummary';
import { isBooked } from '../interviews/booth/boothEntries';
import { RejectedOffersNotice } from '../interviews/booth/RejectedOffersNotice';
import { useBooth } from '../interviews/booth/useBooth';
import { OWNERSHIP_OPTIONS } from './assessmentLabels';
import { BoothSummary } from './BoothSummary';
import {
  applyFilter,
  DEFAULT_FILTER,
  filterByOwnership,
  type Ownership,
} from './candidateFilter';
import { findCandidateInterview } from './candidateInterviews';
import { CandidateRow } from './CandidateRow';
import { type Candidate, groupByCandidate } from './candidates';
import { getSearchFields } from './candidateSearch';
import { DraftList } from './DraftList';
import { FilterChips } from './FilterChips';
import { NoAssessmentsState } from './NoAssessmentsState';
import { useDrafts } from './useAssessmentQueries';
import type { RecruitingContext } from './useRecruitingContext';

const VIEW_OPTIONS = [
  ...OWNERSHIP_OPTIONS,
  { value: 'agenda', label: 'Interviews' },
] as const;

interface AssessmentListProps {
  context: RecruitingContext;
  assessments: LocalAssessment[];
  initialOwnership: Ownership;
  showsAgenda: boolean;
  onShowsAgendaChange: (showsAgenda: boolean) => void;
  searchText: string;
  onClearSearch: () => void;
  extraBottomPadding?: number;
}

export function AssessmentList({
  context: { membership, scope, timeZone },
  assessments,
  initialOwnership,
  showsAgenda,
  onShowsAgendaChange,
  searchText,
  onClearSearch,
  extraBottomPadding,
}: AssessmentListProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { data: drafts = [] } = useDrafts(scope.fairId);
  const booth = useBooth(scope.fairId);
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
  const entries = booth?.entries;
  const bookedEntries = useMemo(
    () => entries?.filter(isBooked) ?? [],
    [entries],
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

  function selectView(view: Ownership | 'agenda'): void {
    onShowsAgendaChange(view === 'agenda');
    if (view !== 'agenda') {
      setOwnership(view);
    }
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

  function renderSummary(): ReactElement | null {
    if (showsAgenda && booth) {
      return <AgendaSummary booth={booth} />;
    }
    return (
      membership && (
        <BoothSummary membership={membership} candidates={candidates} />
      )
    );
  }

  const commonHeader = (
    <View style={styles.header}>
      {searchText === '' && (
        <>
          {!membership && (
            <Notice
              title="Your booth access has ended"
              message="Assessments that didn’t sync stay on this phone, and you can export them."
            />
          )}
          {!isShortWindow && renderSummary()}
          {!showsAgenda && <DraftList drafts={drafts} timeZone={timeZone} />}
        </>
      )}
      {membership && (
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={showsAgenda ? 'agenda' : ownership}
          onChange={selectView}
        />
      )}
    </View>
  );

  if (showsAgenda && booth) {
    return (
      <Agenda
        booth={booth}
        header={commonHeader}
        searchText={searchText}
        onClearSearch={onClearSearch}
        extraBottomPadding={extraBottomPadding}
      />
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <View>
        {commonHeader}
        {membership && candidates.length > 0 && (
          <FilterChips
            candidates={candidates}
            resultCount={results.length}
            filter={filter}
            onChange={setFilter}
          />
        )}
      </View>
      {booth && (
        <RejectedOffersNotice
          booth={booth}
          onShowAgenda={() => onShowsAgendaChange(true)}
        />
      )}
      {search.isApproximate && <NearSpellingNotice query={searchText} />}
    </View>
  );

  return (
    <ScreenList
      data={results}
      extraData={bookedEntries}
      scrollResetKey={searchText}
      keyExtractor={candidate => candidate.primaryAssessment.id}
      renderItem={({ item }) => (
        <CandidateRow
          candidate={item}
          interviewEntry={findCandidateInterview(bookedEntries, item)}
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
  header: { gap: spacing.sm },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.xxs },
  separator: { height: 6 },
});
