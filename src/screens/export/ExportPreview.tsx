import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatCount } from '../../utils/formatCount';
import { colors, spacing } from '../../utils/theme';
import { FOLLOW_UP_LABELS } from '../assessments/assessmentLabels';
import type { FileRow } from './exportFile';
import type { ExportFormat } from './exportOptions';

const PREVIEW_ROW_COUNT = 3;

const ROW_DESCRIPTIONS: Record<ExportFormat, string> = {
  csv: 'Each has the name, code, four ratings, follow-up, comment and time.',
  xlsx: 'One row per person, for your applicant system: e-mail, phone, university, certification, grades, résumé link, average, follow-up, interview and all comments.',
};

export function ExportPreview({
  rows,
  format,
}: {
  rows: FileRow[];
  format: ExportFormat;
}): ReactElement {
  const hiddenRowCount = rows.length - PREVIEW_ROW_COUNT;

  return (
    <Card style={styles.card}>
      <AppText variant="overline" role="heading">
        In the file
      </AppText>
      {rows.slice(0, PREVIEW_ROW_COUNT).map(row => (
        <View key={row.id} accessible style={styles.row}>
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {row.name}
          </AppText>
          <AppText variant="secondary">
            {row.followUp !== 'none' && `${FOLLOW_UP_LABELS[row.followUp]} · `}
            {row.rating} of 5
          </AppText>
        </View>
      ))}
      <AppText variant="secondary">
        {hiddenRowCount > 0 &&
          `And ${formatCount(hiddenRowCount, 'more row')}. `}
        {ROW_DESCRIPTIONS[format]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  name: { flex: 1 },
});
