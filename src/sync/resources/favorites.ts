import { putBatch } from '../../api/syncApi';
import type { Favorite, FavoriteWrite } from '../../api/types';
import { listFavorites, storeFavorites } from '../../db/favoriteRepository';
import { declareUserRows } from '../engine/declareUserRows';
import { isExhibitorUnknown } from './isExhibitorUnknown';

export const favoriteResource = declareUserRows<Favorite>({
  name: 'favorites',
  resource: 'favorite',
  getItemId: favorite => favorite.exhibitorId,
  sendRows: async ({ apiClient, database }, exhibitorIds) =>
    putBatch<FavoriteWrite, Favorite>(
      apiClient,
      '/favorites',
      await listFavorites(database.reader, exhibitorIds),
    ),
  storeItems: storeFavorites,
  shouldDiscard: isExhibitorUnknown,
});
