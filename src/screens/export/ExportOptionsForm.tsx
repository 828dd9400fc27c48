import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { OWNERSHIP_OPTIONS } from '../assessments/assessmentLabels';
import { ExportPreview } from './ExportPreview';
import type { AssessmentExportState } from './useAssessmentExport';

const FLAG_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Flagged only' },
];

export function ExportOptionsForm({
  state,
}: {
  state: AssessmentExportState;
}): ReactElement {
  const { options, setOptions, rows = [] } = state;

  return (
    <View style={styles.form}>
      <FileSummary state={state} />
      <SegmentedControl
        label="Which assessments"
        options={FLAG_OPTIONS}
        value={options.isFlaggedOnly}
        onChange={isFlaggedOnly => setOptions({ ...options, isFlaggedOnly })}
      />
      {state.hasTeam && (
        <SegmentedControl
          label="Whose assessments"
          options={OWNERSHIP_OPTIONS}
          value={options.ownership}
          onChange={ownership =>
            setOptions({
              ...options,
              ownership,
              hasDetailColumns: ownership === 'team',
            })
          }
        />
      )}
      <Card style={styles.columns}>
        <SwitchRow
          label="Add contact details"
          description="Contact, certification area, résumé link and recruiter"
          isOn={options.hasDetailColumns}
          onChange={hasDetailColumns =>
            setOptions({ ...options, hasDetailColumns })
          }
        />
      </Card>
      {rows.length > 0 && <ExportPreview rows={rows} />}
    </View>
  );
}

function FileSummary({
  state: { rows, fileName, options },
}: {
  state: AssessmentExportState;
}): ReactElement {
  const rowCount = rows?.length;
  const emptyMessage = options.isFlaggedOnly
    ? 'No assessment is flagged Interview or Maybe.'
    : 'Save an assessment first.';

  return (
    <Card style={styles.summary}>
      <IconBadge
        icon="document-text"
        size={56}
        tone={rowCount ? 'primary' : 'neutral'}
      />
      <View role="status" style={styles.summaryText}>
        {rowCount === undefined ? (
          <Skeleton width="60%" height={24} />
        ) : (
          <>
            <AppText variant="figure">
              {rowCount > 0
                ? formatCount(rowCount, 'assessment')
                : 'Nothing to export.'}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {rowCount > 0 ? fileName : emptyMessage}
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1, gap: spacing.xxs },
  columns: { paddingVertical: spacing.sm },
});
