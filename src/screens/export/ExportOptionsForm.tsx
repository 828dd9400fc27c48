import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../utils/theme';
import { OWNERSHIP_OPTIONS } from '../assessments/assessmentLabels';
import { ExportPreview } from './ExportPreview';
import { FileSummary } from './FileSummary';
import { OmissionNotices } from './OmissionNotices';
import type { AssessmentExportState } from './useAssessmentExport';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'Assessments · CSV' },
  { value: 'xlsx', label: 'Candidates · Excel' },
] as const;

const FLAG_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Flagged only' },
];

export function ExportOptionsForm({
  state,
}: {
  state: AssessmentExportState;
}): ReactElement {
  const { options, updateOptions, rows = [] } = state;

  return (
    <View style={styles.form}>
      <FileSummary state={state} />
      <OmissionNotices state={state} />
      <SegmentedControl
        label="Type of file"
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={format => updateOptions({ format })}
      />
      {state.hasTeam && (
        <SegmentedControl
          label="Whose assessments"
          options={OWNERSHIP_OPTIONS}
          value={options.ownership}
          onChange={ownership => updateOptions({ ownership })}
        />
      )}
      <SegmentedControl
        label="Which assessments"
        options={FLAG_OPTIONS}
        value={options.isFlaggedOnly}
        onChange={isFlaggedOnly => updateOptions({ isFlaggedOnly })}
      />
      {options.format === 'csv' && (
        <Card style={styles.columns}>
          <SwitchRow
            label="Add contact details"
            description="Contact, certification area, résumé link and recruiter"
            isOn={options.hasDetailColumns}
            onChange={hasDetailColumns => updateOptions({ hasDetailColumns })}
          />
        </Card>
      )}
      {rows.length > 0 && <ExportPreview rows={rows} format={options.format} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  columns: { paddingVertical: spacing.sm },
});
