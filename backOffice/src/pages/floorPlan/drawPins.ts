import { colors } from '../../theme/values';
import {
  type Edits,
  ENTRANCE_LABEL,
  type Moves,
  type Pin,
  type Position,
} from './pins';

/** The plan's rectangle on the canvas, in CSS pixels. */
export type PlanBox = Pick<DOMRect, 'x' | 'y' | 'width' | 'height'>;

interface Scene {
  pins: ReadonlyMap<string, Pin>;
  edits: Edits;
  selectedLabel: string | null;
  /** Moves that a drag or the next click would make. */
  preview: Moves;
  /** The keyboard's pointer. */
  cursor: Position | null;
}

const MAX_PIN_RADIUS = 11;
const MIN_PIN_RADIUS = 2;
const PIN_OPACITY = 0.3;
const MAX_CAPTION_COUNT = 300;
const MIN_CAPTION_SPACING = 26;
const CAPTION_HEIGHT = 15;
const CAPTION_OFFSET = 7;
const CURSOR_RADIUS = 16;

export function projectPosition({ x, y }: Position, box: PlanBox): Position {
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Returns the label of the pin that is nearest to `point`, within `radius` pixels. */
export function findPinAt(
  pins: Iterable<Pin>,
  point: Position,
  box: PlanBox,
  radius: number,
): string | null {
  let nearest = { label: null as string | null, distance: radius };
  for (const { label, position } of pins) {
    if (position) {
      const { x, y } = projectPosition(position, box);
      const distance = Math.hypot(x - point.x, y - point.y);
      nearest = distance < nearest.distance ? { label, distance } : nearest;
    }
  }
  return nearest.label;
}

function drawCaption(
  context: CanvasRenderingContext2D,
  label: string,
  { x, y }: Position,
  color: string,
): void {
  const text = label === ENTRANCE_LABEL ? 'Entrance' : label;
  const width = context.measureText(text).width + 8;
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x - width / 2, y, width, CAPTION_HEIGHT, CAPTION_HEIGHT);
  context.fill();
  context.fillStyle = colors.onPrimary;
  context.fillText(text, x, y + CAPTION_HEIGHT / 2 + 1);
}

function drawCursor(
  context: CanvasRenderingContext2D,
  { x, y }: Position,
): void {
  context.strokeStyle = colors.danger;
  context.beginPath();
  context.moveTo(x - CURSOR_RADIUS, y);
  context.lineTo(x + CURSOR_RADIUS, y);
  context.moveTo(x, y - CURSOR_RADIUS);
  context.lineTo(x, y + CURSOR_RADIUS);
  context.stroke();
}

/** Draws translucent discs, so that the printed number shows through, with each pin's label below. */
export function drawPins(
  context: CanvasRenderingContext2D,
  { pins, edits, selectedLabel, preview, cursor }: Scene,
  box: PlanBox,
): void {
  const { clientWidth, clientHeight } = context.canvas;
  const labels = new Set([...pins.keys(), ...preview.keys()]);
  const visiblePins = [...labels].flatMap(label => {
    const position = preview.get(label) ?? pins.get(label)?.position;
    const point = position && projectPosition(position, box);
    return point &&
      Math.abs(point.x - clientWidth / 2) < clientWidth / 2 + CURSOR_RADIUS &&
      Math.abs(point.y - clientHeight / 2) < clientHeight / 2 + CURSOR_RADIUS
      ? [{ label, point }]
      : [];
  });
  const spacing = Math.sqrt((box.width * box.height) / labels.size) / 2;
  const radius = Math.min(
    Math.max(spacing / 2, MIN_PIN_RADIUS),
    MAX_PIN_RADIUS,
  );
  const hasCaptions =
    spacing >= MIN_CAPTION_SPACING && visiblePins.length <= MAX_CAPTION_COUNT;

  function getColor(label: string): string {
    if (label === ENTRANCE_LABEL || label === selectedLabel) {
      return colors.heading;
    }
    return preview.has(label) || edits.has(label)
      ? colors.warning
      : colors.primary;
  }

  context.font = '600 11px Geist, sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 2;
  for (const { label, point } of visiblePins) {
    const color = getColor(label);
    const isProminent = color === colors.heading;
    const pinRadius = isProminent ? MAX_PIN_RADIUS + 2 : radius;
    context.fillStyle = color;
    context.beginPath();
    context.arc(point.x, point.y, pinRadius, 0, 2 * Math.PI);
    context.globalAlpha = PIN_OPACITY;
    context.fill();
    context.globalAlpha = 1;
    if (hasCaptions || isProminent) {
      drawCaption(
        context,
        label,
        { ...point, y: point.y + CAPTION_OFFSET },
        color,
      );
    }
  }
  if (cursor) {
    drawCursor(context, projectPosition(cursor, box));
  }
}
