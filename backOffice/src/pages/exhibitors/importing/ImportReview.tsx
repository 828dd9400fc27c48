import type { JSX } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { showNotice } from '../../../components/Notices';
import {
  ImportFrame,
  type UploadProps,
} from '../../../components/spreadsheet/ImportFrame';
import { useImportChoices } from '../../../components/spreadsheet/useImportChoices';
import { formatCount } from '../../../utils/format';
import { ImportFigures, ImportFindings } from './ImportFindings';
import {
  type ImportChoices,
  type ImportReport,
  useExhibitorImport,
} from './useExhibitorImport';

function countOpenQuestions(report: ImportReport): number {
  return report.questions.filter(({ answer }) => answer === null).length;
}

function describePreview(report: ImportReport): string {
  const questionCount = countOpenQuestions(report);
  if (questionCount > 0) {
    return `Answer ${formatCount(questionCount, 'question')} first.`;
  }
  return report.changes.length > 0
    ? `${formatCount(report.changes.length, 'change')}. Nothing is saved yet.`
    : 'This file changes nothing.';
}

export function ImportReview({
  uploadId,
  ...upload
}: UploadProps): JSX.Element {
  const [choices, changeChoices] = useImportChoices<ImportChoices>({
    answers: {},
    removeMissing: false,
  });
  const exhibitorImport = useExhibitorImport(uploadId, upload.file, choices);
  const { preview, report, confirmation } = exhibitorImport;

  function importList(): void {
    confirmation.mutate(undefined, {
      onSuccess: ({ createdCount, updatedCount, removedCount }) => {
        showNotice(
          `Imported: ${createdCount} new, ${updatedCount} changed, ${removedCount} removed.`,
        );
        upload.onClose();
      },
      onError: error => {
        // The fair changed after the preview.
        if (hasErrorCode(error, 'unanswered_questions')) {
          void preview.refetch();
        }
      },
    });
  }

  return (
    <ImportFrame
      {...upload}
      title="Import exhibitors"
      fileLabel="Exhibitor list"
      spreadsheetImport={exhibitorImport}
      settings={choices.settings}
      onSettingsChange={settings => changeChoices({ settings, answers: {} })}
      summary={report && describePreview(report)}
      confirmLabel="Import"
      canConfirm={report !== undefined && countOpenQuestions(report) === 0}
      onConfirm={importList}
      figures={report && <ImportFigures report={report} />}
    >
      {report && (
        <ImportFindings
          report={report}
          choices={choices}
          onChange={changeChoices}
        />
      )}
    </ImportFrame>
  );
}
