import { range } from 'es-toolkit/math';

import type { Point } from './camera';

/** A rectangle by its center, in points. */
export interface Box extends Point {
  width: number;
  height: number;
}

const BADGE_GAP = 1;
/** In degrees from straight up, in order of preference. */
const DIRECTIONS = [0, -45, 45, -90, 90, -135, 135, 180];

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

export function translateBox(box: Box, offset: Point): Box {
  return { ...box, x: box.x + offset.x, y: box.y + offset.y };
}

/**
 * Returns `preferredBox`, which is above `anchor` and relative to it, or else the nearest box
 * around `anchor` that overlaps no obstacle and whose center `isAllowed`.
 * Each of `ringCount` rings is one badge farther out.
 */
export function findFreeBox(
  preferredBox: Box,
  anchor: Point,
  obstacles: Box[],
  ringCount: number,
  isAllowed: (center: Point) => boolean,
): Box | undefined {
  const { width, height } = preferredBox;
  const candidates = range(ringCount).flatMap(ringIndex =>
    DIRECTIONS.map(degrees => {
      const radians = (degrees * Math.PI) / 180;
      const distance = -preferredBox.y + ringIndex * height * 0.7;
      return {
        ...preferredBox,
        x: Math.sin(radians) * (distance + (width - height) / 2),
        y: -Math.cos(radians) * distance,
      };
    }),
  );
  return candidates.find((candidate, index) => {
    const box = translateBox(
      { ...candidate, width: width + BADGE_GAP, height: height + BADGE_GAP },
      anchor,
    );
    return (
      (index === 0 || isAllowed(box)) &&
      !obstacles.some(obstacle => doBoxesOverlap(box, obstacle))
    );
  });
}
