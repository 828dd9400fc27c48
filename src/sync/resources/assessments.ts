import { eq } from 'drizzle-orm';

import { syncAssessments } from '../../api/assessmentsApi';
import type { Assessment, AssessmentInput, Delta } from '../../api/types';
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
import { getCursor, getEpoch, setCursor } from '../../db/cursorRepository';
import type { Reader, Transaction } from '../../db/database';
import { enqueueTable, type OutboxEntry } from '../../db/outboxRepository';
import { assessments } from '../../db/schema';
import { parseCursor } from '../engine/parseCursor';
import { pullDelta } from '../engine/pullDelta';
import { pushOutbox } from '../engine/pushOutbox';
import { settleAll } from '../engine/settleAll';
import type { Announcement, SyncResource } from '../engine/syncResource';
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

  async pull({ apiClient, database }, { scopeId: exhibitorId, announcement }) {
    if (await isRevisionStored(database.reader, exhibitorId, announcement)) {
      return;
    }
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
  await pushOutbox<Assessment>(database, {
    resource: 'assessment',
    entries,
    sendRows: async ids => {
      const rows = await listAssessmentRows(database.reader, ids);
      const items = rows.map(convertToInput);
      const since = await getCursor(
        database.reader,
        buildAssessmentCursorKey(exhibitorId),
      );
      const response = await syncAssessments(apiClient, {
        fairId,
        since,
        items,
      });
      await database.runInTransaction(transaction =>
        storePushDelta(transaction, exhibitorId, response),
      );
      return response.results;
    },
    storeItems: storeAssessments,
  });
}

/** Stores the delta that comes with the results of a push, which saves a pull. */
async function storePushDelta(
  transaction: Transaction,
  exhibitorId: string,
  delta: Delta<Assessment>,
): Promise<void> {
  const { epoch, scope } = parseCursor(delta.cursor);
  // The server may have been restored, or the membership replaced, since the last poll.
  if (
    epoch !== (await getEpoch(transaction)) ||
    scope !== exhibitorId.replaceAll('-', '')
  ) {
    return;
  }
  const { id: userId } = await getAccount(transaction);
  await applyAssessmentDelta(transaction, delta, { userId, exhibitorId });
  await setCursor(
    transaction,
    buildAssessmentCursorKey(exhibitorId),
    delta.cursor,
  );
}

/** Whether a stored delta already has the announced revision. */
async function isRevisionStored(
  reader: Reader,
  exhibitorId: string,
  announcement: Announcement,
): Promise<boolean> {
  const cursor = await getCursor(reader, buildAssessmentCursorKey(exhibitorId));
  const announcedRevision =
    announcement.revisions[`assessments:${exhibitorId}`];
  if (cursor === undefined || announcedRevision === undefined) {
    return false;
  }
  const { epoch, revision } = parseCursor(cursor);
  return epoch === announcement.epoch && revision >= announcedRevision;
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
