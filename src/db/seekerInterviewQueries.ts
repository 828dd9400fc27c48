import { eq, inArray } from 'drizzle-orm';
import { keyBy, sortBy } from 'es-toolkit/array';

import type { Interview } from '../api/types';
import type { Reader } from './database';
import {
  hasSameStart,
  type InterviewChange,
  isRemovedEntry,
} from './interviewChangeRepository';
import { type InterviewEntry, listInterviews } from './interviewRepository';
import { SEEKER_SCOPE_ID } from './interviewSyncRepository';
import { booths, exhibitors, interviewChanges } from './schema';

export interface SeekerInterview extends InterviewEntry {
  change: InterviewChange | null;
  /** The exhibitor's booth. */
  booth: { id: string; label: string } | null;
}

/** An unsent answer is void once the server's copy has moved or is canceled. */
function getCurrentInterview({
  interview,
  confirmed,
}: InterviewEntry): Interview {
  const isEditVoid =
    confirmed !== null &&
    (confirmed.status === 'canceled' ||
      (!interview.isPrivate && !hasSameStart(interview, confirmed)));
  return isEditVoid ? confirmed : interview;
}

/** Returns the seeker's interviews at every fair, by start time. */
export async function listSeekerInterviews(
  reader: Reader,
): Promise<SeekerInterview[]> {
  const entries = await listInterviews(reader, SEEKER_SCOPE_ID);
  const changesById = keyBy(
    await reader.select().from(interviewChanges),
    ({ interviewId }) => interviewId,
  );
  const boothRows = await reader
    .select({
      exhibitorId: exhibitors.id,
      label: booths.label,
      id: exhibitors.boothId,
    })
    .from(exhibitors)
    .innerJoin(booths, eq(booths.id, exhibitors.boothId))
    .where(
      inArray(
        exhibitors.id,
        entries.map(({ interview }) => interview.exhibitorId),
      ),
    );
  const boothsByExhibitorId = new Map(
    boothRows.map(({ exhibitorId, id, label }) => [
      exhibitorId,
      { id: id!, label },
    ]),
  );
  const seekerInterviews = entries
    .map(entry => ({
      ...entry,
      interview: getCurrentInterview(entry),
      change: changesById[entry.interview.id] ?? null,
      booth: boothsByExhibitorId.get(entry.interview.exhibitorId) ?? null,
    }))
    .filter(({ interview }) => !isRemovedEntry(interview));
  return sortBy(seekerInterviews, [
    ({ interview }) => Date.parse(interview.startsAt),
  ]);
}
