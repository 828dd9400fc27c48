import { range } from 'es-toolkit/math';

import type { Point } from './camera';

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** A rectangle by its center. */
export interface Box extends Point, Size {}

/** Every position is relative to the booth of the badge. */
export interface BadgeRequest {
  size: Size;
  /** The size of the booth's own printed number. */
  numberSize: Size;
  minStemLength: number;
  maxStemLength: number;
  /** The badge never overlaps these. */
  obstacles: Box[];
  /** The printed numbers of other booths, which the badge avoids where there is room. */
  numberBoxes: Box[];
  isAllowed: (box: Box) => boolean;
}

const BADGE_GAP = 1;
const STEM_LENGTH_STEP = 3;
/** A stem grows longer than this only to avoid an obstacle, not a number. */
export const MAX_DETOUR_LENGTH = 30;
/** The points of stem length that are worth adding to keep a badge off one number. */
const COVERING_COST = 60;
/** The same for a stem over a number or a badge. */
const CROSSING_COST = 18;
/** Unit vectors in order of preference, from their degrees clockwise of straight up. */
const DIRECTIONS = [0, -90, 90, 180, -45, 45, -135, 135].map(degrees => {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians), y: -Math.cos(radians) };
});

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

export function translateBox(box: Box, offset: Point): Box {
  const { x, y, width, height } = box;
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/** Returns the distance from a box's center to its edge in the direction of `target`. */
export function getEdgeDistance(
  { width, height }: Size,
  target: Point,
): number {
  const { x, y } = target;
  const fraction = Math.min(width / Math.abs(x), height / Math.abs(y)) / 2;
  return fraction * Math.hypot(x, y);
}

/** Whether the line from the origin to `end` passes over `box`. */
function doesStemCross(end: Point, box: Box): boolean {
  const fraction = (box.x * end.x + box.y * end.y) / (end.x ** 2 + end.y ** 2);
  return (
    fraction > 0 &&
    fraction < 1 &&
    Math.abs(end.x * fraction - box.x) < box.width / 2 &&
    Math.abs(end.y * fraction - box.y) < box.height / 2
  );
}

export function countOverlaps(box: Box, others: Box[]): number {
  return others.filter(other => doBoxesOverlap(box, other)).length;
}

/** One box in each of `DIRECTIONS`, with `stemLength` points between it and the booth's number. */
function listBoxesAround(
  { size, numberSize }: BadgeRequest,
  stemLength: number,
): Box[] {
  const touchingSize = {
    width: size.width + numberSize.width,
    height: size.height + numberSize.height,
  };
  return DIRECTIONS.map(direction => {
    const distance = getEdgeDistance(touchingSize, direction) + stemLength;
    return { ...size, x: direction.x * distance, y: direction.y * distance };
  });
}

function isFree(box: Box, { obstacles, isAllowed }: BadgeRequest): boolean {
  const width = box.width + BADGE_GAP;
  const height = box.height + BADGE_GAP;
  return (
    isAllowed(box) && countOverlaps({ ...box, width, height }, obstacles) === 0
  );
}

function countCrossings(end: Point, boxes: Box[]): number {
  return boxes.filter(box => doesStemCross(end, box)).length;
}

/** Returns the free box that best combines a short stem with hiding no number, if any is free. */
export function findBadgeBox(request: BadgeRequest): Box | undefined {
  const { minStemLength, maxStemLength, numberBoxes, obstacles } = request;
  let bestBox: Box | undefined;
  let bestCost = Infinity;
  for (const stemLength of range(
    minStemLength,
    maxStemLength + 1,
    STEM_LENGTH_STEP,
  )) {
    if (bestBox && stemLength > Math.min(bestCost, MAX_DETOUR_LENGTH)) {
      break;
    }
    for (const box of listBoxesAround(request, stemLength)) {
      const coveringCost =
        stemLength + countOverlaps(box, numberBoxes) * COVERING_COST;
      if (coveringCost < bestCost && isFree(box, request)) {
        const crossingCount =
          countCrossings(box, numberBoxes) + countCrossings(box, obstacles);
        const cost = coveringCost + crossingCount * CROSSING_COST;
        if (cost < bestCost) {
          bestBox = box;
          bestCost = cost;
        }
      }
    }
  }
  return bestBox;
}
