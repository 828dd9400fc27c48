import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import { NameField } from '../account/NameField';
import { useNameForm } from '../account/useNameForm';

interface SeekerNameDialogProps {
  onSaved: (displayName: string) => void;
  onCancel: () => void;
}

/** Asks for the name that signs a draft, and saves it to the profile. */
export function SeekerNameDialog({
  onSaved,
  onCancel,
}: SeekerNameDialogProps): ReactElement {
  const form = useNameForm(onSaved);

  return (
    <Dialog
      isVisible
      title="What’s your name?"
      message="It signs your e-mail, and is saved to your profile."
      confirmLabel="Open draft"
      isLoading={form.isSaving}
      onConfirm={form.submitName}
      onCancel={onCancel}
    >
      <NameField form={form} />
    </Dialog>
  );
}
