import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { countDaysFromToday, formatWeekdayDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/joinDetails';
import { spacing } from '../../utils/theme';
import { formatInterviewTime } from '../interviews/interviewTimes';
import { useNote } from '../notes/useNote';
import { FeaturedCard, FeaturedFacts } from './FeaturedCard';
import { formatDuration, formatLocation } from './myDayText';
import { countMinutesUntil } from './seekerSchedule';

interface NextInterviewCardProps {
  entry: SeekerInterview;
  timeZone: string;
  now: number;
  onShowCode: () => void;
  onShowDetails: () => void;
}

function formatOverline(
  startsAt: string,
  timeZone: string,
  now: number,
): string {
  const minuteCount = countMinutesUntil(startsAt, now);
  if (minuteCount <= 0) {
    return 'Interview now';
  }
  return countDaysFromToday(startsAt, timeZone) === 0
    ? `Next interview · in ${formatDuration(minuteCount)}`
    : `Next interview · ${formatWeekdayDate(startsAt, timeZone)}`;
}

export function NextInterviewCard({
  entry,
  timeZone,
  now,
  onShowCode,
  onShowDetails,
}: NextInterviewCardProps): ReactElement {
  const { startsAt, exhibitorId, exhibitorName, interviewerName } =
    entry.interview;
  const { data: note } = useNote(exhibitorId);

  return (
    <FeaturedCard
      icon="alarm"
      overline={formatOverline(startsAt, timeZone, now)}
      title={formatInterviewTime(startsAt, timeZone)}
    >
      <View style={styles.details}>
        <AppText variant="section" color="onPrimary" numberOfLines={2}>
          {exhibitorName}
        </AppText>
        <FeaturedFacts
          facts={[
            {
              icon: 'location-outline',
              text: joinDetails(
                formatLocation(entry),
                interviewerName && `with ${interviewerName}`,
              ),
            },
            { icon: 'document-text-outline', text: note?.text.trim() ?? '' },
          ]}
        />
      </View>
      <ButtonRow>
        <Button
          label="My code"
          aria-label="Show my code"
          icon="qr-code"
          variant="secondary"
          size="compact"
          onPress={onShowCode}
        />
        <Button label="Details" size="compact" onPress={onShowDetails} />
      </ButtonRow>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, marginTop: -spacing.sm },
});
