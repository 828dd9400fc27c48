import { useMemo } from 'react';

import {
  createTextSearch,
  type SearchField,
  type TextSearchResult,
} from '../utils/textSearch';

/** Searches a list in memory. The index is rebuilt when `items` or `getFields` changes identity. */
export function useTextSearch<TItem>(
  items: TItem[],
  getFields: (item: TItem) => SearchField[],
  query: string,
): TextSearchResult<TItem> {
  const search = useMemo(
    () => createTextSearch(items, getFields),
    [items, getFields],
  );
  return useMemo(() => search(query), [search, query]);
}
