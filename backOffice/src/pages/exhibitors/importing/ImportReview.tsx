import { Button, Card, FileButton, Group, Loader, Stack } from '@mantine/core';
import { type JSX, useState } from 'react';

import { ApiError, getErrorMessage, hasErrorCode } from '../../../api/ApiError';
import { ActionBar } from '../../../components/ActionBar';
import { EmptyState } from '../../../components/EmptyState';
import { showNotice } from '../../../components/Notices';
import { PageHeader } from '../../../components/PageHeader';
import { ListSkeleton } from '../../../components/QueryContent';
import { SpreadsheetOptions } from '../../../components/spreadsheet/SpreadsheetOptions';
import { DEFAULT_SPREADSHEET_SETTINGS } from '../../../components/spreadsheet/spreadsheetSettings';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { formatCount } from '../../../utils/format';
import { ImportFigures, ImportFindings } from './ImportFindings';
import {
  IMPORT_FIELDS,
  type ImportChoices,
  type ImportReport,
  useExhibitorImport,
} from './useExhibitorImport';

const DEFAULT_CHOICES: ImportChoices = {
  settings: DEFAULT_SPREADSHEET_SETTINGS,
  acceptedStatuses: [],
  answers: {},
  removeMissing: false,
};

interface ImportReviewProps {
  uploadId: string;
  file: File;
  onFileChange: (file: File) => void;
  onClose: () => void;
}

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
  file,
  onFileChange,
  onClose,
}: ImportReviewProps): JSX.Element {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  useUnsavedChanges(choices !== DEFAULT_CHOICES);
  const { layout, hasColumns, preview, confirmation } = useExhibitorImport(
    uploadId,
    file,
    choices,
  );
  const isReading = layout.isFetching || preview.isFetching;
  const report = hasColumns ? preview.data : undefined;
  const readError = layout.error ?? (hasColumns ? preview.error : null);
  const isConnectionError =
    readError instanceof ApiError && (readError.status ?? 500) >= 500;
  const isReady =
    report &&
    !isReading &&
    !preview.isPlaceholderData &&
    countOpenQuestions(report) === 0;

  function importList(): void {
    confirmation.mutate(undefined, {
      onSuccess: ({ createdCount, updatedCount, removedCount }) => {
        showNotice(
          `Imported: ${createdCount} new, ${updatedCount} changed, ${removedCount} removed.`,
        );
        onClose();
      },
    });
  }

  const status =
    isReading || confirmation.isPending ? (
      <Group gap="xs">
        <Loader size="xs" />
        {isReading ? 'Checking the file…' : 'Importing…'}
      </Group>
    ) : (
      ((report && describePreview(report)) ?? 'Nothing is saved yet.')
    );

  return (
    <>
      <PageHeader
        title="Import exhibitors"
        description={file.name}
        actions={
          <FileButton
            inputProps={{ 'aria-label': 'Exhibitor list' }}
            onChange={nextFile => nextFile && onFileChange(nextFile)}
          >
            {props => (
              <Button
                variant="default"
                disabled={confirmation.isPending}
                {...props}
              >
                Choose another file
              </Button>
            )}
          </FileButton>
        }
      />
      <Stack>
        {readError && (
          <Card role="alert">
            <EmptyState
              icon={
                isConnectionError ? 'cloud-offline-outline' : 'document-outline'
              }
              tone="danger"
              title={
                isConnectionError
                  ? "The file wasn't checked"
                  : "This file can't be imported yet"
              }
              message={getErrorMessage(readError)}
              action={
                isConnectionError && (
                  <Button
                    variant="default"
                    onClick={() =>
                      (layout.isError ? layout : preview).refetch()
                    }
                  >
                    Try again
                  </Button>
                )
              }
            />
          </Card>
        )}
        {report && <ImportFigures report={report} />}
        {(layout.data || hasErrorCode(layout.error, 'unknown_encoding')) && (
          <SpreadsheetOptions
            fields={IMPORT_FIELDS}
            layout={layout.data}
            ignoredColumns={report?.ignoredColumns}
            settings={choices.settings}
            onChange={settings =>
              setChoices({ ...choices, settings, answers: {} })
            }
          />
        )}
        {report ? (
          <ImportFindings
            report={report}
            choices={choices}
            onChange={setChoices}
          />
        ) : (
          isReading && <ListSkeleton />
        )}
        <ActionBar status={status} error={confirmation.error}>
          <Button
            variant="default"
            disabled={confirmation.isPending}
            onClick={onClose}
          >
            Cancel
          </Button>
          <Button
            disabled={!isReady}
            loading={confirmation.isPending}
            onClick={importList}
          >
            Import
          </Button>
        </ActionBar>
      </Stack>
    </>
  );
}
