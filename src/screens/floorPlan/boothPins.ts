import type { BoothGroup } from '../../db/floorPlanQueries';
import { formatBooth } from '../exhibitors/exhibitorLabels';
import type { Pin, PinVariant } from './PlanPin';
import type { Stop } from '../../utils/visitStops';

/** Seekers see their own marks; a recruiter sees only which booth is theirs. */
export type Viewer =
  { role: 'seeker' } | { role: 'recruiter'; exhibitorId: string | undefined };

export function isOwnBooth(group: BoothGroup, viewer: Viewer): boolean {
  return (
    viewer.role === 'recruiter' &&
    group.exhibitors.some(({ id }) => id === viewer.exhibitorId)
  );
}

function getPinVariant(group: BoothGroup | Stop, viewer: Viewer): PinVariant {
  if (viewer.role === 'recruiter') {
    return isOwnBooth(group, viewer) ? 'own' : 'default';
  }
  const isVisited =
    'stopNumber' in group
      ? group.isVisited
      : group.exhibitors.every(exhibitor => exhibitor.isVisited);
  if (isVisited) {
    return 'visited';
  }
  return group.exhibitors.some(exhibitor => exhibitor.isFavorite)
    ? 'favorite'
    : 'default';
}

const VARIANT_LABELS: Record<PinVariant, string | null> = {
  default: null,
  favorite: 'favorite',
  visited: 'visited',
  own: 'your booth',
};

/** Builds one pin for each of `groups` that has a position. */
export function buildPins(
  groups: (BoothGroup | Stop)[],
  viewer: Viewer,
): Pin[] {
  return groups.flatMap(group => {
    const { id, position } = group;
    if (!position) {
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
    return [{ id, position, label, variant, stopNumber }];
  });
}
