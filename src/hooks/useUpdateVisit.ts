import { updateVisit, type VisitEdit } from '../db/visitRepository';
import { useUnawaitedWrite } from './useUnawaitedWrite';

export function useUpdateVisit(): (edit: VisitEdit) => void {
  return useUnawaitedWrite(updateVisit);
}
