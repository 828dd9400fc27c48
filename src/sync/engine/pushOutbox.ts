import { chunk } from 'es-toolkit/array';

import { ApiError } from '../../api/ApiError';
import type { BatchResult } from '../../api/types';
import type { Database, Reader, Transaction } from '../../db/database';
import {
  deleteEntries,
  listPendingEntries,
  type OutboxEntry,
  type OutboxResource,
  rejectEntry,
} from '../../db/outboxRepository';

/** The API's limit on items per batch write. */
export const MAX_BATCH_SIZE = 200;

export interface OutboxSender<TItem> {
  resource: OutboxResource;
  /** Defaults to every pending entry of `resource`. */
  entries?: OutboxEntry[];
  batchSize?: number;
  /** Reads the current rows and sends them in one request. */
  sendRows(entityIds: string[]): Promise<BatchResult<TItem>[]>;
  /** Replaces local rows with the rows as the server stored them. */
  storeItems(transaction: Transaction, items: TItem[]): Promise<void>;
  /** Whether to delete the entry of a rejected row that the user cannot correct. */
  shouldDiscard?(
    result: BatchResult<TItem>,
    reader: Reader,
  ): boolean | Promise<boolean>;
}

/** Adapts the response of a single-row endpoint for `sendRows`. */
export function buildAcceptedResult<TItem>(
  id: string,
  item: TItem,
): BatchResult<TItem> {
  return { id, status: 'accepted', item, errorCode: null, detail: null };
}

async function sendBatch<TItem>(
  sender: OutboxSender<TItem>,
  entityIds: string[],
): Promise<BatchResult<TItem>[]> {
  try {
    return await sender.sendRows(entityIds);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isRetryable) {
      throw error;
    }
    const { errorCode, message: detail } = error;
    return entityIds.map(id => ({
      id,
      status: 'rejected',
      item: null,
      errorCode,
      detail,
    }));
  }
}

async function applyResults<TItem>(
  transaction: Transaction,
  sender: OutboxSender<TItem>,
  sentEntries: OutboxEntry[],
  results: BatchResult<TItem>[],
): Promise<void> {
  const { resource } = sender;
  const sentVersions = new Map(
    sentEntries.map(entry => [entry.entityId, entry.version]),
  );
  // A row that was edited during the request stays queued for the next push.
  const unchangedIds = new Set(
    (await listPendingEntries(transaction, resource))
      .filter(entry => entry.version === sentVersions.get(entry.entityId))
      .map(entry => entry.entityId),
  );
  const finishedIds: string[] = [];
  const acceptedItems: TItem[] = [];
  for (const result of results.filter(({ id }) => unchangedIds.has(id))) {
    if (result.item !== null) {
      finishedIds.push(result.id);
      acceptedItems.push(result.item);
    } else if (await sender.shouldDiscard?.(result, transaction)) {
      finishedIds.push(result.id);
    } else {
      await rejectEntry(transaction, resource, result.id, {
        rejectionCode: result.errorCode,
        rejectionMessage: result.detail,
      });
    }
  }
  await deleteEntries(transaction, resource, finishedIds);
  await sender.storeItems(transaction, acceptedItems);
}

/** Sends pending entries in batches. Throws if a batch must be retried. */
export async function pushOutbox<TItem>(
  database: Database,
  sender: OutboxSender<TItem>,
): Promise<void> {
  const entries =
    sender.entries ??
    (await listPendingEntries(database.reader, sender.resource));
  for (const batch of chunk(entries, sender.batchSize ?? MAX_BATCH_SIZE)) {
    const results = await sendBatch(
      sender,
      batch.map(entry => entry.entityId),
    );
    await database.runInTransaction(transaction =>
      applyResults(transaction, sender, batch, results),
    );
  }
}
