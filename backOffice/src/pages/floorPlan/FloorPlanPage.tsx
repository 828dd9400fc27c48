import { Button, Card, FileButton, Skeleton, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type JSX, useRef } from 'react';
import { Link } from 'react-router';

import { api, getData } from '../../api/client';
import { Callout, ErrorCallout } from '../../components/Callout';
import { confirmAction } from '../../components/ConfirmDialog';
import { FileDrop } from '../../components/FileDrop';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFair } from '../../hooks/useFair';
import { PageChoiceDialog } from './PageChoiceDialog';
import { PlanEditor } from './PlanEditor';
import { usePlanFiles } from './usePlanFiles';

interface UploadButtonProps {
  label: string;
  isDisabled: boolean;
  onUpload: (file: File) => void;
}

function UploadButton({
  label,
  isDisabled,
  onUpload,
}: UploadButtonProps): JSX.Element {
  const resetRef = useRef<() => void>(null);

  function handleChange(file: File | null): void {
    if (file) {
      onUpload(file);
    }
    // Otherwise choosing the same file again fires no event.
    resetRef.current?.();
  }

  return (
    <FileButton resetRef={resetRef} onChange={handleChange}>
      {props => (
        <Button variant="default" disabled={isDisabled} {...props}>
          {label}
        </Button>
      )}
    </FileButton>
  );
}

export function FloorPlanPage(): JSX.Element {
  const fair = useFair();
  const layoutQuery = useQuery({
    queryKey: ['layout', fair.id],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/layout', {
          params: { path: { fair_id: fair.id } },
        }),
      ),
  });
  const plan = layoutQuery.data?.plan;
  const files = usePlanFiles(plan?.version ?? 0);

  async function replacePlan(file: File): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace the floor plan?',
      message: `Phones get ${file.name} at once. Pins move to the booth numbers that a PDF prints; the others stay where they are.`,
      confirmLabel: 'Replace',
    });
    if (isConfirmed) {
      files.uploadPlan(file);
    }
  }

  const notices = (
    <>
      {plan && files.isPending && <Callout>Reading the file…</Callout>}
      {!files.pageChoice && <ErrorCallout error={files.error} />}
      {files.warnings.map(warning => (
        <Callout key={warning} tone="warning">
          {warning}
        </Callout>
      ))}
      {layoutQuery.data?.booths.length === 0 && (
        <Callout
          action={
            <Button component={Link} to="../exhibitors" variant="default">
              Add exhibitors
            </Button>
          }
        >
          No exhibitor has a booth yet, so there is nothing to pin.
        </Callout>
      )}
    </>
  );
  const fileActions = (
    <>
      <UploadButton
        label="Import coordinates"
        isDisabled={files.isPending}
        onUpload={files.importCoordinates}
      />
      <UploadButton
        label="Replace plan"
        isDisabled={files.isPending}
        onUpload={replacePlan}
      />
    </>
  );

  return (
    <>
      {!plan && (
        <PageHeader
          title="Floor plan"
          description="Job seekers find each booth by its pin."
        />
      )}
      <QueryContent
        query={layoutQuery}
        skeleton={<Skeleton height="60dvh" radius="lg" />}
      >
        {layout =>
          layout.plan ? (
            <PlanEditor
              // After an import, the prompt starts at the first booth that still has no pin.
              key={`${fair.id}:${files.importCount}`}
              layout={layout}
              plan={layout.plan}
              isLocked={files.isPending}
              fileActions={fileActions}
              notices={notices}
            />
          ) : (
            <Stack gap="xs">
              {notices}
              <Card>
                <FileDrop
                  label="Drop the venue's floor plan here, or choose a file"
                  hint="PDF, PNG or JPEG, up to 25 MB. Booth numbers in a PDF's text are pinned for you."
                  icon="map-outline"
                  progressMessage={
                    files.isPending ? 'Reading the plan…' : undefined
                  }
                  onDrop={([file]) => files.uploadPlan(file)}
                />
              </Card>
            </Stack>
          )
        }
      </QueryContent>
      {files.pageChoice && (
        <PageChoiceDialog choice={files.pageChoice} files={files} />
      )}
    </>
  );
}
