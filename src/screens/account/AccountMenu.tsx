import { type ReactElement, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SectionHeading } from '../../components/SectionHeading';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccountActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatCount } from '../../utils/formatCount';
import { BecomeSeekerRow } from './BecomeSeekerRow';
import { useUnsentCount } from './useUnsentCount';

function formatSignOutMessage(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Everything is synced. Your data leaves this phone, and you need a connection to sign in again.';
  }
  return `This phone holds ${formatCount(unsentCount, 'unsent change')}. We keep your data here until you sign in again with this e-mail.`;
}

function formatDeletionMessage(
  isRecruiter: boolean,
  unsentCount: number,
): string {
  const consequence = isRecruiter
    ? 'You leave your booths, and your data is erased from all your phones. Your colleagues keep the assessments that have synced, without your name.'
    : 'Your profile, favorites and notes are erased from all your phones. Recruiters keep their assessments, without your name.';
  const unsentWarning =
    unsentCount > 0
      ? ` This phone holds ${formatCount(unsentCount, 'unsent change')}, which will be lost.`
      : '';
  return `${consequence}${unsentWarning} This can’t be undone.`;
}

export function AccountMenu(): ReactElement {
  const { email, role } = useCurrentUser();
  const { data: unsentCount = 0 } = useUnsentCount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);

  function closeDialog(): void {
    setDialog(null);
    signOut.reset();
    deleteAccount.reset();
  }

  return (
    <>
      <SectionHeading title="Account" />
      <MenuGroup>
        {role === 'recruiter' && <BecomeSeekerRow />}
        <MenuRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={email}
          onPress={() => setDialog('signOut')}
        />
        <MenuRow
          icon="trash-outline"
          title="Delete account"
          tone="danger"
          onPress={() => setDialog('delete')}
        />
      </MenuGroup>
      <Dialog
        isVisible={dialog === 'signOut'}
        icon="log-out-outline"
        title="Sign out?"
        message={formatSignOutMessage(unsentCount)}
        confirmLabel="Sign out"
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={closeDialog}
      >
        <RequestErrorNotice
          error={signOut.error}
          onRetry={() => signOut.mutate()}
        />
      </Dialog>
      <Dialog
        isVisible={dialog === 'delete'}
        icon="trash-outline"
        title="Delete your account?"
        message={formatDeletionMessage(role === 'recruiter', unsentCount)}
        confirmLabel="Delete my account"
        isDestructive
        isLoading={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={closeDialog}
      >
        <RequestErrorNotice
          error={deleteAccount.error}
          onRetry={() => deleteAccount.mutate()}
        />
      </Dialog>
    </>
  );
}
