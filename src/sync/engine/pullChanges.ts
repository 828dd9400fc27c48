import { groupBy } from 'es-toolkit/array';

import { listRevisions, storeRevisions } from '../../db/cursorRepository';
import type { SyncContext } from '../syncContext';
import { settleAll } from './settleAll';
import type { Announcement, SyncResource } from './syncResource';

interface ChangedRevision {
  key: string;
  name: string;
  scopeId: string;
  /** Includes the epoch, because a restored server reuses revision numbers. */
  value: string;
}

/** Returns the announced revisions that differ from those of the last pull. */
export async function listChangedRevisions(
  { database }: SyncContext,
  resource: SyncResource,
  { epoch, revisions }: Announcement,
): Promise<ChangedRevision[]> {
  const names = resource.revisionNames ?? [resource.name];
  const storedValues = await listRevisions(database.reader, resource.name);
  return Object.entries(revisions)
    .map(([key, revision]) => {
      const [name = '', scopeId = ''] = key.split(':');
      return { key, name, scopeId, value: `${epoch}.${revision}` };
    })
    .filter(
      ({ key, name, value }) =>
        names.includes(name) && storedValues.get(key) !== value,
    );
}

/** Pulls each scope of `changedRevisions`, and then records its revisions. */
export async function pullChanges(
  context: SyncContext,
  resource: SyncResource,
  announcement: Announcement,
  changedRevisions: ChangedRevision[],
): Promise<void> {
  const revisionsByScope = groupBy(changedRevisions, ({ scopeId }) => scopeId);
  await settleAll(
    Object.entries(revisionsByScope).map(async ([scopeId, revisions]) => {
      const changedNames = revisions.map(({ name }) => name);
      await resource.pull?.(context, { scopeId, changedNames, announcement });
      await context.database.runInTransaction(transaction =>
        storeRevisions(transaction, resource.name, revisions),
      );
    }),
  );
}
