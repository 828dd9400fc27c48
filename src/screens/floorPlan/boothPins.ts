import type { BoothExhibitor, BoothGroup } from '../../db/floorPlanQueries';
import {
  hasFavorite,
  hasTopChoice,
  isBoothVisited,
  type Stop,
} from '../../utils/visitStops';
import { formatBooth } from '../exhibitors/exhibitorLabels';
import type { Point } from './camera';

/** Seekers see their own marks; a recruiter sees only which booth is theirs. */
export type Viewer =
  { role: 'seeker' } | { role: 'recruiter'; exhibitorId: string | undefined };

export type PinVariant =
  'default' | 'favorite' | 'topChoice' | 'visited' | 'own';

export interface Pin {
  id: string;
  position: Point;
  /** The accessible name. */
  label: string;
  variant: PinVariant;
  /** Null outside "Favorites only". */
  stopNumber: number | null;
  /** The exhibitor that represents the booth: the viewer's own or a favorite, if there is one. */
  exhibitor: BoothExhibitor;
  exhibitorCount: number;
}

const VARIANT_LABELS: Record<PinVariant, string | null> = {
  default: null,
  favorite: 'favorite',
  topChoice: 'top choice',
  visited: 'visited',
  own: 'your booth',
};

export function isOwnBooth(group: BoothGroup, viewer: Viewer): boolean {
  return (
    viewer.role === 'recruiter' &&
    group.exhibitors.some(({ id }) => id === viewer.exhibitorId)
  );
}

function getPinVariant(group: BoothGroup, viewer: Viewer): PinVariant {
  if (viewer.role === 'recruiter') {
    return isOwnBooth(group, viewer) ? 'own' : 'default';
  }
  if (isBoothVisited(group)) {
    return 'visited';
  }
  if (hasTopChoice(group)) {
    return 'topChoice';
  }
  return hasFavorite(group) ? 'favorite' : 'default';
}

/** Builds one pin for each of `groups` that has a position. */
export function buildPins(
  groups: (BoothGroup | Stop)[],
  viewer: Viewer,
): Pin[] {
  return groups.flatMap(group => {
    const { id, position, exhibitors } = group;
    const exhibitor =
      exhibitors.find(candidate =>
        viewer.role === 'recruiter'
          ? candidate.id === viewer.exhibitorId
          : candidate.isFavorite,
      ) ?? exhibitors[0];
    if (!position || !exhibitor) {
      return [];
    }
    const variant = getPinVariant(group, viewer);
    const stopNumber = 'stopNumber' in group ? group.stopNumber : null;
    const label = [
      formatBooth(group.label),
      stopNumber && `stop ${stopNumber}`,
      VARIANT_LABELS[variant],
    ]
      .filter(Boolean)
      .join(', ');
    const exhibitorCount = exhibitors.length;
    return {
      id,
      position,
      label,
      variant,
      stopNumber,
      exhibitor,
      exhibitorCount,
    };
  });
}

/** For example "Alder Valley +2". */
export function formatPinName({ exhibitor, exhibitorCount }: Pin): string {
  return exhibitorCount > 1
    ? `${exhibitor.name} +${exhibitorCount - 1}`
    : exhibitor.name;
}
