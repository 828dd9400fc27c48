import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array';

import type { ExhibitorSummary } from '../api/types';
import type { Transaction } from './database';
import { exhibitors, notes, visits } from './schema';

/** Updates the contact details in every stored copy of each exhibitor. */
export async function storeExhibitorSummaries(
  transaction: Transaction,
  summaries: ExhibitorSummary[],
): Promise<void> {
  for (const exhibitor of uniqBy(summaries, summary => summary.id)) {
    const { id, contactEmail, website } = exhibitor;
    await transaction
      .update(exhibitors)
      .set({ contactEmail, website })
      .where(eq(exhibitors.id, id));
    for (const table of [notes, visits]) {
      await transaction
        .update(table)
        .set({ exhibitor })
        .where(eq(table.exhibitorId, id));
    }
  }
}
