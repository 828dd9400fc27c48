import { Button, Card, FileButton, Group, Loader, Stack } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { ApiError, getErrorMessage, hasErrorCode } from '../../api/ApiError';
import { ActionBar } from '../ActionBar';
import { EmptyState } from '../EmptyState';
import { PageHeader } from '../PageHeader';
import { ListSkeleton } from '../QueryContent';
import { SpreadsheetOptions } from './SpreadsheetOptions';
import type { SpreadsheetSettings } from './spreadsheetSettings';
import type { SpreadsheetImport } from './useSpreadsheetImport';

export interface UploadProps {
  uploadId: string;
  file: File;
  onFileChange: (file: File) => void;
  onClose: () => void;
}

interface ImportFrameProps extends Omit<UploadProps, 'uploadId'> {
  title: string;
  fileLabel: string;
  spreadsheetImport: SpreadsheetImport<{ ignoredColumns: string[] }>;
  settings: SpreadsheetSettings;
  onSettingsChange: (settings: SpreadsheetSettings) => void;
  /** What confirming would do, shown beside the buttons. */
  summary: string | undefined;
  confirmLabel: string;
  canConfirm: boolean;
  onConfirm: () => void;
  figures: ReactNode;
  /** The findings of the dry run. */
  children: ReactNode;
}

/** The page on which an organizer checks a file before it is imported. */
export function ImportFrame({
  title,
  fileLabel,
  file,
  spreadsheetImport,
  settings,
  onSettingsChange,
  summary,
  confirmLabel,
  canConfirm,
  onConfirm,
  onFileChange,
  onClose,
  figures,
  children,
}: ImportFrameProps): JSX.Element {
  const { fields, layout, hasColumns, preview, report, confirmation } =
    spreadsheetImport;
  const isReading = layout.isFetching || preview.isFetching;
  const readError = layout.error ?? (hasColumns ? preview.error : null);
  const isConnectionError =
    readError instanceof ApiError && (readError.status ?? 500) >= 500;
  const isReady = canConfirm && !isReading && !preview.isPlaceholderData;

  const status =
    isReading || confirmation.isPending ? (
      <Group gap="xs">
        <Loader size="xs" />
        {isReading ? 'Checking the file…' : 'Importing…'}
      </Group>
    ) : (
      (summary ?? 'Nothing is saved yet.')
    );

  return (
    <>
      <PageHeader
        title={title}
        description={file.name}
        actions={
          <FileButton
            inputProps={{ 'aria-label': fileLabel }}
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
        {figures}
        {(layout.data || hasErrorCode(layout.error, 'unknown_encoding')) && (
          <SpreadsheetOptions
            fields={fields}
            layout={layout.data}
            ignoredColumns={report?.ignoredColumns}
            settings={settings}
            onChange={onSettingsChange}
          />
        )}
        {report ? children : isReading && <ListSkeleton />}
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
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </ActionBar>
      </Stack>
    </>
  );
}
