import {
  Checkbox,
  Group,
  NativeSelect,
  SegmentedControl,
  Stack,
  TextInput,
} from '@mantine/core';
import { range } from 'es-toolkit/math';
import type { JSX } from 'react';

import { type BlockOrder, MAX_FILL_COUNT } from './fill';
import { ENTRANCE_LABEL } from './pins';
import type { Pinning, Tool } from './usePinning';

const MAX_COLUMN_COUNT = 40;
const COLUMN_COUNTS = range(2, MAX_COLUMN_COUNT + 1).map(String);
const TOOLS: { value: Tool; label: string }[] = [
  { value: 'booth', label: 'Booth' },
  { value: 'row', label: 'Row' },
  { value: 'block', label: 'Block' },
];
const ORDERS: { value: BlockOrder; label: string }[] = [
  { value: 'across', label: 'Across' },
  { value: 'down', label: 'Down' },
  { value: 'acrossAndBack', label: 'Across and back' },
  { value: 'downAndBack', label: 'Down and back' },
];

function FillFields({ pinning }: { pinning: Pinning }): JSX.Element {
  const { tool, label, lastLabel, step, cells, updateState } = pinning;
  const hasRangeError = label && lastLabel && cells.length === 0;
  return (
    <>
      <Group grow gap="xs" align="flex-start">
        <TextInput
          label="First booth"
          value={label === ENTRANCE_LABEL ? '' : (label ?? '')}
          onChange={event => updateState({ label: event.currentTarget.value })}
        />
        <TextInput
          label="Last booth"
          value={lastLabel}
          error={
            hasRangeError &&
            (step === 1
              ? `Not a run of 2 to ${MAX_FILL_COUNT} booths`
              : 'Both must be odd or both even')
          }
          onChange={event =>
            updateState({ lastLabel: event.currentTarget.value })
          }
        />
      </Group>
      {tool === 'block' && (
        <Group grow gap="xs">
          <NativeSelect
            label="Columns"
            data={COLUMN_COUNTS}
            value={pinning.columnCount}
            onChange={event =>
              updateState({ columnCount: Number(event.currentTarget.value) })
            }
          />
          <NativeSelect
            label="Numbers run"
            data={ORDERS}
            value={pinning.order}
            onChange={event =>
              updateState({ order: event.currentTarget.value as BlockOrder })
            }
          />
        </Group>
      )}
      <Checkbox
        label="Only odd or only even numbers"
        checked={step === 2}
        onChange={event =>
          updateState({ step: event.currentTarget.checked ? 2 : 1 })
        }
      />
    </>
  );
}

export function ToolSettings({ pinning }: { pinning: Pinning }): JSX.Element {
  const label = pinning.label === ENTRANCE_LABEL ? null : pinning.label;
  return (
    <Stack gap="sm">
      <SegmentedControl
        aria-label="Pin at a time"
        fullWidth
        data={TOOLS}
        value={pinning.tool}
        onChange={tool => pinning.updateState({ tool, label })}
      />
      {pinning.tool !== 'booth' && <FillFields pinning={pinning} />}
    </Stack>
  );
}
