import type { JSX } from 'react';
import { useNavigate } from 'react-router';

import { FormDialog } from '../../components/FormDialog';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { AFTER_SAVE } from '../../hooks/useUnsavedChanges';
import { BasicFields } from './BasicFields';
import { fairAdapter } from './fairAdapter';

export function NewFairDialog({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const navigate = useNavigate();
  const { form, isDirty, isSaving, error, save } = useRecordEditor(
    fairAdapter,
    undefined,
    fair => navigate(`/fairs/${fair.id}/overview`, AFTER_SAVE),
  );
  return (
    <FormDialog
      title="New fair"
      submitLabel="Create fair"
      isDirty={isDirty}
      isSaving={isSaving}
      error={error}
      onSubmit={save}
      onClose={onClose}
    >
      <BasicFields control={form.control} />
    </FormDialog>
  );
}
