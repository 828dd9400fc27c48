import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { profileSchema } from './profileSchema';

const nameSchema = profileSchema.pick({ displayName: true });

export interface NameForm {
  control: Control<z.infer<typeof nameSchema>>;
  isSaving: boolean;
  saveError: Error | null;
  submitName: () => void;
}

/** Asks a user who has no name for one, and saves it to the profile. */
export function useNameForm(onSaved?: (displayName: string) => void): NameForm {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: '' },
  });

  return {
    control,
    isSaving: updateProfile.isPending,
    saveError: updateProfile.error,
    submitName: handleSubmit(values =>
      updateProfile.mutate(values, {
        onSuccess: () => onSaved?.(values.displayName),
      }),
    ),
  };
}
