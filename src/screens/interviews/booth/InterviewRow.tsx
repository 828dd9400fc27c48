import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DisclosureIcon } from '../../../components/DisclosureIcon';
import { Icon } from '../../../components/Icon';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { joinDetails } from '../../../utils/joinDetails';
import { colors, radii, spacing, tones } from '../../../utils/theme';
import { formatInterviewStart, formatSlotTime } from '../interviewTimes';
import { formatInterviewer, getBoothStatusTag } from './boothLabels';
import type { Booth } from './useBooth';

interface InterviewRowProps {
  booth: Booth;
  entry: InterviewEntry;
  title: string;
}

/** Opens the interview's details. */
export function InterviewRow({
  booth,
  entry,
  title,
}: InterviewRowProps): ReactElement {
  const navigation = useNavigation();
  const { interview } = entry;
  const { id, fairId, startsAt, location } = interview;
  const status = getBoothStatusTag(entry);
  const { foreground, background } = tones[status.tone];
  const details = joinDetails(formatInterviewer(interview, booth), location);
  const [clockTime, ...timeSuffixes] = formatSlotTime(
    startsAt,
    booth.timeZone,
  ).split(/\s/);

  return (
    <Card
      aria-label={joinDetails(
        title,
        formatInterviewStart(startsAt, booth.timeZone),
        details,
        status.label,
      )}
      style={styles.card}
      onPress={() =>
        navigation.navigate('BoothInterview', { fairId, interviewId: id })
      }
    >
      <View style={[styles.time, { backgroundColor: colors[background] }]}>
        <AppText variant="section" color={foreground}>
          {clockTime}
        </AppText>
        <AppText variant="tab" color={foreground}>
          {timeSuffixes.join(' ')}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2} style={styles.detail}>
          {details}
        </AppText>
        <View style={styles.status}>
          <Icon name={status.icon} size={13} color={foreground} />
          <AppText variant="caption" color={foreground} style={styles.text}>
            {status.label}
          </AppText>
        </View>
      </View>
      <DisclosureIcon />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: 6,
  },
  time: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
  detail: { lineHeight: 16 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
