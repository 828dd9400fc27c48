import { fetchDelta } from '../../api/syncApi';
import type { BatchResult } from '../../api/types';
import { deleteRows } from '../../db/bulkWrites';
import { enqueueTable, listQueuedIds } from '../../db/outboxRepository';
import { OUTBOX_KEY_COLUMNS } from '../../db/schema';
import type { SyncContext } from '../syncContext';
import { pullDelta } from './pullDelta';
import { type OutboxSender, pushOutbox } from './pushOutbox';
import type { SyncResource } from './syncResource';

interface UserRowsDeclaration<TItem> extends Omit<
  OutboxSender<TItem>,
  'entries' | 'sendRows'
> {
  /** Names the revision, the cursor and the delta endpoint, `GET /<name>`. */
  name: string;
  getItemId(item: TItem): string;
  sendRows(
    context: SyncContext,
    entityIds: string[],
  ): Promise<BatchResult<TItem>[]>;
}

/** Declares a table in the user's scope, all of whose rows the user writes. */
export function declareUserRows<TItem>(
  declaration: UserRowsDeclaration<TItem>,
): Required<Pick<SyncResource, 'name' | 'push' | 'pull' | 'resend'>> {
  const { name, resource, getItemId, storeItems } = declaration;
  const keyColumn = OUTBOX_KEY_COLUMNS[resource];
  return {
    name,

    push: context =>
      pushOutbox(context.database, {
        ...declaration,
        sendRows: entityIds => declaration.sendRows(context, entityIds),
      }),

    pull: ({ apiClient, database }) =>
      pullDelta(database, {
        cursorKey: name,
        fetchDelta: since => fetchDelta<TItem>(apiClient, `/${name}`, since),
        async applyDelta(transaction, { items, deletedIds }) {
          // The push of a queued row returns the stored one, so no change is lost.
          const queuedIds = await listQueuedIds(transaction, resource);
          await deleteRows(
            transaction,
            keyColumn.table,
            keyColumn,
            deletedIds.filter(id => !queuedIds.has(id)),
          );
          await storeItems(
            transaction,
            items.filter(item => !queuedIds.has(getItemId(item))),
          );
        },
      }),

    resend: ({ database }) =>
      database.runInTransaction(transaction =>
        enqueueTable(transaction, resource),
      ),
  };
}
