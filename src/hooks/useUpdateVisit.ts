import { updateVisit, type VisitEdit } from '../db/visitRepository';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

export function useUpdateVisit(): DatabaseWrite<VisitEdit> {
  return useDatabaseWrite(updateVisit);
}
