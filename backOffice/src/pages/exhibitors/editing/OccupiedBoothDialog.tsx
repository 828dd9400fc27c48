import { Button, Group, Modal, Text } from '@mantine/core';
import type { JSX } from 'react';

import type { OccupiedBoothAction } from './useSaveExhibitor';

/** Above the form's dialog (200) and its dropdowns (300). */
const Z_INDEX = 400;

interface OccupiedBoothDialogProps {
  /** Names the booth and its exhibitors. */
  message: string;
  currentBoothLabel: string | null | undefined;
  onChoose: (action: OccupiedBoothAction) => void;
  onCancel: () => void;
}

export function OccupiedBoothDialog({
  message,
  currentBoothLabel,
  onChoose,
  onCancel,
}: OccupiedBoothDialogProps): JSX.Element {
  return (
    <Modal
      opened
      title="That booth is taken"
      size={520}
      withCloseButton={false}
      closeOnClickOutside={false}
      closeOnEscape={false}
      zIndex={Z_INDEX}
      onClose={onCancel}
    >
      <Text>
        {message}{' '}
        {currentBoothLabel
          ? `Swapping moves them to booth ${currentBoothLabel}.`
          : 'Replacing leaves them with no booth.'}
      </Text>
      <Group justify="flex-end" gap="xs" mt="xl">
        <Button variant="default" onClick={onCancel}>
          Back
        </Button>
        <Button variant="default" onClick={() => onChoose('share')}>
          Share the booth
        </Button>
        <Button onClick={() => onChoose('swap')}>
          {currentBoothLabel ? 'Swap booths' : 'Replace'}
        </Button>
      </Group>
    </Modal>
  );
}
