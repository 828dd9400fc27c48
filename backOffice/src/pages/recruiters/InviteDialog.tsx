import { useMutation } from '@tanstack/react-query';
import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog } from '../../components/FormDialog';
import { TextField, useField } from '../../components/FormFields';
import { showNotice } from '../../components/Notices';
import { setFieldErrors } from '../../utils/setFieldErrors';
import { ExhibitorSelect } from './ExhibitorSelect';
import {
  inviteRecruiter,
  type Recruiter,
  resendInvite,
  revokeAccess,
} from './recruiterApi';

interface InviteValues {
  name: string;
  email: string;
  exhibitorId: string;
}

const FORM_FIELD_NAMES = {
  'recipients.0.email': 'email',
  'recipients.0.name': 'name',
} as const;

interface InviteDialogProps {
  /** A bounced or revoked invite, which the new one replaces. */
  previous?: Recruiter;
  onClose: () => void;
}

export function InviteDialog({
  previous,
  onClose,
}: InviteDialogProps): JSX.Element {
  const [formError, setFormError] = useState<Error | null>(null);
  const form = useForm<InviteValues>({
    defaultValues: {
      name: previous?.name ?? '',
      email: previous?.email ?? '',
      exhibitorId: previous?.exhibitorId ?? '',
    },
  });
  const { control } = form;
  const exhibitorField = useField({
    control,
    name: 'exhibitorId',
    requiredMessage: 'Choose an exhibitor',
  });
  const invitation = useMutation({
    async mutationFn({ exhibitorId, ...recipient }: InviteValues) {
      const inviteCodeId = await inviteRecruiter(exhibitorId, recipient);
      // An address that was already invited has been sent nothing yet.
      await resendInvite(inviteCodeId);
      if (previous && previous.inviteCodeId !== inviteCodeId) {
        await revokeAccess(previous);
      }
    },
    onMutate: () => setFormError(null),
    onSuccess: (_data, { email }) => {
      showNotice(`The invite is on its way to ${email}.`);
      onClose();
    },
    onError: error =>
      setFormError(
        setFieldErrors(form, error, FORM_FIELD_NAMES) ? null : error,
      ),
  });

  return (
    <FormDialog
      title={previous ? 'Invite again' : 'Invite a recruiter'}
      size="md"
      submitLabel="Send invite"
      isDirty={form.formState.isDirty}
      isSaving={invitation.isPending}
      error={formError}
      onSubmit={form.handleSubmit(values => invitation.mutate(values))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        type="email"
        label="E-mail"
        description="Signing in to the app with it joins the booth."
        requiredMessage="Enter an e-mail address"
        data-autofocus
      />
      <TextField control={control} name="name" label="Name (optional)" />
      <ExhibitorSelect
        label="Exhibitor"
        {...exhibitorField}
        value={exhibitorField.value || null}
      />
    </FormDialog>
  );
}
