import { Button, Progress, Text } from '@mantine/core';
import { partition } from 'es-toolkit/array';
import { type JSX, useState } from 'react';

import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { colors } from '../../theme/values';
import { formatCount, formatNumber } from '../../utils/format';
import classes from './FloorPlan.module.css';
import { ENTRANCE_LABEL, type Pin } from './pins';

const PAGE_SIZE = 50;

interface PinListProps {
  pins: ReadonlyMap<string, Pin>;
  selectedLabel: string | null;
  onSelect: (label: string) => void;
}

/** Lists the entrance, the booths with no pin, and then the others. */
export function PinList({
  pins,
  selectedLabel,
  onSelect,
}: PinListProps): JSX.Element {
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [entrances, booths] = partition(
    [...pins.values()],
    ({ label }) => label === ENTRANCE_LABEL,
  );
  const [pinned, unpinned] = partition(booths, ({ position }) => !!position);
  const lowercaseQuery = query.trim().toLowerCase();
  const matches = [...entrances, ...unpinned, ...pinned].filter(pin =>
    [pin.label, ...pin.exhibitorNames].some(text =>
      text.toLowerCase().includes(lowercaseQuery),
    ),
  );

  function renderRow({ label, position, exhibitorNames }: Pin): JSX.Element {
    const isEntrance = label === ENTRANCE_LABEL;
    return (
      <li key={label}>
        <button
          type="button"
          className={classes.row}
          aria-pressed={label === selectedLabel}
          onClick={() => onSelect(label)}
        >
          <b>{isEntrance ? 'Entrance' : label}</b>
          <span className={classes.names}>
            {isEntrance
              ? 'Where walks start'
              : exhibitorNames.join(', ') || 'No exhibitor'}
          </span>
          {position ? (
            <Icon name="checkmark-circle" color={colors.primary} />
          ) : (
            <span className={classes.missing}>No pin</span>
          )}
        </button>
      </li>
    );
  }

  return (
    <div className={classes.listPanel}>
      <Text size="sm" fw={600} c={colors.heading}>
        {formatNumber(pinned.length)} of {formatCount(booths.length, 'booth')}{' '}
        pinned
      </Text>
      <Progress
        aria-label="Booths pinned"
        value={(100 * pinned.length) / Math.max(booths.length, 1)}
      />
      <div>
        <SearchField label="Find a booth" value={query} onChange={setQuery} />
      </div>
      <div className={classes.list}>
        <ul aria-label="Booths">{matches.slice(0, rowCount).map(renderRow)}</ul>
        {matches.length === 0 && (
          <Text size="sm" c="dimmed" ta="center" py="md">
            No booth or exhibitor matches.
          </Text>
        )}
        {matches.length > rowCount && (
          <Button
            variant="subtle"
            fullWidth
            onClick={() => setRowCount(rowCount + PAGE_SIZE)}
          >
            Show more
          </Button>
        )}
      </div>
    </div>
  );
}
