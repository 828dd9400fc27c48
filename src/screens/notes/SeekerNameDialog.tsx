import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { fullNameSchema } from '../../utils/textSchemas';

const nameSchema = z.object({ displayName: fullNameSchema });

interface SeekerNameDialogProps {
  onSaved: (displayName: string) => void;
  onCancel: () => void;
}

/** Asks for the name that signs a draft, and saves it to the profile. */
export function SeekerNameDialog({
  onSaved,
  onCancel,
}: SeekerNameDialogProps): ReactElement {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: '' },
  });
  const submitName = handleSubmit(values =>
    updateProfile.mutate(values, {
      onSuccess: () => onSaved(values.displayName),
    }),
  );

  return (
    <Dialog
      isVisible
      title="What’s your name?"
      message="It signs your e-mail, and is saved to your profile."
      confirmLabel="Open draft"
      isLoading={updateProfile.isPending}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <RequestErrorNotice error={updateProfile.error} onRetry={submitName} />
    </Dialog>
  );
}
