import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import type { LocalAssessment } from '../../db/assessmentQueries';
import { formatDateTime } from '../../utils/dateFormat';
import { spacing } from '../../utils/theme';
import { OPTIONAL_RATING_NAMES, RATING_LABELS } from './assessmentLabels';
import { FollowUpTag, RatingFigure } from './RatingSummary';

interface AssessmentDetailsProps {
  assessment: LocalAssessment;
  timeZone: string;
  isOwn: boolean;
}

export function AssessmentDetails({
  assessment,
  timeZone,
  isOwn,
}: AssessmentDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { id, recruiterName, createdAt, comment, syncState } = assessment;
  const ratingNames = OPTIONAL_RATING_NAMES.filter(name => assessment[name]);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.author}>
          <AppText variant="row" role="heading" numberOfLines={2}>
            {isOwn ? 'You' : recruiterName}
          </AppText>
          <AppText variant="secondary">
            {formatDateTime(createdAt, timeZone)}
          </AppText>
        </View>
        <FollowUpTag followUp={assessment.followUp} />
        <RatingFigure rating={assessment.overall} />
      </View>
      {comment !== '' && <AppText selectable>{comment}</AppText>}
      {ratingNames.length > 0 && (
        <TagList>
          {ratingNames.map(name => (
            <Tag
              key={name}
              label={`${RATING_LABELS[name]} ${assessment[name]}`}
            />
          ))}
        </TagList>
      )}
      {syncState.status === 'rejected' && (
        <AppText variant="secondary" color="danger">
          Not synced. {syncState.message}
        </AppText>
      )}
      {isOwn && (
        <Button
          label="Edit my assessment"
          icon="create-outline"
          variant="secondary"
          size="compact"
          onPress={() =>
            navigation.navigate('AssessmentEditor', { assessmentId: id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
});
