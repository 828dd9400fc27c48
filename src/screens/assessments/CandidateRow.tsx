import { uniqBy } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { MatchingPassage } from '../../components/MatchingPassage';
import { Tag } from '../../components/Tag';
import type { LocalAssessment } from '../../db/assessmentQueries';
import type { InterviewEntry } from '../../db/interviewRepository';
import type { SyncState } from '../../db/outboxRepository';
import { joinDetails } from '../../utils/joinDetails';
import type { SearchTerm } from '../../utils/textSearch';
import { type ColorName, colors, radii, spacing } from '../../utils/theme';
import { getBoothStatusTag } from '../interviews/booth/boothLabels';
import { FOLLOW_UP_LABELS, formatMeetingTime } from './assessmentLabels';
import type { Candidate } from './candidates';
import { findMatchingDetail } from './candidateSearch';
import { FollowUpTag, RatingFigure } from './RatingSummary';

interface Status {
  icon: IconName;
  color: ColorName;
  label: string;
}

const SYNC_STATUSES: Record<SyncState['status'], Status> = {
  synced: { icon: 'cloud-done-outline', color: 'secondary', label: 'Synced' },
  pending: { icon: 'time-outline', color: 'warning', label: 'Waiting to sync' },
  rejected: { icon: 'alert-circle', color: 'danger', label: 'Not synced' },
};

interface CandidateRowProps {
  candidate: Candidate;
  /** The candidate's interview, if it holds a slot. */
  interviewEntry: InterviewEntry | undefined;
  timeZone: string;
  userId: string;
  isTeamView: boolean;
  searchTerms: SearchTerm[];
  onPress: (candidate: Candidate) => void;
}

export const CandidateRow = memo(CandidateRowContent);

function CandidateRowContent({
  candidate,
  interviewEntry,
  timeZone,
  userId,
  isTeamView,
  searchTerms,
  onPress,
}: CandidateRowProps): ReactElement {
  const { name, assessments, primaryAssessment, averageRating, followUp } =
    candidate;
  const description = describeCandidate(primaryAssessment);
  const time = formatMeetingTime(candidate.lastMetAt, timeZone);
  const syncState = getWorstSyncState(assessments);
  const status = isTeamView
    ? getTeamStatus(syncState, formatRecruiters(assessments, userId))
    : SYNC_STATUSES[syncState.status];
  const matchingDetail = findMatchingDetail(candidate, searchTerms);
  const rejectionMessage =
    syncState.status === 'rejected' ? syncState.message : null;
  const interviewTag = interviewEntry && {
    ...getBoothStatusTag(interviewEntry),
    time: formatMeetingTime(interviewEntry.interview.startsAt, timeZone),
  };

  return (
    <Card
      aria-label={joinDetails(
        name,
        `Overall ${averageRating} of 5`,
        followUp === 'none' ? null : FOLLOW_UP_LABELS[followUp],
        interviewTag && `Interview ${interviewTag.time}, ${interviewTag.label}`,
        description,
        time,
        status.label,
        rejectionMessage,
      )}
      style={styles.card}
      onPress={() => onPress(candidate)}
    >
      <View style={styles.row}>
        <Avatar name={name} size={40} shape="circle" />
        <View style={styles.text}>
          <MatchingPassage
            text={name}
            terms={searchTerms}
            showsStart
            variant="row"
            numberOfLines={2}
          />
          <View style={styles.inline}>
            <AppText
              variant="secondary"
              color={primaryAssessment.isCodeUnknown ? 'danger' : 'secondary'}
              numberOfLines={1}
              style={[styles.detail, styles.shrinking]}
            >
              {description}
            </AppText>
            <AppText variant="secondary" style={styles.detail}>
              · {time}
            </AppText>
          </View>
          <View style={styles.inline}>
            <Icon name={status.icon} size={13} color={status.color} />
            <AppText
              variant="secondary"
              color={status.color}
              numberOfLines={1}
              style={[styles.detail, styles.shrinking]}
            >
              {status.label}
            </AppText>
          </View>
        </View>
        <View style={styles.result}>
          <RatingFigure rating={averageRating} />
          {interviewTag ? (
            <Tag
              icon="calendar"
              label={interviewTag.time}
              tone={interviewTag.tone}
            />
          ) : (
            <FollowUpTag followUp={followUp} />
          )}
        </View>
      </View>
      {matchingDetail ? (
        <MatchingPassage
          text={matchingDetail}
          terms={searchTerms}
          variant="secondary"
          numberOfLines={2}
        />
      ) : null}
      {rejectionMessage && (
        <AppText variant="secondary" color="danger" style={styles.rejection}>
          {rejectionMessage}
        </AppText>
      )}
    </Card>
  );
}

function describeCandidate({
  seeker,
  seekerCode,
  isCodeUnknown,
}: LocalAssessment): string {
  if (isCodeUnknown) {
    return 'Code not found';
  }
  if (!seekerCode) {
    return 'Walk-up';
  }
  return seeker?.certArea || `Code ${seekerCode}`;
}

function getWorstSyncState(assessments: LocalAssessment[]): SyncState {
  const states = assessments.map(item => item.syncState);
  return (
    states.find(state => state.status === 'rejected') ??
    states.find(state => state.status === 'pending') ?? { status: 'synced' }
  );
}

function getTeamStatus({ status }: SyncState, recruiters: string): Status {
  if (status === 'synced') {
    return { icon: 'people-outline', color: 'secondary', label: recruiters };
  }
  const syncStatus = SYNC_STATUSES[status];
  return { ...syncStatus, label: joinDetails(recruiters, syncStatus.label) };
}

/** "Priya Nair" for one recruiter, "You, Priya, Marcus" for several. */
function formatRecruiters(
  assessments: LocalAssessment[],
  userId: string,
): string {
  const names = uniqBy(assessments, item => item.recruiterId).map(item =>
    item.recruiterId === userId ? 'You' : item.recruiterName,
  );
  return names
    .map(name => (names.length > 1 ? name.split(/[ @]/)[0] : name))
    .join(', ');
}

// Compact, so that four rows fit above the floating button on a 640 pt screen.
const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detail: { flexShrink: 0, lineHeight: 16 },
  shrinking: { flexShrink: 1 },
  result: { alignItems: 'flex-end', gap: spacing.xxs },
  rejection: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.dangerBackground,
  },
});
