import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/ApiError';
import { Dialog } from '../../components/Dialog';

export function needsInviteConfirmation(error: unknown): boolean {
  return hasErrorCode(error, 'invite_confirmation_required');
}

interface InviteConfirmationDialogProps {
  /** The dialog shows while this is the server's request for a confirmation. */
  error: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function InviteConfirmationDialog({
  error,
  onConfirm,
  onCancel,
}: InviteConfirmationDialogProps): ReactNode {
  return (
    needsInviteConfirmation(error) && (
      <Dialog
        isVisible
        icon="briefcase"
        title="Accept this invite?"
        message={getErrorMessage(error)}
        confirmLabel="Accept invite"
        cancelLabel="Not now"
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    )
  );
}
