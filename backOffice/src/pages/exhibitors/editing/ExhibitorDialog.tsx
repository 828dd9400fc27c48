import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../../../api/ApiError';
import { FormDialog } from '../../../components/FormDialog';
import { showNotice } from '../../../components/Notices';
import { setFieldErrors } from '../../../utils/setFieldErrors';
import type { Exhibitor } from '../exhibitorFields';
import { getChangedValues, getFormValues } from './exhibitorForm';
import { ExhibitorInputs } from './ExhibitorInputs';
import { LogoEditor } from './LogoEditor';
import { OccupiedBoothDialog } from './OccupiedBoothDialog';
import { type OccupiedBoothAction, useSaveExhibitor } from './useSaveExhibitor';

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
  const [initialValues] = useState(() => getFormValues(exhibitor));
  const form = useForm({ defaultValues: initialValues });
  const save = useSaveExhibitor(exhibitor);
  const isOccupied = hasErrorCode(save.error, 'booth_occupied');
  const hasFieldErrors =
    hasErrorCode(save.error, 'validation_failed') &&
    Object.keys(form.formState.errors).length > 0;

  function saveExhibitor(ifOccupied: OccupiedBoothAction): void {
    save.mutate(
      {
        changes: getChangedValues(form.getValues(), initialValues),
        ifOccupied,
      },
      {
        onSuccess: ({ name }) => {
          showNotice(`${name} is saved.`);
          onClose();
        },
        onError: error => setFieldErrors(form, error),
      },
    );
  }

  return (
    <>
      <FormDialog
        title={exhibitor ? `Edit ${initialValues.name}` : 'Add exhibitor'}
        size="xl"
        submitLabel="Save"
        isDirty={form.formState.isDirty}
        isSaving={save.isPending}
        error={isOccupied || hasFieldErrors ? null : save.error}
        onSubmit={form.handleSubmit(() => saveExhibitor('refuse'))}
        onClose={onClose}
      >
        {exhibitor && <LogoEditor exhibitor={exhibitor} />}
        <ExhibitorInputs form={form} exhibitors={exhibitors} />
      </FormDialog>
      {save.error && isOccupied && (
        <OccupiedBoothDialog
          message={save.error.message}
          currentBoothLabel={exhibitor?.boothLabel}
          onChoose={saveExhibitor}
          onCancel={save.reset}
        />
      )}
    </>
  );
}
