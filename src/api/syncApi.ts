import type { ApiClient } from './apiClient';
import type { BatchResult, Delta } from './types';

export async function fetchDelta<TItem>(
  client: ApiClient,
  path: string,
  since?: string,
): Promise<Delta<TItem>> {
  return (await client.get<Delta<TItem>>(path, { params: { since } })).data;
}

export async function putBatch<TWrite, TItem>(
  client: ApiClient,
  path: string,
  items: TWrite[],
): Promise<BatchResult<TItem>[]> {
  const response = await client.put<{ results: BatchResult<TItem>[] }>(path, {
    items,
  });
  return response.data.results;
}
