import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { NearSpellingNotice } from '../../../components/NearSpellingNotice';
import { ScreenList } from '../../../components/ScreenList';
import { SkeletonList } from '../../../components/Skeleton';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { useNow } from '../../../hooks/useNow';
import { useResourceStatus } from '../../../hooks/useResourceStatus';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useTextSearch } from '../../../hooks/useTextSearch';
import { interviewResource } from '../../../sync/resources/interviews';
import type { SectionRow } from '../../../utils/sectionRows';
import { spacing } from '../../../utils/theme';
import { AgendaChips } from './AgendaChips';
import { buildAgendaRows } from './agendaRows';
import { getRejection } from './boothEntries';
import { INTERVIEWS_OFF } from './BoothGate';
import { getInterviewerLabel } from './boothLabels';
import { InterviewRow } from './InterviewRow';
import { RejectedOfferCard } from './RejectedOfferCard';
import type { Booth } from './useBooth';

interface AgendaProps {
  booth: Booth;
  header: ReactElement;
  searchText: string;
  onClearSearch: () => void;
  extraBottomPadding?: number;
}

function getSearchFields({ interview }: InterviewEntry): string[] {
  return [
    interview.candidateName,
    interview.interviewerName,
    interview.location,
  ];
}

/** The booth's interviews by time, for the whole team or one interviewer. */
export function Agenda({
  booth,
  header,
  searchText,
  onClearSearch,
  extraBottomPadding,
}: AgendaProps): ReactElement {
  const nowMs = useNow();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { error: syncError } = useResourceStatus(interviewResource.name);
  const [chosenInterviewerId, setChosenInterviewerId] = useState<string | null>(
    null,
  );
  const interviewer = booth.interviewers.find(
    ({ id }) => id === chosenInterviewerId,
  );
  const search = useTextSearch(booth.entries, getSearchFields, searchText);
  const entries = search.items.filter(
    ({ interview }) =>
      !interviewer || interview.interviewerId === interviewer.id,
  );

  function clearSearchAndFilter(): void {
    onClearSearch();
    setChosenInterviewerId(null);
  }

  function renderRow(row: SectionRow<InterviewEntry>): ReactElement {
    if (row.type === 'heading') {
      return (
        <AppText variant="overline" role="heading" style={styles.heading}>
          {row.title}
        </AppText>
      );
    }
    const rejection = getRejection(row.item);
    return rejection ? (
      <RejectedOfferCard booth={booth} entry={row.item} rejection={rejection} />
    ) : (
      <InterviewRow
        booth={booth}
        entry={row.item}
        title={row.item.interview.candidateName}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (booth.entries.length > 0 && searchText) {
      return (
        <EmptyState
          icon="search"
          title="No interviews match."
          message="Check the spelling, or search by interviewer or location."
          secondaryAction={{
            label: 'Clear search and filters',
            onPress: clearSearchAndFilter,
          }}
        />
      );
    }
    if (booth.entries.length > 0 && interviewer) {
      return (
        <EmptyState
          icon="calendar"
          title={
            interviewer.id === booth.user.id
              ? 'You have no interviews yet.'
              : `${getInterviewerLabel(interviewer, booth.user.id)} has no interviews yet.`
          }
          secondaryAction={{
            label: 'Show everyone’s',
            onPress: clearSearchAndFilter,
          }}
        />
      );
    }
    if (booth.fair?.hasInterviews === false) {
      return <EmptyState {...INTERVIEWS_OFF} />;
    }
    if (booth.isDownloaded) {
      return (
        <EmptyState
          icon="calendar"
          title="No interviews yet."
          message="Open a candidate and tap “Offer an interview”."
        />
      );
    }
    return syncError ? (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Not downloaded yet"
        message={getErrorMessage(syncError)}
        secondaryAction={{ label: 'Retry', onPress: refresh }}
      />
    ) : (
      <View style={styles.skeleton}>
        <SkeletonList />
      </View>
    );
  }

  return (
    <ScreenList
      data={buildAgendaRows(entries, nowMs, booth.timeZone)}
      scrollResetKey={searchText}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={CompactSeparator}
      ListHeaderComponent={
        <>
          {header}
          {booth.entries.length > 0 && (
            <AgendaChips
              booth={booth}
              visibleEntries={entries}
              interviewer={interviewer}
              onSelectInterviewer={setChosenInterviewerId}
              extraBottomOffset={extraBottomPadding}
            />
          )}
          {search.isApproximate && <NearSpellingNotice query={searchText} />}
        </>
      }
      ListEmptyComponent={entries.length === 0 ? renderEmptyState() : null}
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
  heading: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xs },
  separator: { height: 6 },
  // The list and the skeleton each apply the page margin.
  skeleton: { paddingTop: spacing.sm, marginHorizontal: -spacing.page },
});
