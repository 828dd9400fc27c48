import { eq } from 'drizzle-orm';

import { syncAssessments } from '../../api/assessmentsApi';
import type { Assessment, AssessmentInput } from '../../api/types';
import { getAccount } from '../../db/accountRepository';
import type { AssessmentRow } from '../../db/assessmentQueries';
import {
  applyAssessmentDelta,
  buildAssessmentCursorKey,
  listAssessmentRows,
  listQueuedAssessments,
  requeueTemporaryRejections,
  resolveRejectedDeletions,
  storeAssessments,
} from '../../db/assessmentSyncRepository';
import { getCursor } from '../../db/cursorRepository';
import { enqueueTable, type OutboxEntry } from '../../db/outboxRepository';
import { assessments } from '../../db/schema';
import { pullDelta } from '../engine/pullDelta';
import { pushOutbox } from '../engine/pushOutbox';
import { settleAll } from '../engine/settleAll';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';
import { accountResource } from './account';

/** Syncs every membership, so that inactive and unpublished fairs are included. */
export const assessmentResource: SyncResource = {
  name: 'assessments',
  dependsOn: accountResource,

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

  async pull({ apiClient, database }, { scopeId: exhibitorId }) {
    const { id: userId, memberships } = await getAccount(database.reader);
    const fairId = memberships.find(
      membership => membership.exhibitorId === exhibitorId,
    )?.fairId;
    if (fairId === undefined) {
      throw new Error(`The account has no membership of ${exhibitorId}.`);
    }
    await pullDelta(database, {
      cursorKey: buildAssessmentCursorKey(exhibitorId),
      fetchDelta: since =>
        syncAssessments(apiClient, { fairId, since, items: [] }),
      applyDelta: (transaction, delta) =>
        applyAssessmentDelta(transaction, delta, { userId, exhibitorId }),
    });
  },

  resend: ({ database }) =>
    database.runInTransaction(async transaction => {
      const { id: userId } = await getAccount(transaction);
      await enqueueTable(
        transaction,
        'assessment',
        eq(assessments.recruiterId, userId),
      );
    }),

  async requeueRejected(transaction) {
    for (const { exhibitorId } of (await getAccount(transaction)).memberships) {
      await requeueTemporaryRejections(transaction, exhibitorId);
    }
  },
};

async function pushEntries(
  { apiClient, database }: SyncContext,
  { fairId, exhibitorId }: Pick<AssessmentRow, 'fairId' | 'exhibitorId'>,
  entries: OutboxEntry[],
): Promise<void> {
  // Each response also carries a delta, which only a pull stores. Advancing
  // `since` keeps the earlier batches out of it.
  let since = await getCursor(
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
      since = response.cursor;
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
    // A restored database may lack the seeker; it then stores this copy.
    seeker: row.seeker,
    isCodeUnknown: row.isCodeUnknown,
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
    fieldUpdatedAt: row.fieldUpdatedAt,
    deleted: row.deleted,
  };
}
