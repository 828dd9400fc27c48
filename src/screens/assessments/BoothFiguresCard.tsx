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

interface BoothFiguresCardProps {
  membership: Membership;
  /** The first is emphasized. */
  totals: { label: string; count: number }[];
  /** Before the first pull, an empty table does not mean a count of 0. */
  areTotalsKnown: boolean;
}

export function BoothFiguresCard({
  membership,
  totals,
  areTotalsKnown,
}: BoothFiguresCardProps): ReactElement {
  const boothLabel = useExhibitorDetail(membership.exhibitorId).data
    ?.boothLabel;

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
        figures={totals.map(({ label, count }, index) => ({
          label,
          value: areTotalsKnown ? formatNumber(count) : '–',
          color: index === 0 ? 'primary' : undefined,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
