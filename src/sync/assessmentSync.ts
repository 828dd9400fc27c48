import { syncAssessments } from '../api/assessmentsApi';
import type { Assessment, AssessmentInput } from '../api/types';
import { getAccount } from '../db/accountRepository';
import type { AssessmentRow } from '../db/assessmentRepository';
import {
  applyAssessmentDelta,
  buildAssessmentCursorKey,
  listAssessmentRows,
  listQueuedAssessments,
  purgeFormerColleagues,
  resolveRejectedDeletions,
  storeAssessments,
} from '../db/assessmentSyncRepository';
import { getCursor } from '../db/cursorRepository';
import type { OutboxEntry } from '../db/outboxRepository';
import { pullDelta } from './pullDelta';
import { pushOutbox } from './pushOutbox';
import { settleAll } from './settleAll';
import type { SyncContext, SyncResource } from './syncResource';

/** Syncs every membership, so that inactive and unpublished fairs are included. */
export const assessmentSync: SyncResource = {
  async push(context) {
    const { database } = context;
    const pendingRows = (await listQueuedAssessments(database.reader)).filter(
      ({ entry }) => entry.rejectionCode === null,
    );
    if (pendingRows.length === 0) {
      return;
    }
    const fairIdsByExhibitorId = new Map(
      pendingRows.map(({ assessment }) => [
        assessment.exhibitorId,
        assessment.fairId,
      ]),
    );
    await settleAll(
      [...fairIdsByExhibitorId].map(([exhibitorId, fairId]) => {
        const entries = pendingRows
          .filter(({ assessment }) => assessment.exhibitorId === exhibitorId)
          .map(({ entry }) => entry);
        return pushEntries(context, { fairId, exhibitorId }, entries);
      }),
    );
    await database.runInTransaction(resolveRejectedDeletions);
  },

  async pull({ apiClient, database }) {
    const { id: userId, memberships } = await getAccount(database.reader);
    const exhibitorIds = memberships.map(membership => membership.exhibitorId);
    await database.runInTransaction(transaction =>
      purgeFormerColleagues(transaction, userId, exhibitorIds),
    );
    await settleAll(
      memberships.map(({ fairId, exhibitorId }) =>
        pullDelta<Assessment>(database, {
          cursorKey: buildAssessmentCursorKey(exhibitorId),
          fetchDelta: since =>
            syncAssessments(apiClient, { fairId, since, items: [] }),
          applyDelta: (transaction, delta) =>
            applyAssessmentDelta(transaction, delta, { userId, exhibitorId }),
        }),
      ),
    );
  },
};

async function pushEntries(
  { apiClient, database }: SyncContext,
  { fairId, exhibitorId }: Pick<AssessmentRow, 'fairId' | 'exhibitorId'>,
  entries: OutboxEntry[],
): Promise<void> {
  // The response also carries a delta, which the cursor keeps small.
  const since = await getCursor(
    database.reader,
    buildAssessmentCursorKey(exhibitorId),
  );
  await pushOutbox<Assessment>(database, {
    resource: 'assessment',
    entries,
    sendRows: async ids => {
      const rows = await listAssessmentRows(database.reader, ids);
      const items = rows.map(convertToInput);
      const response = await syncAssessments(apiClient, {
        fairId,
        since,
        items,
      });
      return response.results;
    },
    storeItems: storeAssessments,
  });
}

function convertToInput(row: AssessmentRow): AssessmentInput {
  return {
    id: row.id,
    exhibitorId: row.exhibitorId,
    seekerCode: row.seekerCode,
    // A restored database may lack the seeker; the name keeps the row valid.
    walkUpName: row.walkUpName ?? (row.seeker?.displayName || null),
    walkUpContact: row.walkUpContact,
    communication: row.communication,
    knowledge: row.knowledge,
    professionalism: row.professionalism,
    overall: row.overall,
    comment: row.comment,
    followUp: row.followUp,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    deleted: row.deleted,
  };
}
