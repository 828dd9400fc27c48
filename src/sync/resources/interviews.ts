import { fetchInterviewDelta } from '../../api/interviewsApi';
import { putBatch } from '../../api/syncApi';
import type { Interview, InterviewWrite } from '../../api/types';
import { getAccount } from '../../db/accountRepository';
import type { Reader } from '../../db/database';
import {
  applyInterviewDelta,
  buildInterviewCursorKey,
  confirmInterviewEdits,
  enqueueStoredInterviews,
  type InterviewEditRow,
  listConfirmedIds,
  listInterviewEdits,
  purgeFormerBoothInterviews,
  requeueTemporaryInterviewRejections,
  SEEKER_SCOPE_ID,
} from '../../db/interviewSyncRepository';
import { pullDelta } from '../engine/pullDelta';
import { pushOutbox } from '../engine/pushOutbox';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';
import { accountResource } from './account';

export const interviewResource: SyncResource = {
  name: 'interviews',
  // A booth's delta also lists its possible interviewers.
  revisionNames: ['interviews', 'members'],
  dependsOn: accountResource,

  push: ({ apiClient, database }) =>
    pushOutbox<Interview>(database, {
      resource: 'interview',
      async sendRows(ids) {
        const edits = await listInterviewEdits(database.reader, ids);
        const confirmedIds = await listConfirmedIds(database.reader, ids);
        const items = edits.map(edit => ({
          ...convertToWrite(edit),
          isResent: confirmedIds.has(edit.id),
        }));
        return putBatch(apiClient, '/interviews', items);
      },
      storeItems: confirmInterviewEdits,
    }),

  pull: (context, { scopeId }) => pullInterviews(context, scopeId),

  resend: ({ database }) => database.runInTransaction(enqueueStoredInterviews),

  requeueRejected: async transaction =>
    requeueTemporaryInterviewRejections(
      transaction,
      await listExhibitorIds(transaction),
    ),
};

export const formerBoothInterviewResource: SyncResource = {
  name: 'formerBoothInterviews',
  revisionNames: ['account'],
  dependsOn: accountResource,
  pull: ({ database }) =>
    database.runInTransaction(async transaction =>
      purgeFormerBoothInterviews(
        transaction,
        await listExhibitorIds(transaction),
      ),
    ),
};

async function listExhibitorIds(reader: Reader): Promise<string[]> {
  return (await getAccount(reader)).memberships.map(
    ({ exhibitorId }) => exhibitorId,
  );
}

async function pullInterviews(
  { apiClient, database }: SyncContext,
  scopeId: string,
): Promise<void> {
  const { memberships } = await getAccount(database.reader);
  const fairId = memberships.find(
    ({ exhibitorId }) => exhibitorId === scopeId,
  )?.fairId;
  if (scopeId !== SEEKER_SCOPE_ID && fairId === undefined) {
    throw new Error(`The account has no membership of ${scopeId}.`);
  }
  await pullDelta(database, {
    cursorKey: buildInterviewCursorKey(scopeId),
    fetchDelta: since => fetchInterviewDelta(apiClient, { fairId, since }),
    applyDelta: (transaction, delta) =>
      applyInterviewDelta(transaction, scopeId, delta),
  });
}

function convertToWrite({
  scopeId,
  content,
}: InterviewEditRow): InterviewWrite {
  const { id, startsAt, status, updatedAt, exhibitorId, location } = content;
  const answer = { id, startsAt, status, updatedAt };
  if (content.isPrivate) {
    return {
      ...answer,
      exhibitorId,
      location,
      interviewerName: content.interviewerName,
    };
  }
  if (scopeId === SEEKER_SCOPE_ID) {
    return answer;
  }
  return {
    ...answer,
    exhibitorId,
    location,
    seekerCode: content.seekerCode,
    walkUpName: content.candidateName,
    assessmentId: content.assessmentId,
    interviewerId: content.interviewerId,
    sharesInterviewerEmail: content.interviewerEmail !== null,
  };
}
