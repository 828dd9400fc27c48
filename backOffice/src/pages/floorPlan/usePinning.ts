import { isEqual } from 'es-toolkit/predicate';
import { useMemo, useState } from 'react';

import {
  arrangeBlock,
  arrangeRow,
  type BlockShape,
  type Cell,
  findOppositeCell,
  listLabelRange,
  offsetLabel,
  positionCells,
} from './fill';
import {
  ENTRANCE_LABEL,
  findNextUnpinnedLabel,
  type Moves,
  type Pin,
  type Position,
} from './pins';
import type { Draft } from './useDraft';

export type Tool = 'booth' | 'row' | 'block';

export interface PinningState extends BlockShape {
  tool: Tool;
  /** The pin that the next click sets, or the first booth of a fill. */
  label: string | null;
  lastLabel: string;
  /** 2 for a row of only odd or only even numbers. */
  step: number;
  /** Set between the two clicks of a fill. */
  fillStart: Position | null;
}

export interface Pinning extends PinningState {
  isFilling: boolean;
  /** Empty unless the fill has a valid range. */
  cells: Cell[];
  /** What the next click on the plan sets, if anything. */
  targetLabel: string | null;
  updateState: (changes: Partial<PinningState>) => void;
  selectPin: (label: string) => void;
  /** Returns what `clickPlan` would move. */
  previewClick: (position: Position) => Moves;
  clickPlan: (position: Position) => void;
  undo: () => void;
  redo: () => void;
}

/** Turns clicks on the plan into moves, and advances to the next booth with no pin. */
export function usePinning(draft: Draft): Pinning {
  const [state, setState] = useState<PinningState>(() => ({
    tool: 'booth',
    label: findNextUnpinnedLabel(draft.pins),
    lastLabel: '',
    step: 1,
    columnCount: 2,
    order: 'across',
    fillStart: null,
  }));
  const { tool, label, lastLabel, step, columnCount, order, fillStart } = state;
  const isFilling = tool !== 'booth' && label !== ENTRANCE_LABEL;
  const { storedPins } = draft;

  const cells = useMemo(() => {
    if (!isFilling || !label) {
      return [];
    }
    const knownLabels = [...storedPins.keys()];
    const labels = listLabelRange(knownLabels, label, lastLabel, step);
    return tool === 'row'
      ? arrangeRow(labels)
      : arrangeBlock(labels, { columnCount, order });
  }, [columnCount, isFilling, label, lastLabel, order, step, storedPins, tool]);

  function getTargetLabel(): string | null {
    if (!isFilling) {
      return label || null;
    }
    if (!cells[0]) {
      return null;
    }
    return fillStart ? findOppositeCell(cells).label : cells[0].label;
  }
  const targetLabel = getTargetLabel();

  /** Rows and blocks tend to repeat, so the next fill is as long as this one. */
  function selectPin(nextLabel: string | null): void {
    const distance = (cells.length - 1) * step;
    const nextLastLabel =
      nextLabel && nextLabel !== ENTRANCE_LABEL && distance > 0
        ? offsetLabel(nextLabel, distance)
        : '';
    setState({
      ...state,
      tool: nextLabel ? tool : 'booth',
      label: nextLabel,
      lastLabel: nextLastLabel,
      fillStart: null,
    });
  }

  function previewClick(position: Position): Moves {
    if (!targetLabel) {
      return new Map();
    }
    return fillStart
      ? positionCells(cells, fillStart, position)
      : new Map([[targetLabel, position]]);
  }

  function clickPlan(position: Position): void {
    // The second click of a double click is no end of a fill.
    if (!targetLabel || isEqual(position, fillStart)) {
      return;
    }
    if (isFilling && !fillStart) {
      setState({ ...state, fillStart: position });
    } else {
      const pins = draft.movePins(previewClick(position));
      selectPin(findNextUnpinnedLabel(pins, label ?? undefined));
    }
  }

  function selectRemovedPin(pins: ReadonlyMap<string, Pin>): void {
    const removedPin = [...pins.values()].find(
      pin => !pin.position && draft.pins.get(pin.label)?.position,
    );
    selectPin(removedPin?.label ?? label);
  }

  return {
    ...state,
    isFilling,
    cells,
    targetLabel,
    updateState: changes => setState({ ...state, fillStart: null, ...changes }),
    selectPin,
    previewClick,
    clickPlan,
    undo: () =>
      fillStart
        ? setState({ ...state, fillStart: null })
        : selectRemovedPin(draft.undo()),
    redo: () => selectPin(findNextUnpinnedLabel(draft.redo())),
  };
}
