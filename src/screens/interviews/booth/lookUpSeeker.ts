import { fetchSeeker } from '../../../api/assessmentsApi';
import type { Seeker } from '../../../api/types';
import { saveCandidateSchedule } from '../../../db/offerRepository';
import type { UserSession } from '../../../session/UserSession';

/** Fetches the seeker, and stores their busy times for an offer that is made offline. */
export async function lookUpSeeker(
  { apiClient, database }: UserSession,
  fairId: string,
  seekerCode: string,
): Promise<Seeker> {
  const { busySlots, ...seeker } = await fetchSeeker(
    apiClient,
    seekerCode,
    fairId,
  );
  await database.runInTransaction(transaction =>
    saveCandidateSchedule(transaction, {
      fairId,
      seekerCode,
      source: 'lookup',
      busyStarts: (busySlots ?? []).map(startsAt => Date.parse(startsAt)),
    }),
  );
  return seeker;
}
