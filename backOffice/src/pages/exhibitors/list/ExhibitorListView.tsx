import { Button, Card, FileButton, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { type JSX, useState } from 'react';

import { api, getData } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { FileDrop } from '../../../components/FileDrop';
import { Icon } from '../../../components/Icon';
import { showErrorNotice } from '../../../components/Notices';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { useFair } from '../../../hooks/useFair';
import { formatCount } from '../../../utils/format';
import { saveFile } from '../../../utils/saveFile';
import { ExhibitorDialog } from '../editing/ExhibitorDialog';
import { MoveDialog } from '../editing/MoveDialog';
import { useExhibitorList } from '../exhibitorApi';
import { ExhibitorBrowser, type RowDialog } from './ExhibitorBrowser';

type Dialog = { type: 'add' } | RowDialog;

interface ExhibitorListViewProps {
  onListFile: (file: File) => void;
  onLogoFiles: (files: File[]) => void;
}

export function ExhibitorListView({
  onListFile,
  onLogoFiles,
}: ExhibitorListViewProps): JSX.Element {
  const fair = useFair();
  const query = useExhibitorList(fair.id);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const download = useMutation({
    meta: { isReadOnly: true },
    mutationFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/exhibitors/export', {
          params: { path: { fair_id: fair.id } },
          parseAs: 'blob',
        }),
      ),
    onSuccess: workbook => saveFile(workbook, `${fair.name} exhibitors.xlsx`),
    onError: showErrorNotice,
  });
  const exhibitors = query.data ?? [];
  const listedCount = exhibitors.filter(item => !item.isWithdrawn).length;
  const selectedExhibitor =
    dialog && dialog.type !== 'add'
      ? exhibitors.find(({ id }) => id === dialog.exhibitorId)
      : undefined;

  function routeDroppedFiles(files: File[]): void {
    if (files.some(file => file.type.startsWith('image/'))) {
      onLogoFiles(files);
    } else if (files[0]) {
      onListFile(files[0]);
    }
  }

  const addButton = (
    <Button
      variant="default"
      leftSection={<Icon name="add" />}
      onClick={() => setDialog({ type: 'add' })}
    >
      Add exhibitor
    </Button>
  );
  const actions = (
    <>
      <Button
        variant="default"
        leftSection={<Icon name="download-outline" />}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        Download
      </Button>
      <FileButton
        multiple
        accept="image/png,image/jpeg"
        inputProps={{ 'aria-label': 'Logo files' }}
        onChange={files => files.length > 0 && onLogoFiles(files)}
      >
        {props => (
          <Button
            variant="default"
            leftSection={<Icon name="images-outline" />}
            {...props}
          >
            Add logos
          </Button>
        )}
      </FileButton>
      {addButton}
      <FileButton
        inputProps={{ 'aria-label': 'Exhibitor list' }}
        onChange={file => file && onListFile(file)}
      >
        {props => (
          <Button leftSection={<Icon name="cloud-upload-outline" />} {...props}>
            Import list
          </Button>
        )}
      </FileButton>
    </>
  );

  return (
    <>
      <PageHeader
        title="Exhibitors"
        description={
          exhibitors.length > 0 &&
          `${formatCount(listedCount, 'exhibitor')}. Drop a list or logos on this page.`
        }
        actions={exhibitors.length > 0 && actions}
      />
      <QueryContent query={query}>
        {items =>
          items.length > 0 ? (
            <ExhibitorBrowser exhibitors={items} onOpenDialog={setDialog} />
          ) : (
            <Card>
              <Stack align="stretch">
                <FileDrop
                  label="Drop your exhibitor list, or choose a file"
                  hint="XLSX or CSV. Your registration export works as it is, and you check everything before it is saved."
                  onDrop={([file]) => onListFile(file)}
                />
                <Stack align="center" gap="xs">
                  <Text size="sm" c="dimmed">
                    No exhibitors yet, and no list?
                  </Text>
                  {addButton}
                </Stack>
              </Stack>
            </Card>
          )
        }
      </QueryContent>
      {exhibitors.length > 0 && !dialog && (
        <Dropzone.FullScreen
          aria-hidden
          activateOnKeyboard={false}
          onDrop={routeDroppedFiles}
        >
          <EmptyState
            icon="cloud-upload-outline"
            title="Drop a list or logos"
            message="You check everything before it is saved."
          />
        </Dropzone.FullScreen>
      )}
      {dialog && dialog.type !== 'move' && (
        <ExhibitorDialog
          exhibitor={selectedExhibitor}
          exhibitors={exhibitors}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.type === 'move' && selectedExhibitor && (
        <MoveDialog
          exhibitor={selectedExhibitor}
          exhibitors={exhibitors}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
