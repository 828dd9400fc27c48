import { Card, Checkbox } from '@mantine/core';
import type { JSX } from 'react';

import { ExpandableTable } from '../../../components/ExpandableTable';
import { FigureCards } from '../../../components/FigureCards';
import { SectionCard } from '../../../components/SectionCard';
import {
  buildSkippedFigure,
  SkippedRowsCard,
} from '../../../components/spreadsheet/SkippedRowsCard';
import { WarningsCallout } from '../../../components/spreadsheet/WarningsCallout';
import { formatCount } from '../../../utils/format';
import { ChangesCard, KeptEditsCard } from './ChangeCards';
import { QuestionsCard } from './QuestionsCard';
import type { ImportChoices, ImportReport } from './useExhibitorImport';

export function ImportFigures({
  report,
}: {
  report: ImportReport;
}): JSX.Element {
  const { createdCount, updatedCount, removedCount, unchangedCount } = report;
  return (
    <FigureCards
      figures={[
        { label: 'New', value: createdCount, icon: 'add', tone: 'match' },
        { label: 'Changed', value: updatedCount, icon: 'create-outline' },
        removedCount > 0
          ? {
              label: 'Removed',
              value: removedCount,
              icon: 'remove',
              tone: 'danger',
            }
          : {
              label: 'Unchanged',
              value: unchangedCount,
              icon: 'checkmark',
              tone: 'neutral',
            },
        buildSkippedFigure(report.skippedRows),
      ]}
    />
  );
}

interface ImportFindingsProps {
  report: ImportReport;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The parts of a dry run's report, with those that need a decision first. */
export function ImportFindings({
  report,
  choices,
  onChange,
}: ImportFindingsProps): JSX.Element {
  return (
    <>
      {report.questions.length > 0 && (
        <QuestionsCard
          questions={report.questions}
          answers={choices.answers}
          onChange={answers => onChange({ answers })}
        />
      )}
      <WarningsCallout warnings={report.warnings} />
      {(report.missingCount > 0 || choices.removeMissing) && (
        <Card>
          <Checkbox
            label={`Remove ${formatCount(report.missingCount, 'missing exhibitor')}`}
            description="Those that this file lacks or skips leave the app, and their upcoming interviews are canceled."
            checked={choices.removeMissing}
            onChange={({ currentTarget: { checked } }) =>
              onChange({ removeMissing: checked })
            }
          />
        </Card>
      )}
      <SkippedRowsCard
        rows={report.skippedRows}
        acceptedStatuses={choices.acceptedStatuses}
        onChange={onChange}
      />
      {report.mergedRows.length > 0 && (
        <SectionCard
          title="Repeated rows"
          description="Each of these becomes one exhibitor. To keep rows apart, give them different names."
        >
          <ExpandableTable
            headers={['Exhibitor', 'Rows']}
            items={report.mergedRows}
            renderCells={({ name, rows }) => [name, rows.join(', ')]}
          />
        </SectionCard>
      )}
      {report.keptEdits.length > 0 && (
        <KeptEditsCard edits={report.keptEdits} />
      )}
      {report.changes.length > 0 && <ChangesCard changes={report.changes} />}
    </>
  );
}
