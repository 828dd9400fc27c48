import { useSnackbar } from '../../components/Snackbar';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { useUpdateVisit } from '../../hooks/useUpdateVisit';

interface ExhibitorMarks {
  toggleFavorite: () => void;
  toggleVisited: () => void;
}

/** Toggles the seeker's marks on `exhibitor` and reports a failed write. */
export function useExhibitorMarks(exhibitor: ExhibitorListing): ExhibitorMarks {
  const setFavorite = useSetFavorite();
  const updateVisit = useUpdateVisit();
  const showSnackbar = useSnackbar();
  const { id: exhibitorId, isFavorite, isVisited } = exhibitor;

  function showSaveError(): void {
    showSnackbar({ message: 'Couldn’t save on this phone. Try again.' });
  }

  return {
    toggleFavorite: () =>
      void setFavorite({ exhibitorId, isFavorite: !isFavorite }).catch(
        showSaveError,
      ),
    toggleVisited: () =>
      void updateVisit({ exhibitorId, isVisited: !isVisited }).catch(
        showSaveError,
      ),
  };
}
