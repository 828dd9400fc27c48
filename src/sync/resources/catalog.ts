import { type CatalogEndpoint, fetchCatalogDelta } from '../../api/fairsApi';
import {
  buildCatalogCursorKey,
  catalogDeltaWriters,
  findHallImageUrl,
} from '../../db/catalogRepository';
import { getCursor, setCursor } from '../../db/cursorRepository';
import type { Transaction } from '../../db/database';
import { trackFavoriteChanges } from '../../db/favoriteChangeRepository';
import { settleAll } from '../engine/settleAll';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';

export interface FairResource extends SyncResource {
  revisionNames: CatalogEndpoint[];
}

interface FetchedDelta {
  cursor: string;
  store(transaction: Transaction): Promise<void>;
}

async function fetchEndpoint<TEndpoint extends CatalogEndpoint>(
  { apiClient, database }: SyncContext,
  fairId: string,
  endpoint: TEndpoint,
): Promise<FetchedDelta> {
  const cursorKey = buildCatalogCursorKey(endpoint, fairId);
  const since = await getCursor(database.reader, cursorKey);
  const delta = await fetchCatalogDelta(apiClient, fairId, endpoint, since);
  return {
    cursor: delta.cursor,
    async store(transaction) {
      await catalogDeltaWriters[endpoint](transaction, fairId, delta);
      await setCursor(transaction, cursorKey, delta.cursor);
    },
  };
}

/**
 * Declares endpoints of a fair that are stored together, as of one revision of
 * the fair. Their responses are of the same revision if their cursors are equal.
 */
function declareFairContent(
  name: string,
  endpoints: CatalogEndpoint[],
): FairResource {
  return {
    name,
    revisionNames: endpoints,
    async pull(context, { scopeId: fairId, changedNames, announcement }) {
      const fetchEndpoints = (
        names: CatalogEndpoint[],
      ): Promise<FetchedDelta[]> =>
        settleAll(
          names.map(endpoint => fetchEndpoint(context, fairId, endpoint)),
        );

      let deltas = await fetchEndpoints(
        endpoints.filter(endpoint => changedNames.includes(endpoint)),
      );
      // An endpoint that was skipped is current only as of the announcement.
      const skippedCursors =
        deltas.length < endpoints.length ? [announcement.fairRevision] : [];
      if (!areCursorsEqual(deltas, skippedCursors)) {
        deltas = await fetchEndpoints(endpoints);
        if (!areCursorsEqual(deltas)) {
          throw new Error(`Fair ${fairId} changed during its download.`);
        }
      }
      await context.database.runInTransaction(transaction =>
        trackFavoriteChanges(transaction, fairId, async () => {
          for (const delta of deltas) {
            await delta.store(transaction);
          }
        }),
      );
    },
  };
}

function areCursorsEqual(
  deltas: FetchedDelta[],
  otherCursors: string[] = [],
): boolean {
  return (
    new Set([...deltas.map(({ cursor }) => cursor), ...otherCursors]).size === 1
  );
}

export const catalogResource = declareFairContent('catalog', [
  'exhibitors',
  'booths',
  'floor-plan',
]);

export const tipResource = declareFairContent('tips', ['tips']);

export const logoResource: SyncResource = {
  ...declareFairContent('logos', ['logos']),
  // On a slow network, the catalog gets the bandwidth first.
  dependsOn: catalogResource,
  isOptional: true,
};

export const hallImageResource: SyncResource = {
  name: 'hallImage',
  revisionNames: ['floor-plan'],
  dependsOn: catalogResource,
  isOptional: true,
  async pull({ database, imageCache }, { scopeId: fairId }) {
    const imageUrl = await findHallImageUrl(database.reader, fairId);
    if (imageUrl !== null) {
      await imageCache.downloadIfMissing(imageUrl);
    }
  },
};
