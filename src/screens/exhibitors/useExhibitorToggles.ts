import { useSnackbar } from '../../components/Snackbar';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import {
  setRouteFavorite,
  setRouteTopChoice,
  setVisited,
} from '../../db/stopRepository';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';

interface ExhibitorToggles {
  toggleFavorite: () => void;
  toggleVisited: () => void;
  setTopChoice: (isTopChoice: boolean) => void;
}

/**
 * Toggles `isFavorite` and `isVisited` of `exhibitor`. Set `offersUndo` where
 * the change takes the exhibitor's row or card off the screen, and `undoOffset`
 * to raise the snackbar by that many points.
 */
export function useExhibitorToggles(
  { id: exhibitorId, name, isFavorite, isVisited }: ExhibitorListing,
  { offersUndo = false, undoOffset = 0 } = {},
): ExhibitorToggles {
  const writeFavorite = useUnawaitedWrite(setRouteFavorite);
  const writeVisit = useUnawaitedWrite(setVisited);
  const writeTopChoice = useUnawaitedWrite(setRouteTopChoice);
  const showSnackbar = useSnackbar();

  function showUndo(message: string, undo: () => void): void {
    showSnackbar({
      message,
      action: { label: 'Undo', onPress: undo },
      extraBottomOffset: undoOffset,
    });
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
    setTopChoice: isTopChoice => {
      writeTopChoice({ exhibitorId, isTopChoice });
      if (offersUndo) {
        showUndo(
          isTopChoice
            ? `${name} is a top choice.`
            : `${name} is back in walking order.`,
          () => writeTopChoice({ exhibitorId, isTopChoice: !isTopChoice }),
        );
      }
    },
  };
}
