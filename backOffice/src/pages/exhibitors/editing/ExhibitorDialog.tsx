import type { JSX } from 'react';

import { FormDialog } from '../../../components/FormDialog';
import { showNotice } from '../../../components/Notices';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import type { Exhibitor } from '../exhibitorFields';
import { ExhibitorInputs } from './ExhibitorInputs';
import { LogoEditor } from './LogoEditor';
import { OccupiedBoothDialog } from './OccupiedBoothDialog';
import { useExhibitorAdapter } from './useExhibitorAdapter';

interface ExhibitorDialogProps {
  /** Undefined to add an exhibitor. */
  exhibitor: Exhibitor | undefined;
  exhibitors: Exhibitor[];
  onClose: () => void;
}

export function ExhibitorDialog({
  exhibitor,
  exhibitors,
  onClose,
}: ExhibitorDialogProps): JSX.Element {
  const { adapter, occupiedBoothPrompt } = useExhibitorAdapter();
  const editor = useRecordEditor(adapter, exhibitor, ({ name }) => {
    showNotice(`${name} is saved.`);
    onClose();
  });

  return (
    <>
      <FormDialog
        title={exhibitor ? `Edit ${exhibitor.name}` : 'Add exhibitor'}
        size="xl"
        submitLabel="Save"
        isDirty={editor.isDirty}
        isSaving={editor.isSaving}
        error={editor.error}
        onSubmit={editor.save}
        onClose={onClose}
      >
        {exhibitor && <LogoEditor exhibitor={exhibitor} />}
        <ExhibitorInputs form={editor.form} exhibitors={exhibitors} />
      </FormDialog>
      {occupiedBoothPrompt && (
        <OccupiedBoothDialog
          prompt={occupiedBoothPrompt}
          currentBoothLabel={exhibitor?.boothLabel}
        />
      )}
    </>
  );
}
