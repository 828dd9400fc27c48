import type { ApiClient } from './apiClient';
import type { BatchResult, Delta, Favorite, FavoriteWrite } from './types';

export async function fetchFavoriteDelta(
  client: ApiClient,
  since?: string,
): Promise<Delta<Favorite>> {
  return (
    await client.get<Delta<Favorite>>('/favorites', { params: { since } })
  ).data;
}

export async function putFavorites(
  client: ApiClient,
  items: FavoriteWrite[],
): Promise<BatchResult<Favorite>[]> {
  const response = await client.put<{ results: BatchResult<Favorite>[] }>(
    '/favorites',
    { items },
  );
  return response.data.results;
}
