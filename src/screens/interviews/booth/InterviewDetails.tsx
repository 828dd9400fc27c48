import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { MenuGroup } from '../../../components/MenuGroup';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Tag } from '../../../components/Tag';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { formatLongDate } from '../../../utils/dateFormat';
import { spacing } from '../../../utils/theme';
import { isUnbooked } from '../interviewStatus';
import { formatInterviewTime, formatSlotTime } from '../interviewTimes';
import { getRejection } from './boothEntries';
import {
  explainCancellation,
  formatInterviewer,
  getBoothStatusTag,
  isUndelivered,
} from './boothLabels';
import { InterviewActions } from './InterviewActions';
import { RejectedOfferCard } from './RejectedOfferCard';
import type { Booth } from './useBooth';

interface InterviewDetailsProps {
  booth: Booth;
  entry: InterviewEntry;
  header: ReactElement;
}

function explainStatus(entry: InterviewEntry): string | undefined {
  const { interview, syncState } = entry;
  if (isUnbooked(entry)) {
    return undefined;
  }
  if (syncState.status === 'pending') {
    return 'Saved on this phone, and sent as soon as there is a connection.';
  }
  if (isUndelivered(interview)) {
    return 'No account has this code, so no one got the offer. Agree on the time in person.';
  }
  switch (interview.status) {
    case 'offered':
      return 'The time is held until they answer in their app.';
    case 'accepted':
      return interview.isWalkUp
        ? 'A walk-up gets no message, so tell them of any change.'
        : undefined;
    case 'declined':
      return 'The time is free again.';
    case 'canceled':
      return explainCancellation(interview);
  }
}

export function InterviewDetails({
  booth,
  entry,
  header,
}: InterviewDetailsProps): ReactElement {
  const { interview } = entry;
  const { candidateName, startsAt, endsAt, location, interviewerEmail } =
    interview;
  const { timeZone } = booth;
  const rejection = getRejection(entry);
  const explanation = explainStatus(entry);

  return (
    <ScrollScreen header={header}>
      {rejection && (
        <RejectedOfferCard booth={booth} entry={entry} rejection={rejection} />
      )}
      <Card>
        <View style={styles.row}>
          <Avatar name={candidateName} size={52} shape="circle" />
          <View style={styles.identity}>
            <AppText variant="figure" role="heading">
              {candidateName}
            </AppText>
            <Tag {...getBoothStatusTag(entry)} />
          </View>
        </View>
        {explanation && <AppText variant="secondary">{explanation}</AppText>}
      </Card>
      <MenuGroup>
        <DetailRow
          icon="time-outline"
          value={`${formatSlotTime(startsAt, timeZone)} – ${formatInterviewTime(endsAt, timeZone)}`}
          description={formatLongDate(startsAt, timeZone)}
        />
        <DetailRow
          icon="person-outline"
          value={formatInterviewer(interview, booth) || 'Former colleague'}
          description={
            interviewerEmail ? `Shares ${interviewerEmail}` : 'Interviewer'
          }
        />
        {location !== '' && (
          <DetailRow
            icon="location-outline"
            value={location}
            description="Location"
          />
        )}
      </MenuGroup>
      {!isUnbooked(entry) && (
        <InterviewActions booth={booth} interview={interview} />
      )}
    </ScrollScreen>
  );
}

function DetailRow({
  icon,
  value,
  description,
}: {
  icon: IconName;
  value: string;
  description: string;
}): ReactElement {
  return (
    <View style={[styles.row, styles.detail]}>
      <IconBadge icon={icon} />
      <View style={styles.text}>
        <AppText variant="row">{value}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  detail: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
