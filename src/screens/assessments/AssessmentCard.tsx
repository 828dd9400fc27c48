import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import type { LocalAssessment } from '../../db/assessmentRepository';
import type { SyncState } from '../../db/outboxRepository';
import { formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/joinDetails';
import { type ColorName, colors, radii, spacing } from '../../utils/theme';
import { FOLLOW_UP_LABELS, FOLLOW_UP_TONES } from './assessmentLabels';
import { getCandidateName } from './assessmentValues';

interface SyncAppearance {
  icon: IconName;
  color: ColorName;
  label: string;
}

const SYNC_APPEARANCES: Record<SyncState['status'], SyncAppearance> = {
  synced: { icon: 'cloud-done-outline', color: 'secondary', label: 'Synced' },
  pending: { icon: 'time-outline', color: 'warning', label: 'Waiting to sync' },
  rejected: { icon: 'alert-circle', color: 'danger', label: 'Not synced' },
};

interface AssessmentCardProps {
  assessment: LocalAssessment;
  timeZone: string;
  isOwn: boolean;
}

export const AssessmentCard = memo(AssessmentCardContent);

function AssessmentCardContent({
  assessment,
  timeZone,
  isOwn,
}: AssessmentCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, followUp, overall, syncState, isCodeUnknown } = assessment;
  const name = getCandidateName(assessment);
  const description = describeCandidate(assessment);
  const sync = SYNC_APPEARANCES[syncState.status];
  const status = joinDetails(
    formatTime(assessment.createdAt, timeZone),
    isOwn ? sync.label : assessment.recruiterName,
  );
  const followUpLabel = followUp === 'none' ? null : FOLLOW_UP_LABELS[followUp];
  const rejectionMessage =
    syncState.status === 'rejected' ? syncState.message : null;

  return (
    <Card
      aria-label={joinDetails(
        name,
        `Overall ${overall} of 5`,
        followUpLabel,
        description,
        status,
        rejectionMessage,
      )}
      style={styles.card}
      onPress={() =>
        navigation.navigate('AssessmentEditor', { assessmentId: id })
      }
    >
      <View style={styles.row}>
        <Avatar name={name} size={44} shape="circle" />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color={isCodeUnknown ? 'danger' : 'secondary'}
            numberOfLines={1}
          >
            {description}
          </AppText>
          <View style={styles.inline}>
            <Icon
              name={isOwn ? sync.icon : 'person-outline'}
              size={14}
              color={sync.color}
            />
            <AppText
              variant="secondary"
              color={sync.color}
              numberOfLines={isOwn ? undefined : 1}
              style={styles.status}
            >
              {status}
            </AppText>
          </View>
        </View>
        <View style={styles.result}>
          <View style={styles.inline}>
            <Icon name="star" size={16} color="star" />
            <AppText variant="section">{overall}</AppText>
          </View>
          {followUpLabel && (
            <Tag label={followUpLabel} tone={FOLLOW_UP_TONES[followUp]} />
          )}
        </View>
      </View>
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

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexShrink: 1 },
  result: { alignItems: 'flex-end', gap: spacing.xs },
  rejection: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.dangerBackground,
  },
});
