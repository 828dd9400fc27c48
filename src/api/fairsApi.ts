import type { ApiClient } from './apiClient';
import type { Booth, Delta, Exhibitor, Fair, FloorPlan, Tip } from './types';

/** The item type of each delta endpoint under `/fairs/{id}`. */
export interface CatalogItems {
  exhibitors: Exhibitor;
  booths: Booth;
  'floor-plan': FloorPlan;
  tips: Tip;
}

export type CatalogEndpoint = keyof CatalogItems;

export async function fetchFairs(client: ApiClient): Promise<Fair[]> {
  return (await client.get<Fair[]>('/fairs')).data;
}

export async function fetchCatalogDelta<TEndpoint extends CatalogEndpoint>(
  client: ApiClient,
  fairId: string,
  endpoint: TEndpoint,
  since?: string,
): Promise<Delta<CatalogItems[TEndpoint]>> {
  const response = await client.get<Delta<CatalogItems[TEndpoint]>>(
    `/fairs/${fairId}/${endpoint}`,
    { params: { since } },
  );
  return response.data;
}
