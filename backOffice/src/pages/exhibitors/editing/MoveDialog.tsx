import { Autocomplete, type ComboboxItem, Text } from '@mantine/core';
import { groupBy } from 'es-toolkit/array';
import { type JSX, useMemo, useState } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { FormDialog } from '../../../components/FormDialog';
import { showNotice } from '../../../components/Notices';
import type { Exhibitor } from '../exhibitorFields';
import { OccupiedBoothDialog } from './OccupiedBoothDialog';
import { type OccupiedBoothAction, useSaveExhibitor } from './useSaveExhibitor';

const MAX_SUGGESTION_COUNT = 5;

interface MoveDialogProps {
  exhibitor: Exhibitor;
  exhibitors: Exhibitor[];
  onClose: () => void;
}

export function MoveDialog({
  exhibitor,
  exhibitors,
  onClose,
}: MoveDialogProps): JSX.Element {
  const [boothLabel, setBoothLabel] = useState('');
  const save = useSaveExhibitor(exhibitor);
  const occupantsByLabel = useMemo(
    () =>
      groupBy(
        exhibitors.filter(
          ({ id, boothId, isWithdrawn }) =>
            boothId && !isWithdrawn && id !== exhibitor.id,
        ),
        item => item.boothLabel!,
      ),
    [exhibitors, exhibitor.id],
  );

  function describeBooth(label: string): string {
    const names = occupantsByLabel[label]!.map(({ name }) => name);
    return `${label} · ${names.join(', ')}`;
  }

  const searchText = boothLabel.trim().toLowerCase();
  const suggestions = searchText
    ? Object.keys(occupantsByLabel)
        .filter(label =>
          describeBooth(label).toLowerCase().includes(searchText),
        )
        .slice(0, MAX_SUGGESTION_COUNT)
    : [];

  function moveExhibitor(ifOccupied: OccupiedBoothAction): void {
    save.mutate(
      { changes: { boothLabel }, ifOccupied },
      {
        onSuccess: saved => {
          showNotice(
            saved.boothLabel
              ? `${saved.name} is now at booth ${saved.boothLabel}.`
              : `${saved.name} now has no booth.`,
          );
          onClose();
        },
      },
    );
  }

  if (save.error && hasErrorCode(save.error, 'booth_occupied')) {
    return (
      <OccupiedBoothDialog
        message={save.error.message}
        currentBoothLabel={exhibitor.boothLabel}
        onChoose={moveExhibitor}
        onCancel={save.reset}
      />
    );
  }
  return (
    <FormDialog
      title={`Move ${exhibitor.name}`}
      size="md"
      submitLabel="Move"
      isDirty={false}
      isSaving={save.isPending}
      isSubmitDisabled={!searchText}
      error={save.error}
      onSubmit={() => moveExhibitor('refuse')}
      onClose={onClose}
    >
      <Text c="dimmed">
        {exhibitor.boothLabel
          ? `Now at booth ${exhibitor.boothLabel}.`
          : 'It has no booth yet.'}
      </Text>
      <Autocomplete
        data-autofocus
        label="New booth"
        description="Type a booth, or find another exhibitor's booth by its name."
        value={boothLabel}
        data={suggestions}
        filter={({ options }) => options as ComboboxItem[]}
        renderOption={({ option }) => describeBooth(option.value)}
        comboboxProps={{ radius: 'md', shadow: 'md', position: 'top' }}
        onChange={setBoothLabel}
      />
    </FormDialog>
  );
}
