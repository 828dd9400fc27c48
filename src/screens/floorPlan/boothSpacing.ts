import type { Point } from './camera';

const SAMPLE_COUNT = 15;
/** In lengths of the plan's longer side. Pins that are farther apart have empty booths between them. */
const MAX_SPACING = 0.06;
const MIN_SPACING = 0.003;

/** Estimates a booth's size, in plan widths, as the median distance to the nearest other booth. */
export function measureBoothSpacing(
  positions: Point[],
  planAspectRatio: number,
): number {
  const longerSide = Math.max(1, 1 / planAspectRatio);
  const step = Math.ceil(positions.length / SAMPLE_COUNT);
  const distances = positions
    .filter((_, index) => index % step === 0)
    .map(sample => {
      const minSquare = positions.reduce((min, { x, y }) => {
        const deltaX = x - sample.x;
        const deltaY = (y - sample.y) / planAspectRatio;
        const square = deltaX * deltaX + deltaY * deltaY;
        return square > 0 && square < min ? square : min;
      }, Infinity);
      return Math.min(Math.sqrt(minSquare), MAX_SPACING * longerSide);
    })
    .sort((first, second) => first - second);
  const median = distances[Math.floor(distances.length / 2)];
  return Math.max(median ?? MAX_SPACING, MIN_SPACING * longerSide);
}
