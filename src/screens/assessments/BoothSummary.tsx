import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Membership } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SummaryFigures } from '../../components/SummaryFigures';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { spacing } from '../../utils/theme';
import { useExhibitorDetail } from '../exhibitors/useExhibitorDetail';
import { FOLLOW_UP_LABELS } from './assessmentLabels';
import { countByFollowUp } from './candidateFilter';
import type { Candidate } from './candidates';
import { useHasPulledAssessments } from './useAssessmentQueries';

interface BoothSummaryProps {
  membership: Membership;
  candidates: Candidate[];
}

export function BoothSummary({
  membership,
  candidates,
}: BoothSummaryProps): ReactElement {
  const boothLabel = useExhibitorDetail(membership.exhibitorId).data
    ?.boothLabel;
  const { data: hasPulled } = useHasPulledAssessments(membership.exhibitorId);

  // Before the first pull, an empty table does not mean a count of 0.
  function formatTotal(count: number): string {
    return hasPulled || candidates.length > 0 ? formatNumber(count) : '–';
  }

  const followUpFigures = (['interview', 'maybe'] as const).map(followUp => ({
    label: FOLLOW_UP_LABELS[followUp],
    value: formatTotal(countByFollowUp(candidates, followUp)),
  }));

  return (
    <Card style={styles.card}>
      <AppText variant="overline" numberOfLines={3}>
        {joinDetails(
          membership.exhibitorName,
          boothLabel && `Booth ${boothLabel}`,
        )}
      </AppText>
      <SummaryFigures
        align="start"
        figures={[
          {
            label: 'Met',
            value: formatTotal(candidates.length),
            color: 'primary',
          },
          ...followUpFigures,
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
