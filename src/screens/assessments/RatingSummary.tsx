import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import type { FollowUpDecision } from '../../db/assessmentContent';
import { spacing } from '../../utils/theme';
import { FOLLOW_UP_LABELS, FOLLOW_UP_TONES } from './assessmentLabels';

export function RatingFigure({ rating }: { rating: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} of 5`}
      style={styles.figure}
    >
      <Icon name="star" size={16} color="star" />
      <AppText variant="section">{rating}</AppText>
    </View>
  );
}

/** Renders nothing for a candidate with no flag. */
export function FollowUpTag({
  followUp,
}: {
  followUp: FollowUpDecision;
}): ReactNode {
  return (
    followUp !== 'none' && (
      <Tag
        label={FOLLOW_UP_LABELS[followUp]}
        tone={FOLLOW_UP_TONES[followUp]}
      />
    )
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
