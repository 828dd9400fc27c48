import { useMemo, useState } from 'react';

import {
  addMoves,
  applyEdits,
  type Edits,
  indexStoredPins,
  type Layout,
  type Moves,
  type Pin,
  selectUnsavedEdits,
} from './pins';

interface History {
  /** The edits after each step, oldest first. */
  steps: Edits[];
  /** The steps past this count are undone. */
  appliedCount: number;
  /** The version of the plan that was shown at the first step. */
  planVersion?: number;
}

export interface Draft {
  /** The stored pins with the edits applied, by label. */
  pins: ReadonlyMap<string, Pin>;
  storedPins: ReadonlyMap<string, Pin>;
  edits: Edits;
  planVersion?: number;
  canUndo: boolean;
  canRedo: boolean;
  /** Adds one step, and returns the pins after it. */
  movePins: (moves: Moves) => ReadonlyMap<string, Pin>;
  /** Returns the pins after it, as `redo` does. */
  undo: () => ReadonlyMap<string, Pin>;
  redo: () => ReadonlyMap<string, Pin>;
  clear: () => void;
}

const EMPTY_HISTORY: History = { steps: [], appliedCount: 0 };
const NO_EDITS: Edits = new Map();

/** Keeps unsaved moves apart from `layout`, so that reloading it loses none. */
export function useDraft(layout: Layout): Draft {
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const { steps, appliedCount } = history;
  const storedPins = useMemo(() => indexStoredPins(layout), [layout]);
  const edits = useMemo(
    () => selectUnsavedEdits(storedPins, steps[appliedCount - 1] ?? NO_EDITS),
    [appliedCount, steps, storedPins],
  );
  const pins = useMemo(
    () => applyEdits(storedPins, edits),
    [edits, storedPins],
  );

  function applyHistory(next: History): ReadonlyMap<string, Pin> {
    setHistory(next);
    return applyEdits(
      storedPins,
      next.steps[next.appliedCount - 1] ?? NO_EDITS,
    );
  }

  return {
    pins,
    storedPins,
    edits,
    planVersion: history.planVersion,
    canUndo: appliedCount > 0,
    canRedo: appliedCount < steps.length,
    movePins: moves =>
      applyHistory({
        steps: [
          ...steps.slice(0, appliedCount),
          addMoves(storedPins, edits, moves),
        ],
        appliedCount: appliedCount + 1,
        planVersion:
          edits.size > 0 ? history.planVersion : layout.plan?.version,
      }),
    undo: () =>
      applyHistory({ ...history, appliedCount: Math.max(appliedCount - 1, 0) }),
    redo: () =>
      applyHistory({
        ...history,
        appliedCount: Math.min(appliedCount + 1, steps.length),
      }),
    clear: () => setHistory(EMPTY_HISTORY),
  };
}
