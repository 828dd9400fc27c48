import { putBatch } from '../../api/syncApi';
import type { Visit, VisitWrite } from '../../api/types';
import { pickTimestampedFields } from '../../db/fieldTimestamps';
import { listVisits, storeVisits } from '../../db/visitRepository';
import { declareUserRows } from '../engine/declareUserRows';
import { isExhibitorUnknown } from './isExhibitorUnknown';

function convertToWrite(visit: Visit): VisitWrite {
  const { exhibitorId, updatedAt, fieldUpdatedAt } = visit;
  return {
    ...pickTimestampedFields(visit, fieldUpdatedAt),
    exhibitorId,
    updatedAt,
    fieldUpdatedAt,
  };
}

export const visitResource = declareUserRows<Visit>({
  name: 'visits',
  resource: 'visit',
  getItemId: visit => visit.exhibitorId,
  sendRows: async ({ apiClient, database }, exhibitorIds) =>
    putBatch<VisitWrite, Visit>(
      apiClient,
      '/visits',
      (await listVisits(database.reader, exhibitorIds)).map(convertToWrite),
    ),
  storeItems: storeVisits,
  shouldDiscard: isExhibitorUnknown,
});
