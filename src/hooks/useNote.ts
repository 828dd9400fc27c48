import type { UseQueryResult } from '@tanstack/react-query';

import { findNote, type LocalNote } from '../db/noteRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useNote(exhibitorId: string): UseQueryResult<LocalNote | null> {
  return useDatabaseQuery({
    queryKey: ['note', exhibitorId],
    queryFn: reader => findNote(reader, exhibitorId),
  });
}
