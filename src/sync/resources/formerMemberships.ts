import { chunk } from 'es-toolkit/array';

import { fetchDeletedSeekerCodes } from '../../api/assessmentsApi';
import { getAccount } from '../../db/accountRepository';
import { purgeFormerColleagues } from '../../db/assessmentSyncRepository';
import {
  eraseSeekerCopies,
  listCopiedSeekerCodes,
} from '../../db/seekerCopies';
import { MAX_BATCH_SIZE } from '../engine/pushOutbox';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';
import { accountResource } from './account';

/** A former member keeps their own assessments, but no delta reports a deleted account to them. */
async function eraseDeletedSeekers({
  apiClient,
  database,
}: SyncContext): Promise<void> {
  const { memberships } = await getAccount(database.reader);
  const seekerCodes = await listCopiedSeekerCodes(
    database.reader,
    memberships.map(({ exhibitorId }) => exhibitorId),
  );
  for (const batch of chunk(seekerCodes, MAX_BATCH_SIZE)) {
    const deletedCodes = await fetchDeletedSeekerCodes(apiClient, batch);
    await database.runInTransaction(transaction =>
      eraseSeekerCopies(transaction, deletedCodes),
    );
  }
}

/** Removes what the user could see only through a membership that has ended. */
export const formerMembershipResource: SyncResource = {
  name: 'formerMemberships',
  revisionNames: ['account'],
  dependsOn: accountResource,

  async pull(context) {
    await context.database.runInTransaction(async transaction => {
      const { id: userId, memberships } = await getAccount(transaction);
      const exhibitorIds = memberships.map(({ exhibitorId }) => exhibitorId);
      await purgeFormerColleagues(transaction, userId, exhibitorIds);
    });
    await eraseDeletedSeekers(context);
  },

  refresh: eraseDeletedSeekers,
};
