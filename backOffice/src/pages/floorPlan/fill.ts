import { range } from 'es-toolkit/math';

import { clampPosition, type Position } from './pins';

export const MAX_FILL_COUNT = 500;

export type BlockOrder = 'across' | 'down' | 'acrossAndBack' | 'downAndBack';

export interface BlockShape {
  columnCount: number;
  order: BlockOrder;
}

/** A booth's offset from the first one of its fill. */
export interface Cell {
  label: string;
  column: number;
  row: number;
}

interface NumberedLabel {
  prefix: string;
  digits: string;
  suffix: string;
}

function parseLabel(label: string): NumberedLabel | null {
  const [, prefix = '', digits, suffix = ''] =
    /^(.*?)(\d+)(\D*)$/.exec(label.trim()) ?? [];
  return digits ? { prefix, digits, suffix } : null;
}

/** Labels of one series differ only in their number: "A-1" and "a02". */
function getSeriesKey({ prefix, suffix }: NumberedLabel): string {
  return `${prefix}#${suffix}`.toLowerCase().replace(/[\s-]/g, '');
}

/** Returns the label whose number is `offset` higher: "A-09" and 2 give "A-11". */
export function offsetLabel(label: string, offset: number): string {
  const parts = parseLabel(label);
  if (!parts) {
    return label;
  }
  const number = String(Math.max(Number(parts.digits) + offset, 0));
  const width = parts.digits.startsWith('0') ? parts.digits.length : 0;
  return parts.prefix + number.padStart(width, '0') + parts.suffix;
}

/**
 * Lists every `step`th label from `firstLabel` to `lastLabel`, or none if they form no range.
 * A number that no exhibitor has is included, since its booth takes up space in the row.
 */
export function listLabelRange(
  knownLabels: string[],
  firstLabel: string,
  lastLabel: string,
  step: number,
): string[] {
  const first = parseLabel(firstLabel);
  const last = parseLabel(lastLabel);
  if (!first || !last || getSeriesKey(first) !== getSeriesKey(last)) {
    const firstIndex = knownLabels.indexOf(firstLabel);
    const lastIndex = knownLabels.indexOf(lastLabel);
    return Math.min(firstIndex, lastIndex) < 0
      ? []
      : listOffsets(lastIndex - firstIndex, step).flatMap(
          offset => knownLabels[firstIndex + offset] ?? [],
        );
  }
  const labelsByNumber = new Map<number, string>();
  for (const label of knownLabels) {
    const parts = parseLabel(label);
    if (parts && getSeriesKey(parts) === getSeriesKey(first)) {
      labelsByNumber.set(Number(parts.digits), label);
    }
  }
  const firstNumber = Number(first.digits);
  return listOffsets(Number(last.digits) - firstNumber, step).map(
    offset =>
      labelsByNumber.get(firstNumber + offset) ??
      offsetLabel(firstLabel, offset),
  );
}

function listOffsets(distance: number, step: number): number[] {
  const count = Math.abs(distance) / step + 1;
  return Number.isInteger(count) && count > 1 && count <= MAX_FILL_COUNT
    ? range(count).map(index => index * step * Math.sign(distance))
    : [];
}

/** A row advances along both axes, so that it can run in any direction. */
export function arrangeRow(labels: string[]): Cell[] {
  return labels.map((label, index) => ({ label, column: index, row: index }));
}

export function arrangeBlock(
  labels: string[],
  { columnCount, order }: BlockShape,
): Cell[] {
  const isAcross = order === 'across' || order === 'acrossAndBack';
  const isAlternating = order === 'acrossAndBack' || order === 'downAndBack';
  const lineLength = isAcross
    ? columnCount
    : Math.ceil(labels.length / columnCount);
  return labels.map((label, index) => {
    const line = Math.floor(index / lineLength);
    const isReversed = isAlternating && line % 2 === 1;
    const remainder = index % lineLength;
    const offset = isReversed ? lineLength - 1 - remainder : remainder;
    return isAcross
      ? { label, column: offset, row: line }
      : { label, column: line, row: offset };
  });
}

/** Returns the cell that is diagonally farthest from the first. `cells` must not be empty. */
export function findOppositeCell(cells: Cell[]): Cell {
  const getArea = ({ column, row }: Cell): number => (column + 1) * (row + 1);
  const diagonalCells = cells.filter(({ column, row }) => column && row);
  return (diagonalCells.length > 0 ? diagonalCells : cells).reduce(
    (farthest, cell) => (getArea(cell) > getArea(farthest) ? cell : farthest),
  );
}

/** Spaces `cells` evenly, with the first at `start` and the opposite one at `end`. */
export function positionCells(
  cells: Cell[],
  start: Position,
  end: Position,
): Map<string, Position> {
  const opposite = findOppositeCell(cells);
  const columnWidth = (end.x - start.x) / Math.max(opposite.column, 1);
  const rowHeight = (end.y - start.y) / Math.max(opposite.row, 1);
  return new Map(
    cells.map(({ label, column, row }) => [
      label,
      clampPosition({
        x: start.x + column * columnWidth,
        y: start.y + row * rowHeight,
      }),
    ]),
  );
}
