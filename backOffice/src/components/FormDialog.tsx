import { Button, Group, Modal, type ModalProps, Stack } from '@mantine/core';
import {
  type FormEvent,
  type JSX,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { useSession } from '../api/session';
import { confirmDiscard, useUnsavedChanges } from '../hooks/useUnsavedChanges';
import { ErrorCallout } from './Callout';
import { useConfirmation } from './ConfirmDialog';
import classes from './FormDialog.module.css';

interface FormDialogProps {
  title: string;
  size?: ModalProps['size'];
  submitLabel: string;
  isDirty: boolean;
  isSaving: boolean;
  isSubmitDisabled?: boolean;
  error: Error | null;
  /** Shown at the start of the button row, such as "Delete". */
  secondaryAction?: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a dialog that is open while mounted. Closing it while `isDirty` asks first. */
export function FormDialog({
  title,
  size = 'lg',
  submitLabel,
  isDirty,
  isSaving,
  isSubmitDisabled = false,
  error,
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): JSX.Element {
  useUnsavedChanges(isDirty);
  // Modal restores the focus only when `opened` changes, not when it unmounts.
  const [opener] = useState(document.activeElement as HTMLElement);
  useEffect(() => () => opener.focus(), [opener]);
  const isConfirming = useConfirmation(({ resolve }) => Boolean(resolve));
  const isTokenRejected = useSession(({ isRejected }) => isRejected);
  const isTopmost = !isConfirming && !isTokenRejected;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    if (!isSaving) {
      onSubmit();
    }
  }

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={requestClose}
      closeOnEscape={isTopmost}
      closeOnClickOutside={false}
      classNames={{ body: classes.body }}
    >
      <form noValidate onSubmit={submitForm}>
        <Stack>{children}</Stack>
        <Stack className={classes.footer} gap="sm">
          <ErrorCallout error={error} />
          <Group gap="xs">
            {secondaryAction}
            <Button variant="default" ml="auto" onClick={requestClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              loading={isSaving}
              disabled={isSubmitDisabled}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
