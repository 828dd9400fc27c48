import { Button, Table } from '@mantine/core';
import { type JSX, type ReactNode, useState } from 'react';

import { formatNumber } from '../utils/format';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_INCREMENT = 100;

interface ExpandableTableProps<Item> {
  headers: string[];
  items: Item[];
  /** Returns one cell for each header. */
  renderCells: (item: Item) => ReactNode[];
}

/** A read-only table that shows its first rows, and more on request. */
export function ExpandableTable<Item>({
  headers,
  items,
  renderCells,
}: ExpandableTableProps<Item>): JSX.Element {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      <Table
        horizontalSpacing="xs"
        styles={{ td: { verticalAlign: 'top' } }}
        data={{
          head: headers,
          body: items.slice(0, rowCount).map(renderCells),
        }}
      />
      {hiddenCount > 0 && (
        <Button
          variant="subtle"
          mt="xs"
          onClick={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        >
          Show more ({formatNumber(hiddenCount)})
        </Button>
      )}
    </>
  );
}
