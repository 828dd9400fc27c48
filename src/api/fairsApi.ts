import type { ApiClient } from './apiClient';
import { fetchDelta } from './syncApi';
import type {
  Booth,
  Delta,
  Exhibitor,
  Fair,
  FloorPlan,
  Logo,
  Tip,
} from './types';

/** The item type of each delta endpoint under `/fairs/{id}`. */
export interface CatalogItems {
  exhibitors: Exhibitor;
  booths: Booth;
  'floor-plan': FloorPlan;
  tips: Tip;
  logos: Logo;
}

export type CatalogEndpoint = keyof CatalogItems;

export async function fetchFairs(client: ApiClient): Promise<Fair[]> {
  return (await client.get<Fair[]>('/fairs')).data;
}

export function fetchCatalogDelta<TEndpoint extends CatalogEndpoint>(
  client: ApiClient,
  fairId: string,
  endpoint: TEndpoint,
  since?: string,
): Promise<Delta<CatalogItems[TEndpoint]>> {
  return fetchDelta(client, `/fairs/${fairId}/${endpoint}`, since);
}
