import { Autocomplete, type ComboboxItem, Text } from '@mantine/core';
import { groupBy } from 'es-toolkit/array';
import { type JSX, useMemo } from 'react';
import { useController } from 'react-hook-form';

import { FormDialog } from '../../../components/FormDialog';
import { showNotice } from '../../../components/Notices';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import type { Exhibitor } from '../exhibitorFields';
import { OccupiedBoothDialog } from './OccupiedBoothDialog';
import { useExhibitorAdapter } from './useExhibitorAdapter';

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
  const { adapter, occupiedBoothPrompt } = useExhibitorAdapter();
  const editor = useRecordEditor(
    {
      ...adapter,
      convertToValues: record => ({
        ...adapter.convertToValues(record),
        boothLabel: '',
      }),
    },
    exhibitor,
    saved => {
      showNotice(
        saved.boothLabel
          ? `${saved.name} is now at booth ${saved.boothLabel}.`
          : `${saved.name} now has no booth.`,
      );
      onClose();
    },
  );
  const { field, fieldState } = useController({
    control: editor.form.control,
    name: 'boothLabel',
  });
  const boothLabel = field.value;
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

  if (occupiedBoothPrompt) {
    return (
      <OccupiedBoothDialog
        prompt={occupiedBoothPrompt}
        currentBoothLabel={exhibitor.boothLabel}
      />
    );
  }
  return (
    <FormDialog
      title={`Move ${exhibitor.name}`}
      size="md"
      submitLabel="Move"
      isDirty={false}
      isSaving={editor.isSaving}
      isSubmitDisabled={!searchText}
      error={editor.error}
      onSubmit={editor.save}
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
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormDialog>
  );
}
