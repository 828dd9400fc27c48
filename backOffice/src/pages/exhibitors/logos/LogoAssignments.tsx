import { Button, Progress, SimpleGrid, Stack } from '@mantine/core';
import { keyBy, sortBy } from 'es-toolkit/array';
import { type JSX, useMemo, useState } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { showNotice } from '../../../components/Notices';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { formatCount } from '../../../utils/format';
import { type Exhibitor, formatNameWithLocation } from '../exhibitorFields';
import { LogoCard } from './LogoCard';
import { useLogoUploads } from './useLogoUploads';

interface LogoAssignmentsProps {
  files: File[];
  /** For each file, the exhibitor that its name refers to. */
  matchedIds: (string | null)[];
  exhibitors: Exhibitor[];
  onClose: () => void;
}

export function LogoAssignments({
  files,
  matchedIds,
  exhibitors,
  onClose,
}: LogoAssignmentsProps): JSX.Element {
  const [exhibitorIds, setExhibitorIds] = useState(matchedIds);
  const { outcomes, mutation } = useLogoUploads();
  const exhibitorsById = useMemo(
    () => keyBy(exhibitors, ({ id }) => id),
    [exhibitors],
  );
  const options = useMemo(() => {
    const assignedIds = new Set(exhibitorIds);
    return exhibitors
      .filter(({ id, isWithdrawn }) => !isWithdrawn && !assignedIds.has(id))
      .map(item => ({ value: item.id, label: formatNameWithLocation(item) }));
  }, [exhibitors, exhibitorIds]);

  const items = files.map((file, index) => {
    const exhibitorId = exhibitorIds[index];
    const exhibitor = exhibitorId ? exhibitorsById[exhibitorId] : undefined;
    return { file, index, exhibitor, outcome: outcomes.get(file) };
  });
  const assignments = items.flatMap(({ file, exhibitor }) =>
    exhibitor ? [{ file, exhibitor }] : [],
  );
  const unsavedAssignments = assignments.filter(
    ({ file }) => !outcomes.get(file)?.isSaved,
  );
  const finishedCount = assignments.filter(({ file }) =>
    outcomes.has(file),
  ).length;
  const failedCount = unsavedAssignments.filter(({ file }) =>
    outcomes.has(file),
  ).length;
  useUnsavedChanges(unsavedAssignments.length > 0);
  // The files that need attention come first, but none moves during the upload.
  const sortedItems = sortBy(items, [
    ({ outcome }) => Number(mutation.isPending || outcome?.isSaved !== false),
    ({ index }) => Number(Boolean(matchedIds[index])),
  ]);

  function uploadLogos(): void {
    mutation.mutate(unsavedAssignments, {
      onSuccess: isComplete => {
        if (isComplete) {
          showNotice(`${formatCount(assignments.length, 'logo')} saved.`);
          onClose();
        }
      },
    });
  }

  const summary =
    failedCount > 0
      ? `${formatCount(failedCount, 'logo')} could not be saved.`
      : `${assignments.length} of ${formatCount(files.length, 'file')} matched.`;
  const progress = (
    <Stack gap={4} pr="md">
      Uploading {finishedCount} of {assignments.length}…
      <Progress
        aria-label="Upload"
        value={(finishedCount / assignments.length) * 100}
      />
    </Stack>
  );

  return (
    <Stack>
      <SimpleGrid minColWidth="19rem" spacing="sm">
        {sortedItems.map(({ file, index, exhibitor, outcome }) => (
          <LogoCard
            key={index}
            file={file}
            exhibitor={exhibitor}
            options={options}
            outcome={outcome}
            isLocked={mutation.isPending}
            onAssign={id =>
              setExhibitorIds(
                exhibitorIds.map((otherId, otherIndex) =>
                  otherIndex === index ? id : otherId,
                ),
              )
            }
          />
        ))}
      </SimpleGrid>
      <ActionBar status={mutation.isPending ? progress : summary} error={null}>
        <Button
          variant="default"
          disabled={mutation.isPending}
          onClick={onClose}
        >
          {mutation.isIdle ? 'Cancel' : 'Close'}
        </Button>
        <Button
          disabled={unsavedAssignments.length === 0}
          loading={mutation.isPending}
          onClick={uploadLogos}
        >
          Upload {formatCount(unsavedAssignments.length, 'logo')}
        </Button>
      </ActionBar>
    </Stack>
  );
}
