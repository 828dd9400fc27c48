import { Box, Button, Group, Modal } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import { create } from 'zustand';

/** Above other dialogs (200) and their dropdowns (300). */
const Z_INDEX = 500;

interface Confirmation {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  confirmation?: Confirmation;
  /** Set while the dialog is open. */
  resolve?: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<ConfirmationState>(() => ({}));

function closeDialog(isConfirmed: boolean): void {
  useConfirmation.getState().resolve?.(isConfirmed);
  useConfirmation.setState({ resolve: undefined });
}

/** Asks in a dialog, and resolves with whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise(resolve =>
    useConfirmation.setState({ confirmation, resolve }),
  );
}

export function ConfirmDialog(): JSX.Element {
  const { confirmation, resolve } = useConfirmation();
  return (
    <Modal
      opened={Boolean(resolve)}
      onClose={() => closeDialog(false)}
      title={confirmation?.title}
      size="30rem"
      withCloseButton={false}
      // The second click of a double click lands on the backdrop.
      closeOnClickOutside={false}
      zIndex={Z_INDEX}
    >
      <Box>{confirmation?.message}</Box>
      <Group justify="flex-end" gap="xs" mt="xl">
        <Button variant="default" onClick={() => closeDialog(false)}>
          {confirmation?.cancelLabel ?? 'Cancel'}
        </Button>
        <Button
          color={confirmation?.isDestructive ? 'red' : 'teal'}
          onClick={() => closeDialog(true)}
        >
          {confirmation?.confirmLabel}
        </Button>
      </Group>
    </Modal>
  );
}
