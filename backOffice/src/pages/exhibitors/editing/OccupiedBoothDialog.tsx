import { Button, Group, Modal, Text } from '@mantine/core';
import type { JSX } from 'react';

import type { OccupiedBoothPrompt } from './useExhibitorAdapter';

/** Above the form's dialog (200) and its dropdowns (300). */
const Z_INDEX = 400;

interface OccupiedBoothDialogProps {
  prompt: OccupiedBoothPrompt;
  currentBoothLabel: string | null | undefined;
}

export function OccupiedBoothDialog({
  prompt: { message, resolve },
  currentBoothLabel,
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
      onClose={() => resolve('refuse')}
    >
      <Text>
        {message}{' '}
        {currentBoothLabel
          ? `Swapping moves them to booth ${currentBoothLabel}.`
          : 'Replacing leaves them with no booth.'}
      </Text>
      <Group justify="flex-end" gap="xs" mt="xl">
        <Button variant="default" onClick={() => resolve('refuse')}>
          Back
        </Button>
        <Button variant="default" onClick={() => resolve('share')}>
          Share the booth
        </Button>
        <Button onClick={() => resolve('swap')}>
          {currentBoothLabel ? 'Swap booths' : 'Replace'}
        </Button>
      </Group>
    </Modal>
  );
}
