import type { UseQueryResult } from '@tanstack/react-query';

import { findNote, type LocalNote } from '../db/noteRepository';
import { notes, outbox } from '../db/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useNote(exhibitorId: string): UseQueryResult<LocalNote | null> {
  return useDatabaseQuery({
    queryKey: ['note', exhibitorId],
    tables: [notes, outbox],
    queryFn: reader => findNote(reader, exhibitorId),
  });
}
