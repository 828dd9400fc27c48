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
  const { id: exhibitorId, isFavorite, isVisited } = exhibitor;

  return {
    toggleFavorite: () => setFavorite({ exhibitorId, isFavorite: !isFavorite }),
    toggleVisited: () => updateVisit({ exhibitorId, isVisited: !isVisited }),
  };
}
