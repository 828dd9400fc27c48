import { fetchFairs } from '../../api/fairsApi';
import { storePublishedFairs } from '../../db/fairRepository';
import type { SyncResource } from '../engine/syncResource';

export const fairResource: SyncResource = {
  name: 'fairs',
  async pull({ activeFair, apiClient, database }) {
    const fairs = await fetchFairs(apiClient);
    await database.runInTransaction(transaction =>
      storePublishedFairs(transaction, fairs),
    );
    await activeFair.updateDetails(fairs);
  },
};
