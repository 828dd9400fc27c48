import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { Icon, type IconName } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import {
  formatDateRange,
  formatDayOfMonth,
  formatMonth,
} from '../../utils/dateFormat';
import { formatCountdown, isFairUpcoming } from '../../utils/fairSchedule';
import { colors, radii, spacing } from '../../utils/theme';

interface FairCardProps {
  fair: Fair;
  isActive: boolean;
  /** The exhibitor that the user recruits for at this fair. */
  exhibitorName?: string;
  onPress: () => void;
}

export function FairCard({
  fair,
  isActive,
  exhibitorName,
  onPress,
}: FairCardProps): ReactElement {
  const isUpcoming = isFairUpcoming(fair);
  const dateColor = isUpcoming ? 'primary' : 'secondary';

  return (
    <Card onPress={onPress} style={isActive && styles.active}>
      <View style={styles.row}>
        <View aria-hidden style={[styles.date, !isUpcoming && styles.pastDate]}>
          <AppText variant="overline" color={dateColor}>
            {formatMonth(fair.startsAt, fair.timeZone)}
          </AppText>
          <AppText variant="headline" color={dateColor}>
            {formatDayOfMonth(fair.startsAt, fair.timeZone)}
          </AppText>
        </View>
        <View style={styles.summary}>
          <AppText variant="section">{fair.name}</AppText>
          <TagList>
            {isActive && (
              <Tag label="Current fair" tone="primary" icon="checkmark" />
            )}
            <Tag
              label={isUpcoming ? formatCountdown(fair) : 'Ended'}
              tone={isUpcoming ? 'match' : 'neutral'}
            />
          </TagList>
        </View>
        <DisclosureIcon />
      </View>
      <View style={styles.details}>
        <DetailLine
          icon="time-outline"
          text={formatDateRange(fair.startsAt, fair.endsAt, fair.timeZone)}
        />
        <DetailLine
          icon="location-outline"
          text={`${fair.venue} · ${fair.city}`}
        />
        {exhibitorName && (
          <DetailLine
            icon="briefcase-outline"
            text={`Recruiting for ${exhibitorName}`}
          />
        )}
      </View>
    </Card>
  );
}

function DetailLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="secondary" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  pastDate: { backgroundColor: colors.neutralBackground },
  summary: { flex: 1, gap: 6 },
  details: {
    gap: 6,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
  detailText: { flex: 1 },
});
