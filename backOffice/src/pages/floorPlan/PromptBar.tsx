import { ActionIcon, Box, Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { JSX } from 'react';

import { Icon } from '../../components/Icon';
import { colors } from '../../theme/values';
import { formatCount } from '../../utils/format';
import { findNextUnpinnedLabel, formatPinName } from './pins';
import type { Draft } from './useDraft';
import type { Pinning } from './usePinning';

interface PromptBarProps {
  draft: Draft;
  pinning: Pinning;
}

function buildPrompt({ draft, pinning }: PromptBarProps): [string, string] {
  const { targetLabel, isFilling, fillStart, cells, tool } = pinning;
  if (isFilling && !targetLabel) {
    return [
      `Enter the first and last booth of the ${tool}`,
      'Two clicks then pin all of them.',
    ];
  }
  if (!targetLabel) {
    return ['Check the pins', 'Drag a pin to correct it.'];
  }
  const title = `Click ${formatPinName(targetLabel)}`;
  if (isFilling) {
    const end = tool === 'row' ? 'The last' : 'The opposite corner';
    return [
      title,
      `${fillStart ? end : 'The first'} of ${formatCount(cells.length, 'booth')}`,
    ];
  }
  const pin = draft.pins.get(targetLabel);
  return pin?.position
    ? [
        `Move ${formatPinName(targetLabel)}`,
        'Drag its pin, or click where it belongs.',
      ]
    : [
        title,
        pin?.exhibitorNames.join(', ') ||
          'Drag to pan. Scroll or pinch to zoom.',
      ];
}

/** Says what the next click on the plan does. */
export function PromptBar({ draft, pinning }: PromptBarProps): JSX.Element {
  const [title, hint] = buildPrompt({ draft, pinning });
  const { label, isFilling } = pinning;
  const hasPin = Boolean(draft.pins.get(label ?? '')?.position);
  const nextLabel = findNextUnpinnedLabel(draft.pins, label ?? undefined);

  function removePin(): void {
    if (label && hasPin) {
      draft.movePins(new Map([[label, null]]));
    }
  }

  useHotkeys([
    ['mod+Z', pinning.undo],
    ['mod+shift+Z', pinning.redo],
    ['Delete', removePin],
  ]);

  return (
    <Group gap="xs" px="md" py="xs" wrap="nowrap">
      <Box role="status" flex={1} miw={0}>
        <Text fw={600} size="lg" c={colors.heading} truncate>
          {title}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {hint}
        </Text>
      </Box>
      {!isFilling && hasPin && (
        <Button variant="subtle" color="red" onClick={removePin}>
          Remove pin
        </Button>
      )}
      {!isFilling && !hasPin && nextLabel !== label && (
        <Button
          variant="subtle"
          onClick={() => pinning.updateState({ label: nextLabel })}
        >
          Skip
        </Button>
      )}
      <ActionIcon
        aria-label="Undo"
        disabled={!draft.canUndo && !pinning.fillStart}
        onClick={pinning.undo}
      >
        <Icon name="arrow-undo-outline" size={20} />
      </ActionIcon>
      <ActionIcon
        aria-label="Redo"
        disabled={!draft.canRedo}
        onClick={pinning.redo}
      >
        <Icon name="arrow-redo-outline" size={20} />
      </ActionIcon>
    </Group>
  );
}
