import { useSnackbar } from '../../components/Snackbar';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { setFavorite } from '../../db/favoriteRepository';
import { updateVisit } from '../../db/visitRepository';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';

interface ExhibitorToggles {
  toggleFavorite: () => void;
  toggleVisited: () => void;
}

/**
 * Toggles `isFavorite` and `isVisited` of `exhibitor`. Set `offersUndo` where
 * the change takes the exhibitor's row or card off the screen.
 */
export function useExhibitorToggles(
  { id: exhibitorId, name, isFavorite, isVisited }: ExhibitorListing,
  { offersUndo = false } = {},
): ExhibitorToggles {
  const writeFavorite = useUnawaitedWrite(setFavorite);
  const writeVisit = useUnawaitedWrite(updateVisit);
  const showSnackbar = useSnackbar();

  function showUndo(message: string, undo: () => void): void {
    showSnackbar({ message, action: { label: 'Undo', onPress: undo } });
  }

  return {
    toggleFavorite: () => {
      writeFavorite({ exhibitorId, isFavorite: !isFavorite });
      if (offersUndo && isFavorite) {
        showUndo(`Removed ${name} from favorites.`, () =>
          writeFavorite({ exhibitorId, isFavorite: true }),
        );
      }
    },
    toggleVisited: () => {
      writeVisit({ exhibitorId, isVisited: !isVisited });
      if (offersUndo && !isVisited) {
        showUndo(`Marked ${name} as visited.`, () =>
          writeVisit({ exhibitorId, isVisited: false }),
        );
      }
    },
  };
}
