/** A location on the floor plan, in image pixels. */
export interface Waypoint {
  x: number;
  y: number;
}

// Smaller gains are floating-point noise, which would loop forever.
const MIN_GAIN = 1e-6;
const MAX_MOVED_SEGMENT_LENGTH = 3;

/** Manhattan distance. A missing end (no entrance, or past the last stop) costs nothing. */
function getDistance(from?: Waypoint, to?: Waypoint): number {
  return from && to ? Math.abs(from.x - to.x) + Math.abs(from.y - to.y) : 0;
}

export function getRouteLength(route: Waypoint[], entrance?: Waypoint): number {
  return route.reduce(
    (length, waypoint, index) =>
      length + getDistance(route[index - 1] ?? entrance, waypoint),
    0,
  );
}

function buildNearestNeighborRoute<T extends Waypoint>(
  waypoints: T[],
  entrance?: Waypoint,
): T[] {
  const route: T[] = [];
  let remaining = waypoints;
  while (remaining.length > 0) {
    const current = route[route.length - 1] ?? entrance;
    const nearest = remaining.reduce((best, candidate) =>
      getDistance(current, candidate) < getDistance(current, best)
        ? candidate
        : best,
    );
    route.push(nearest);
    remaining = remaining.filter(waypoint => waypoint !== nearest);
  }
  return route;
}

/** 2-opt: reverses, in place, each segment whose reversal shortens `route`. */
function reverseSegments(route: Waypoint[], entrance?: Waypoint): void {
  for (let start = 0; start < route.length - 1; start++) {
    const previous = start > 0 ? route[start - 1] : entrance;
    for (let end = start + 1; end < route.length; end++) {
      const next = route[end + 1];
      const gain =
        getDistance(previous, route[start]) +
        getDistance(route[end], next) -
        getDistance(previous, route[end]) -
        getDistance(route[start], next);
      if (gain > MIN_GAIN) {
        const segment = route.slice(start, end + 1).reverse();
        route.splice(start, segment.length, ...segment);
      }
    }
  }
}

/** Or-opt: moves, in place, each run of `segmentLength` stops to its cheapest index. */
function moveSegments(
  route: Waypoint[],
  segmentLength: number,
  entrance?: Waypoint,
): void {
  for (let start = 0; start + segmentLength <= route.length; start++) {
    const segment = route.splice(start, segmentLength);
    const getInsertionCost = (index: number): number => {
      const previous = index > 0 ? route[index - 1] : entrance;
      return (
        getDistance(previous, segment[0]) +
        getDistance(segment[segmentLength - 1], route[index]) -
        getDistance(previous, route[index])
      );
    };
    let bestIndex = start;
    let bestCost = getInsertionCost(start);
    for (let index = 0; index <= route.length; index++) {
      const cost = getInsertionCost(index);
      if (cost < bestCost - MIN_GAIN) {
        bestIndex = index;
        bestCost = cost;
      }
    }
    route.splice(bestIndex, 0, ...segment);
  }
}

/**
 * Orders `waypoints` into a short one-way walk from `entrance`, or from any
 * waypoint when the entrance is unknown: nearest neighbor, then local search.
 * The result is deterministic, so stop numbers agree across devices.
 */
export function computeVisitOrder<T extends Waypoint>(
  waypoints: T[],
  entrance?: Waypoint,
): T[] {
  const route = buildNearestNeighborRoute(waypoints, entrance);
  let previousLength: number;
  do {
    previousLength = getRouteLength(route, entrance);
    reverseSegments(route, entrance);
    for (let length = 1; length <= MAX_MOVED_SEGMENT_LENGTH; length++) {
      moveSegments(route, length, entrance);
    }
  } while (getRouteLength(route, entrance) < previousLength - MIN_GAIN);
  return route;
}
