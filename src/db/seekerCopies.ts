import { and, inArray, isNotNull, notInArray } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { assessments } from './schema';

/** Returns the codes of the seekers whose details an assessment holds. */
export async function listCopiedSeekerCodes(
  reader: Reader,
  excludedExhibitorIds: string[],
): Promise<string[]> {
  const rows = await reader
    .selectDistinct({ seekerCode: assessments.seekerCode })
    .from(assessments)
    .where(
      and(
        isNotNull(assessments.seeker),
        notInArray(assessments.exhibitorId, excludedExhibitorIds),
      ),
    );
  return rows.flatMap(row => row.seekerCode ?? []);
}

/** Leaves the assessments as the server does when their seeker deletes the account. */
export async function eraseSeekerCopies(
  transaction: Transaction,
  seekerCodes: string[],
): Promise<void> {
  await transaction
    .update(assessments)
    .set({ seeker: null, walkUpName: 'Deleted account', walkUpContact: null })
    .where(
      and(
        isNotNull(assessments.seeker),
        inArray(assessments.seekerCode, seekerCodes),
      ),
    );
}
