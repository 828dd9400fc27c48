import type { UseQueryResult } from '@tanstack/react-query';

import { findNote, type LocalNote } from '../../db/noteRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function buildNoteQueryKey(exhibitorId: string): string[] {
  return ['note', exhibitorId];
}

export function useNote(exhibitorId: string): UseQueryResult<LocalNote | null> {
  return useDatabaseQuery({
    queryKey: buildNoteQueryKey(exhibitorId),
    queryFn: reader => findNote(reader, exhibitorId),
  });
}
