import { and, eq, exists, getTableColumns, isNotNull, sql } from 'drizzle-orm';

import type { Exhibitor, SeekerProfile } from '../api/types';
import { buildMatchCriteria, type MatchCriteria } from '../utils/profileMatch';
import type { Reader } from './database';
import {
  type ExhibitorListing,
  joinExhibitorState,
  LISTING_COLUMNS,
} from './exhibitorListing';
import { buildMatchingSubjectsExpression } from './exhibitorSearchCriteria';
import { booths, exhibitors, floorPlans } from './schema';

export interface ExhibitorDetail
  extends ExhibitorListing, Omit<Exhibitor, 'updatedAt'> {
  /** `boothId` when the fair has a plan and the booth has a position on it. */
  mappedBoothId: string | null;
  /** Empty unless the exhibitor is a good match. */
  matchingSubjects: string[];
  matchCriteria: MatchCriteria;
}

/** Returns null for an exhibitor that is withdrawn or not on this phone. */
export async function findExhibitorDetail(
  reader: Reader,
  exhibitorId: string,
  profile: SeekerProfile | null,
): Promise<ExhibitorDetail | null> {
  const hasId = eq(exhibitors.id, exhibitorId);
  const isBoothMapped = and(
    isNotNull(booths.x),
    exists(
      reader
        .select()
        .from(floorPlans)
        .where(eq(floorPlans.fairId, exhibitors.fairId)),
    ),
  );
  const selection = reader
    .select({
      ...getTableColumns(exhibitors),
      ...LISTING_COLUMNS,
      mappedBoothId: sql<
        string | null
      >`case when ${isBoothMapped} then ${booths.id} end`,
    })
    .from(exhibitors)
    .$dynamic();
  const [exhibitor] = await joinExhibitorState(selection).where(hasId);
  if (!exhibitor) {
    return null;
  }
  const matchCriteria = buildMatchCriteria(exhibitor.subjectNames, profile);
  const [match] = await reader
    .select({ subjects: buildMatchingSubjectsExpression(matchCriteria) })
    .from(exhibitors)
    .where(hasId);
  return {
    ...exhibitor,
    matchCriteria,
    matchingSubjects: match?.subjects ?? [],
  };
}
