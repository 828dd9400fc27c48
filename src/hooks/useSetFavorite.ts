import { type FavoriteEdit, setFavorite } from '../db/favoriteRepository';
import { useUnawaitedWrite } from './useUnawaitedWrite';

export function useSetFavorite(): (edit: FavoriteEdit) => void {
  return useUnawaitedWrite(setFavorite);
}
