import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Touchable } from '../../components/Touchable';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { countDaysFromToday, formatDate } from '../../utils/dateFormat';
import { colors, radii, spacing } from '../../utils/theme';
import { formatInterviewTime } from '../interviews/interviewTimes';
import { formatLocation, getSeekerStatusTag } from './myDayText';
import { hasEnded, isBooked } from './seekerSchedule';

const TIME_COLUMN_WIDTH = 64;

interface ScheduleProps {
  fair: Fair;
  entries: SeekerInterview[];
  now: number;
  onSelect: (interviewId: string) => void;
}

export function Schedule({
  fair,
  entries,
  now,
  onSelect,
}: ScheduleProps): ReactNode {
  const navigation = useNavigation();
  if (entries.length === 0 && !fair.hasInterviews) {
    return null;
  }
  return (
    <>
      <SectionHeading title="My interviews" />
      <MenuGroup>
        {entries.length === 0 && (
          <AppText variant="secondary" style={styles.empty}>
            {Date.parse(fair.interviewsEndAt) > now
              ? 'None yet. When a recruiter offers you an interview, it shows up here.'
              : 'No interviews were booked in the app.'}
          </AppText>
        )}
        {entries.map(entry => (
          <ScheduleRow
            key={entry.interview.id}
            entry={entry}
            timeZone={fair.timeZone}
            now={now}
            onPress={() => onSelect(entry.interview.id)}
          />
        ))}
        {fair.hasInterviews && (
          <MenuRow
            icon="add"
            title="Add an interview"
            subtitle="One you agreed on paper"
            onPress={() => navigation.navigate('PaperInterview')}
          />
        )}
      </MenuGroup>
    </>
  );
}

interface ScheduleRowProps {
  entry: SeekerInterview;
  timeZone: string;
  now: number;
  onPress: () => void;
}

function ScheduleRow({
  entry,
  timeZone,
  now,
  onPress,
}: ScheduleRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { startsAt, exhibitorName } = entry.interview;
  const isUpcoming = isBooked(entry) && !hasEnded(entry.interview, now);
  const color = isUpcoming ? 'heading' : 'secondary';
  const location = formatLocation(entry);
  const time = (
    <View style={!isLargeText && { width: TIME_COLUMN_WIDTH * fontScale }}>
      <AppText
        variant="label"
        color={color}
        style={!isBooked(entry) && styles.strikethrough}
      >
        {formatInterviewTime(startsAt, timeZone)}
      </AppText>
      {countDaysFromToday(startsAt, timeZone) !== 0 && (
        <AppText variant="secondary">{formatDate(startsAt, timeZone)}</AppText>
      )}
    </View>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && time}
      <View style={[styles.bar, isUpcoming && styles.upcomingBar]} />
      <View style={styles.text}>
        {isLargeText && time}
        <AppText variant="row" color={color}>
          {exhibitorName}
        </AppText>
        {location !== '' && <AppText variant="secondary">{location}</AppText>}
        <TagList>
          <Tag {...getSeekerStatusTag(entry, now)} />
        </TagList>
      </View>
      <DisclosureIcon />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  strikethrough: { textDecorationLine: 'line-through' },
  bar: {
    alignSelf: 'stretch',
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  upcomingBar: { backgroundColor: colors.accent },
  text: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.xs },
});
