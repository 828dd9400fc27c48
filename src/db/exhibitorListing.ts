import { eq, sql } from 'drizzle-orm';
import type { SQLiteSelect } from 'drizzle-orm/sqlite-core';

import type { Exhibitor } from '../api/types';
import { booths, exhibitors, favorites, visits } from './schema';

/** What a list row shows of an exhibitor, with the user's own marks. */
export interface ExhibitorListing extends Pick<
  Exhibitor,
  'id' | 'name' | 'type' | 'city' | 'state' | 'logoUrl' | 'openPositions'
> {
  boothLabel: string | null;
  isFavorite: boolean;
  isVisited: boolean;
}

export const LISTING_COLUMNS = {
  id: exhibitors.id,
  name: exhibitors.name,
  type: exhibitors.type,
  city: exhibitors.city,
  state: exhibitors.state,
  logoUrl: exhibitors.logoUrl,
  openPositions: exhibitors.openPositions,
  boothLabel: sql<string | null>`${booths.label}`,
  isFavorite: sql`coalesce(${favorites.isFavorite}, 0)`.mapWith(Boolean),
  isVisited: sql`coalesce(${visits.isVisited}, 0)`.mapWith(Boolean),
};

/** Adds the joins that `LISTING_COLUMNS` reads to a selection from `exhibitors`. */
export function joinExhibitorState<T extends SQLiteSelect>(selection: T): T {
  selection
    .leftJoin(booths, eq(booths.id, exhibitors.boothId))
    .leftJoin(favorites, eq(favorites.exhibitorId, exhibitors.id))
    .leftJoin(visits, eq(visits.exhibitorId, exhibitors.id));
  return selection;
}
