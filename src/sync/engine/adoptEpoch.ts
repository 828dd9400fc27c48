import { getEpoch, setEpoch } from '../../db/cursorRepository';
import type { SyncContext } from '../syncContext';
import type { SyncResource } from './syncResource';

/**
 * The restore rule: a changed epoch means that the server has lost its recent
 * writes, so every resource sends the user's rows again. The epoch is stored
 * last, so that an interrupted run is repeated.
 */
export async function adoptEpoch(
  context: SyncContext,
  resources: SyncResource[],
  epoch: string,
): Promise<void> {
  const { database } = context;
  const storedEpoch = await getEpoch(database.reader);
  if (storedEpoch === epoch) {
    return;
  }
  if (storedEpoch !== undefined) {
    for (const resource of resources) {
      await resource.resend?.(context);
    }
  }
  await database.runInTransaction(transaction => setEpoch(transaction, epoch));
}
