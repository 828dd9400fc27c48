import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { formatDayOfMonth, formatMonth } from '../../utils/dateFormat';
import { formatCountdown, isFairUpcoming } from '../../utils/fairSchedule';
import { colors, radii, spacing } from '../../utils/theme';
import { FactLine, FairFacts } from './FairFacts';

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
        <FairFacts fair={fair} />
        {exhibitorName && (
          <FactLine
            icon="briefcase-outline"
            text={`Recruiting for ${exhibitorName}`}
          />
        )}
      </View>
    </Card>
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
});
