import { setFavorite, type FavoriteEdit } from '../db/favoriteRepository';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

export function useSetFavorite(): DatabaseWrite<FavoriteEdit> {
  return useDatabaseWrite(setFavorite);
}
