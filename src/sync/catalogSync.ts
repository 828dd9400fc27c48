import { hasErrorCode } from '../api/ApiError';
import { type CatalogEndpoint, fetchCatalogDelta } from '../api/fairsApi';
import {
  buildCatalogCursorKey,
  CATALOG_ENDPOINTS,
  catalogDeltaWriters,
  storeFair,
} from '../db/catalogRepository';
import { pullDelta } from './pullDelta';
import { settleAll } from './settleAll';
import type { SyncContext, SyncResource } from './syncResource';

function pullEndpoint<TEndpoint extends CatalogEndpoint>(
  { apiClient, database }: SyncContext,
  fairId: string,
  endpoint: TEndpoint,
): Promise<void> {
  return pullDelta(database, {
    cursorKey: buildCatalogCursorKey(endpoint, fairId),
    fetchDelta: since => fetchCatalogDelta(apiClient, fairId, endpoint, since),
    applyDelta: (transaction, delta) =>
      catalogDeltaWriters[endpoint](transaction, fairId, delta),
  });
}

/** Exhibitors, booths, floor plan and tips of the active fair. */
export const catalogSync: SyncResource = {
  async pull(context) {
    const fair = context.activeFair.getFair();
    if (fair === null) {
      return;
    }
    await context.database.runInTransaction(transaction =>
      storeFair(transaction, fair),
    );
    try {
      await settleAll(
        CATALOG_ENDPOINTS.map(endpoint =>
          pullEndpoint(context, fair.id, endpoint),
        ),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'fair_not_found')) {
        throw error;
      }
      await context.activeFair.clearUnpublished(fair.id);
    }
  },
};

export const fairListSync: SyncResource = {
  async pull({ activeFair, apiClient, fairList }) {
    await activeFair.updateDetails(await fairList.refreshFairs(apiClient));
  },
};
