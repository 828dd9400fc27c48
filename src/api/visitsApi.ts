import type { ApiClient } from './apiClient';
import type { BatchResult, Delta, Visit, VisitWrite } from './types';

export async function fetchVisitDelta(
  client: ApiClient,
  since?: string,
): Promise<Delta<Visit>> {
  return (await client.get<Delta<Visit>>('/visits', { params: { since } }))
    .data;
}

export async function putVisits(
  client: ApiClient,
  items: VisitWrite[],
): Promise<BatchResult<Visit>[]> {
  const response = await client.put<{ results: BatchResult<Visit>[] }>(
    '/visits',
    { items },
  );
  return response.data.results;
}
