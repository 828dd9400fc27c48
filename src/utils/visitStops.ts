import { partition, sortBy } from 'es-toolkit/array';

import type { BoothGroup, HallPlan } from '../db/floorPlanQueries';
import { computeVisitOrder, type Waypoint } from './visitOrder';

/** A booth with at least one favorite. */
export interface Stop extends BoothGroup {
  /** Starts at 1. A number is skipped if favorites were removed before a visited stop. */
  stopNumber: number;
  isVisited: boolean;
}

/** The booth that the user picked, and whether it was a visited stop at that time. */
export interface BoothSelection {
  id: string;
  wasVisited: boolean;
}

export function hasFavorite({ exhibitors }: BoothGroup): boolean {
  return exhibitors.some(({ isFavorite }) => isFavorite);
}

export function hasTopChoice({ exhibitors }: BoothGroup): boolean {
  return exhibitors.some(({ isTopChoice }) => isTopChoice);
}

/** At a shared booth with a favorite, only the favorites count. */
export function isBoothVisited(group: BoothGroup): boolean {
  const isStop = hasFavorite(group);
  return group.exhibitors.every(
    ({ isVisited, isFavorite }) => isVisited || (isStop && !isFavorite),
  );
}

/** Orders `groups` into a walk from `start`. Booths with no position come last. */
function sortByRoute(
  groups: BoothGroup[],
  plan: HallPlan | null,
  start: Waypoint | null | undefined,
): BoothGroup[] {
  if (!plan) {
    return groups;
  }
  const convertToPixels = ({ x, y }: Waypoint): Waypoint => ({
    x: x * plan.widthPx,
    y: y * plan.heightPx,
  });
  const waypoints = groups.flatMap(group =>
    group.position ? [{ ...convertToPixels(group.position), group }] : [],
  );
  const route = computeVisitOrder(
    waypoints,
    start ? convertToPixels(start) : undefined,
  );
  return [
    ...route.map(({ group }) => group),
    ...groups.filter(group => !group.position),
  ];
}

/** The top choices come first, and the walk to the others starts at the last of them. */
function sortByVisitOrder(
  groups: BoothGroup[],
  plan: HallPlan | null,
): BoothGroup[] {
  const [topChoices, others] = partition(groups, hasTopChoice);
  const firstLeg = sortByRoute(topChoices, plan, plan?.entrancePosition);
  const firstLegEnd = firstLeg.filter(({ position }) => position).pop();
  const secondStart = firstLegEnd?.position ?? plan?.entrancePosition;
  return [...firstLeg, ...sortByRoute(others, plan, secondStart)];
}

/** Returns the numbers that visits have recorded. Of two stops with one number, the first keeps it. */
function indexVisitedStops(groups: BoothGroup[]): Map<number, BoothGroup> {
  const groupsByNumber = new Map<number, BoothGroup>();
  for (const group of groups) {
    const stopNumber = group.exhibitors.find(
      ({ isVisited, visitedStopNumber }) => isVisited && visitedStopNumber > 0,
    )?.visitedStopNumber;
    if (stopNumber && !groupsByNumber.has(stopNumber)) {
      groupsByNumber.set(stopNumber, group);
    }
  }
  return groupsByNumber;
}

/**
 * Numbers the favorite booths in visit order, or in the order of `groups` when there is no
 * `plan`. A visited stop keeps its number, and the others take the numbers that remain.
 */
export function buildStops(
  groups: BoothGroup[],
  plan: HallPlan | null,
): Stop[] {
  const orderedGroups = sortByVisitOrder(groups.filter(hasFavorite), plan);
  const groupsByNumber = indexVisitedStops(orderedGroups);
  const numberedGroups = new Set(groupsByNumber.values());
  let freeNumber = 1;
  for (const group of orderedGroups) {
    if (!numberedGroups.has(group)) {
      while (groupsByNumber.has(freeNumber)) {
        freeNumber++;
      }
      groupsByNumber.set(freeNumber, group);
    }
  }
  const stops = [...groupsByNumber].map(([stopNumber, group]) => ({
    ...group,
    stopNumber,
    isVisited: isBoothVisited(group),
  }));
  return sortBy(stops, ['stopNumber']);
}

/** Returns the stop at which `exhibitorId` is a favorite. */
export function findExhibitorStop(
  stops: Stop[],
  exhibitorId: string,
): Stop | undefined {
  return stops.find(({ exhibitors }) =>
    exhibitors.some(({ id, isFavorite }) => isFavorite && id === exhibitorId),
  );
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
