import { asc, eq, sql } from 'drizzle-orm';

import type { FloorPlan } from '../api/types';
import type { Reader } from './database';
import {
  type ExhibitorListing,
  joinExhibitorState,
  LISTING_COLUMNS,
} from './exhibitorListing';
import { booths, exhibitors, floorPlans } from './schema';

/** A booth and its exhibitors. An exhibitor with no booth forms a group of its own. */
export interface BoothGroup {
  /** The booth's id, or the exhibitor's when it has no booth. */
  id: string;
  label: string | null;
  position: { x: number; y: number } | null;
  exhibitors: ExhibitorListing[];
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
): Promise<BoothGroup[]> {
  const selection = reader
    .select({
      exhibitor: LISTING_COLUMNS,
      groupId: sql<string>`coalesce(${booths.id}, ${exhibitors.id})`,
      x: sql<number | null>`${booths.x}`,
      y: sql<number | null>`${booths.y}`,
    })
    .from(exhibitors)
    .$dynamic();
  const rows = await joinExhibitorState(selection)
    .where(eq(exhibitors.fairId, fairId))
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
