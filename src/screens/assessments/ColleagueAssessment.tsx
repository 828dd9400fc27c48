import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Tag } from '../../components/Tag';
import type { LocalAssessment } from '../../db/assessmentRepository';
import { RATING_VALUES } from '../../utils/assessmentSchema';
import { formatDateTime } from '../../utils/dateFormat';
import { spacing } from '../../utils/theme';
import {
  FOLLOW_UP_LABELS,
  FOLLOW_UP_TONES,
  RATING_LABELS,
} from './assessmentLabels';
import { CandidateCard } from './CandidateCard';
import { useRecruitingContext } from './useRecruitingContext';

const RATING_NAMES = [
  'overall',
  'communication',
  'knowledge',
  'professionalism',
] as const;

interface ColleagueAssessmentProps {
  header: ReactNode;
  assessment: LocalAssessment;
}

export function ColleagueAssessment({
  header,
  assessment,
}: ColleagueAssessmentProps): ReactElement {
  const { timeZone } = useRecruitingContext(assessment.fairId);

  return (
    <ScrollScreen header={header}>
      <CandidateCard candidate={assessment} />
      <Card>
        {RATING_NAMES.map(name => (
          <View key={name} style={styles.row}>
            <AppText variant={name === 'overall' ? 'row' : 'body'}>
              {RATING_LABELS[name]}
            </AppText>
            <RatingStars rating={assessment[name]} />
          </View>
        ))}
        <View style={styles.row}>
          <AppText>Follow-up</AppText>
          <Tag
            label={FOLLOW_UP_LABELS[assessment.followUp]}
            tone={FOLLOW_UP_TONES[assessment.followUp]}
          />
        </View>
      </Card>
      {assessment.comment !== '' && (
        <Card>
          <AppText variant="section" headingLevel={2}>
            Comment
          </AppText>
          <AppText selectable>{assessment.comment}</AppText>
        </Card>
      )}
      <AppText variant="secondary" align="center">
        Assessed by {assessment.recruiterName} on{' '}
        {formatDateTime(assessment.createdAt, timeZone)}. Only they can change
        it.
      </AppText>
    </ScrollScreen>
  );
}

function RatingStars({ rating }: { rating: number | null }): ReactElement {
  if (rating === null) {
    return <AppText variant="secondary">Not rated</AppText>;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of 5`}
      style={styles.stars}
    >
      {RATING_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          color={value <= rating ? 'star' : 'controlBorder'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stars: { flexDirection: 'row', gap: spacing.xxs },
});
