import type { BoothGroup, HallPlan } from '../../db/floorPlanQueries';
import { computeVisitOrder, type Waypoint } from '../../utils/visitOrder';
import type { Point } from './camera';

/** A booth with at least one favorite. */
export interface Stop extends BoothGroup {
  /** The 1-based index in the visit order. */
  stopNumber: number;
  /** Whether every favorite at the booth is visited. */
  isVisited: boolean;
}

/** The booth that the user picked, and whether it was a visited stop at that time. */
export interface BoothSelection {
  id: string;
  wasVisited: boolean;
}

function sortByVisitOrder(groups: BoothGroup[], plan: HallPlan): BoothGroup[] {
  function convertToWaypoint({ x, y }: Point): Waypoint {
    return { x: x * plan.widthPx, y: y * plan.heightPx };
  }

  const waypoints = groups.flatMap(group =>
    group.position ? [{ ...convertToWaypoint(group.position), group }] : [],
  );
  const entrance = plan.entrancePosition
    ? convertToWaypoint(plan.entrancePosition)
    : undefined;
  return [
    ...computeVisitOrder(waypoints, entrance).map(({ group }) => group),
    ...groups.filter(group => !group.position),
  ];
}

/**
 * Numbers the favorite booths in visit order, or in the order of `groups` when
 * there is no `plan`. Visits do not affect the order, so stops keep their numbers.
 */
export function buildStops(
  groups: BoothGroup[],
  plan: HallPlan | null,
): Stop[] {
  const favoriteGroups = groups.filter(group =>
    group.exhibitors.some(exhibitor => exhibitor.isFavorite),
  );
  const orderedGroups = plan
    ? sortByVisitOrder(favoriteGroups, plan)
    : favoriteGroups;
  return orderedGroups.map((group, index) => ({
    ...group,
    stopNumber: index + 1,
    isVisited: group.exhibitors.every(
      exhibitor => exhibitor.isVisited || !exhibitor.isFavorite,
    ),
  }));
}

/** Returns the first unvisited stop after `stop`, wrapping around to skipped ones. */
export function findNextStop(stops: Stop[], stop?: Stop): Stop | undefined {
  const remainingStops = stops.filter(({ isVisited }) => !isVisited);
  return (
    remainingStops.find(
      ({ stopNumber }) => stopNumber > (stop?.stopNumber ?? 0),
    ) ?? remainingStops[0]
  );
}

/**
 * Returns the selected stop until it becomes visited, then the next one. Deriving
 * this from the data also advances after a visit marked on another screen or device.
 */
export function findCurrentStop(
  stops: Stop[],
  selection: BoothSelection | null,
): Stop | undefined {
  const selectedStop = stops.find(({ id }) => id === selection?.id);
  if (selectedStop && (!selectedStop.isVisited || selection?.wasVisited)) {
    return selectedStop;
  }
  return (
    findNextStop(stops, selectedStop) ?? selectedStop ?? stops[stops.length - 1]
  );
}

export function countVisitedStops(stops: Stop[]): number {
  return stops.filter(({ isVisited }) => isVisited).length;
}

/** For example "3 of 8 visited". */
export function formatProgress(stops: Stop[]): string {
  return `${countVisitedStops(stops)} of ${stops.length} visited`;
}
