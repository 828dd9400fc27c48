import type { Schemas } from '../../api/types';

export type Layout = Schemas['Layout'];
export type Plan = Schemas['FloorPlanPublic'];
/** Fractions of the plan's width and height. */
export type Position = Schemas['Position'];

/** No booth has this label, because the server strips a leading "#". */
export const ENTRANCE_LABEL = '#entrance';

export interface Pin {
  label: string;
  position: Position | null;
  exhibitorNames: string[];
}

/** New positions by label. Null removes a pin. */
export type Moves = ReadonlyMap<string, Position | null>;

/** Unsaved moves, each with the stored position that it replaces. */
export type Edits = ReadonlyMap<string, Schemas['PinMove']>;

const POSITION_PRECISION = 10_000;

export function clampPosition({ x, y }: Position): Position {
  const clampFraction = (value: number): number =>
    Math.round(Math.min(Math.max(value, 0), 1) * POSITION_PRECISION) /
    POSITION_PRECISION;
  return { x: clampFraction(x), y: clampFraction(y) };
}

export function formatPinName(label: string): string {
  return label === ENTRANCE_LABEL ? 'the entrance' : `booth ${label}`;
}

/** Returns the stored booths in label order, then the entrance. */
export function indexStoredPins({ plan, booths }: Layout): Map<string, Pin> {
  const entrance = {
    label: ENTRANCE_LABEL,
    position: plan?.entrancePosition ?? null,
    exhibitorNames: [],
  };
  return new Map([...booths, entrance].map(pin => [pin.label, pin]));
}

export function applyEdits(
  storedPins: ReadonlyMap<string, Pin>,
  edits: Edits,
): Map<string, Pin> {
  const pins = new Map(storedPins);
  for (const [label, { position }] of edits) {
    const exhibitorNames = storedPins.get(label)?.exhibitorNames ?? [];
    pins.set(label, { label, position, exhibitorNames });
  }
  return pins;
}

/** Drops the edits that the server already has, as after a save whose response was lost. */
export function selectUnsavedEdits(
  storedPins: ReadonlyMap<string, Pin>,
  edits: Edits,
): Edits {
  return new Map(
    [...edits].filter(([label, { position }]) => {
      const stored = storedPins.get(label)?.position;
      return position?.x !== stored?.x || position?.y !== stored?.y;
    }),
  );
}

export function addMoves(
  storedPins: ReadonlyMap<string, Pin>,
  edits: Edits,
  moves: Moves,
): Edits {
  const nextEdits = new Map(edits);
  for (const [label, position] of moves) {
    const edit = edits.get(label);
    const previousPosition = edit
      ? edit.previousPosition
      : (storedPins.get(label)?.position ?? null);
    nextEdits.set(label, { position, previousPosition });
  }
  return nextEdits;
}

/** Returns the first booth with no pin after `label`, wrapping around, and then the entrance. */
export function findNextUnpinnedLabel(
  pins: ReadonlyMap<string, Pin>,
  label?: string,
): string | null {
  const booths = [...pins.values()].filter(pin => pin.label !== ENTRANCE_LABEL);
  const startIndex = booths.findIndex(booth => booth.label === label) + 1;
  const candidates = [...booths.slice(startIndex), ...booths];
  const booth = candidates.find(({ position }) => !position);
  const hasEntrance = pins.get(ENTRANCE_LABEL)?.position;
  return booth?.label ?? (hasEntrance ? null : ENTRANCE_LABEL);
}
