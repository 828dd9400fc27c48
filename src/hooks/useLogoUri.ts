import { findLogoUri } from '../db/catalogRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the data URI of the exhibitor's logo thumbnail, or null if it has none. */
export function useLogoUri(exhibitorId: string): string | null {
  const { data } = useDatabaseQuery({
    queryKey: ['logoUri', exhibitorId],
    queryFn: reader => findLogoUri(reader, exhibitorId),
  });
  return data ?? null;
}
