import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { confirmAction } from '../../components/ConfirmDialog';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { type Recruiter, resendInvite, revokeAccess } from './recruiterApi';

interface RecruiterActionsProps {
  recruiter: Recruiter;
  onReinvite: (recruiter: Recruiter) => void;
}

export function RecruiterActions({
  recruiter,
  onReinvite,
}: RecruiterActionsProps): JSX.Element {
  const { email, exhibitorName, status, isExhibitorWithdrawn } = recruiter;
  const name = recruiter.name || email;
  const resending = useMutation({
    mutationFn: () => resendInvite(recruiter.inviteCodeId!),
    onSuccess: () => showNotice(`The invite is on its way to ${email}.`),
    onError: showErrorNotice,
  });
  const revocation = useMutation({
    mutationFn: () => revokeAccess(recruiter),
    onSuccess: () => showNotice(`${name} has no access now.`),
    onError: showErrorNotice,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Revoke ${name}'s access?`,
      message:
        status === 'joined'
          ? `They can no longer recruit for ${exhibitorName}, and their upcoming interviews are canceled. Their assessments stay with the exhibitor.`
          : `Their invite to ${exhibitorName} stops working. You can invite them again.`,
      confirmLabel: 'Revoke access',
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  const getButtonProps = (label: string) =>
    ({
      variant: 'subtle',
      px: 'xs',
      'aria-label': `${label}: ${name}`,
      children: label,
    }) as const;

  return (
    <Group gap={0} justify="flex-end" wrap="nowrap">
      {!isExhibitorWithdrawn && status === 'invited' && (
        <Button
          {...getButtonProps('Resend')}
          loading={resending.isPending}
          onClick={() => resending.mutate()}
        />
      )}
      {!isExhibitorWithdrawn &&
        (status === 'bounced' || status === 'revoked') && (
          <Button
            {...getButtonProps(
              status === 'bounced' ? 'Correct' : 'Invite again',
            )}
            onClick={() => onReinvite(recruiter)}
          />
        )}
      {status !== 'revoked' && (
        <Button
          {...getButtonProps('Revoke')}
          color="red"
          loading={revocation.isPending}
          onClick={confirmRevocation}
        />
      )}
    </Group>
  );
}
