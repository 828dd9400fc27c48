import {
  and,
  asc,
  eq,
  inArray,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { FloorPlan } from '../api/types';
import type { Reader } from './database';
import {
  type ExhibitorListing,
  joinExhibitorState,
  LISTING_COLUMNS,
} from './exhibitorListing';
import { booths, exhibitors, favorites, floorPlans, visits } from './schema';

export interface BoothExhibitor extends ExhibitorListing {
  /** Is false unless the exhibitor is a favorite. */
  isTopChoice: boolean;
  /** The number that its stop had when it was visited, or 0. */
  visitedStopNumber: number;
}

/** A booth and its exhibitors. An exhibitor with no booth forms a group of its own. */
export interface BoothGroup {
  /** The booth's id, or the exhibitor's when it has no booth. */
  id: string;
  label: string | null;
  position: { x: number; y: number } | null;
  exhibitors: BoothExhibitor[];
}

export type HallPlan = Pick<
  FloorPlan,
  'imageUrl' | 'widthPx' | 'heightPx' | 'entrancePosition'
>;

export async function getFloorPlan(
  reader: Reader,
  fairId: string,
): Promise<HallPlan | null> {
  const [floorPlan] = await reader
    .select()
    .from(floorPlans)
    .where(eq(floorPlans.fairId, fairId));
  return floorPlan ?? null;
}

/** Lists occupied booths in natural label order, then exhibitors with no booth. */
export async function listBoothGroups(
  reader: Reader,
  fairId: string,
  condition?: SQL,
): Promise<BoothGroup[]> {
  const selection = reader
    .select({
      exhibitor: {
        ...LISTING_COLUMNS,
        isTopChoice:
          sql`coalesce(${visits.isTopChoice} and ${favorites.isFavorite}, 0)`.mapWith(
            Boolean,
          ),
        visitedStopNumber: sql<number>`coalesce(${visits.stopNumber}, 0)`,
      },
      groupId: sql<string>`coalesce(${booths.id}, ${exhibitors.id})`,
      x: sql<number | null>`${booths.x}`,
      y: sql<number | null>`${booths.y}`,
    })
    .from(exhibitors)
    .$dynamic();
  const rows = await joinExhibitorState(selection)
    .where(and(eq(exhibitors.fairId, fairId), condition))
    .orderBy(sql`${booths.sortKey} nulls last`, asc(exhibitors.sortName));

  const groups = new Map<string, BoothGroup>();
  for (const { exhibitor, groupId, x, y } of rows) {
    const group = groups.get(groupId) ?? {
      id: groupId,
      label: exhibitor.boothLabel,
      position: x === null || y === null ? null : { x, y },
      exhibitors: [],
    };
    group.exhibitors.push(exhibitor);
    groups.set(groupId, group);
  }
  return [...groups.values()];
}

/** Lists the positions of the booths that have no exhibitor. */
export async function listVacantBoothPositions(
  reader: Reader,
  fairId: string,
): Promise<{ x: number; y: number }[]> {
  const occupants = reader
    .select({ boothId: exhibitors.boothId })
    .from(exhibitors)
    .where(eq(exhibitors.boothId, booths.id));
  const rows = await reader
    .select({ x: booths.x, y: booths.y })
    .from(booths)
    .where(and(eq(booths.fairId, fairId), notExists(occupants)));
  return rows.flatMap(({ x, y }) => (x === null || y === null ? [] : { x, y }));
}

/** Lists the booths that have a favorite, with all their exhibitors. */
export function listFavoriteBoothGroups(
  reader: Reader,
  fairId: string,
): Promise<BoothGroup[]> {
  const favoriteBoothIds = reader
    .select({ boothId: exhibitors.boothId })
    .from(favorites)
    .innerJoin(exhibitors, eq(exhibitors.id, favorites.exhibitorId))
    .where(eq(favorites.isFavorite, true));
  return listBoothGroups(
    reader,
    fairId,
    or(
      eq(favorites.isFavorite, true),
      inArray(exhibitors.boothId, favoriteBoothIds),
    ),
  );
}

/** Returns the subjects of each exhibitor of the fair, for a search on the map. */
export function listExhibitorSubjects(
  reader: Reader,
  fairId: string,
): Promise<{ id: string; subjects: string[] }[]> {
  return reader
    .select({ id: exhibitors.id, subjects: exhibitors.subjects })
    .from(exhibitors)
    .where(eq(exhibitors.fairId, fairId));
}
