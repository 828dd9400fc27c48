import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../utils/theme';
import { OWNERSHIP_OPTIONS } from '../assessments/assessmentLabels';
import { ExportPreview } from './ExportPreview';
import { FileSummary } from './FileSummary';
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

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  columns: { paddingVertical: spacing.sm },
});
