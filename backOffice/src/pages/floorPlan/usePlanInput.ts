import {
  type DOMAttributes,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  useState,
} from 'react';

import { findPinAt, type PlanBox } from './drawPins';
import { clampPosition, type Moves, type Position } from './pins';
import type { Draft } from './useDraft';
import type { Pinning } from './usePinning';

const HIT_RADIUS = 10;
const TOUCH_HIT_RADIUS = 18;
const MAX_CLICK_DISTANCE = 5;
const KEY_STEP = 3;
const LARGE_KEY_STEP = 24;
const KEY_DIRECTIONS: Record<string, Position> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const PLAN_CENTER = { x: 0.5, y: 0.5 };

interface Press {
  origin: Position;
  /** The pin under the pointer, which a drag moves instead of the plan. */
  label: string | null;
  hasMoved: boolean;
}

interface PlanInputOptions {
  draft: Draft;
  pinning: Pinning;
  /** Returns the plan's rectangle in client coordinates. */
  getPlanBox: () => PlanBox;
  onCursorMove: (position: Position) => void;
}

interface PlanInput {
  isDraggingPin: boolean;
  preview: Moves;
  cursor: Position | null;
  handlers: DOMAttributes<HTMLElement>;
}

/** Pointer and keyboard input on the plan. Arrow keys move a cursor, and Enter clicks there. */
export function usePlanInput({
  draft,
  pinning,
  getPlanBox,
  onCursorMove,
}: PlanInputOptions): PlanInput {
  const [press, setPress] = useState<Press | null>(null);
  const [pointer, setPointer] = useState<Position | null>(null);
  const [cursor, setCursor] = useState<Position | null>(null);
  const selectedPosition = draft.pins.get(pinning.label ?? '')?.position;

  function getPosition({ clientX, clientY }: MouseEvent): Position {
    const { x, y, width, height } = getPlanBox();
    return { x: (clientX - x) / width, y: (clientY - y) / height };
  }

  function handlePointerDown(event: PointerEvent): void {
    // A second finger starts a pinch.
    if (!event.isPrimary || event.button !== 0) {
      setPress(null);
      return;
    }
    const origin = { x: event.clientX, y: event.clientY };
    const radius =
      event.pointerType === 'touch' ? TOUCH_HIT_RADIUS : HIT_RADIUS;
    const label = findPinAt(draft.pins.values(), origin, getPlanBox(), radius);
    if (label) {
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    setCursor(null);
    setPress({ origin, label, hasMoved: false });
  }

  function hasLeftOrigin(event: PointerEvent, { origin }: Press): boolean {
    return (
      Math.hypot(event.clientX - origin.x, event.clientY - origin.y) >
      MAX_CLICK_DISTANCE
    );
  }

  function handlePointerMove(event: PointerEvent): void {
    if (press && !press.hasMoved && hasLeftOrigin(event, press)) {
      setPress({ ...press, hasMoved: true });
    }
    if (press?.label || pinning.fillStart) {
      setPointer(clampPosition(getPosition(event)));
    }
  }

  function handlePointerUp(event: PointerEvent): void {
    setPress(null);
    setPointer(null);
    if (!press) {
      return;
    }
    const { x, y } = getPosition(event);
    const position = clampPosition({ x, y });
    const isOnPlan = Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
    if (press.hasMoved || hasLeftOrigin(event, press)) {
      if (press.label) {
        draft.movePins(new Map([[press.label, position]]));
      }
    } else if (press.label && !pinning.isFilling) {
      pinning.selectPin(press.label);
    } else if (isOnPlan) {
      pinning.clickPlan(position);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = KEY_DIRECTIONS[event.key];
    const current = cursor ?? selectedPosition ?? PLAN_CENTER;
    if (direction) {
      const { width, height } = getPlanBox();
      const step = event.shiftKey ? LARGE_KEY_STEP : KEY_STEP;
      const next = clampPosition({
        x: current.x + (direction.x * step) / width,
        y: current.y + (direction.y * step) / height,
      });
      setCursor(next);
      onCursorMove(next);
    } else if (event.key === 'Enter' && cursor) {
      pinning.clickPlan(cursor);
    } else if (event.key === 'Escape') {
      pinning.updateState({ fillStart: null });
    } else {
      return;
    }
    event.preventDefault();
  }

  function buildPreview(): Moves {
    if (press?.label && press.hasMoved && pointer) {
      return new Map([[press.label, pointer]]);
    }
    if (!pinning.fillStart || !pinning.cells[0]) {
      return new Map();
    }
    const end = cursor ?? pointer;
    return end
      ? pinning.previewClick(end)
      : new Map([[pinning.cells[0].label, pinning.fillStart]]);
  }

  return {
    isDraggingPin: Boolean(press?.label),
    preview: buildPreview(),
    cursor,
    handlers: {
      onPointerDown: handlePointerDown,
      onPointerMove: handlePointerMove,
      onPointerUp: handlePointerUp,
      onPointerCancel: () => setPress(null),
      onKeyDown: handleKeyDown,
      onBlur: () => setCursor(null),
    },
  };
}
