import type { Exhibitor } from '../../api/types';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import type { ExhibitorSort } from '../../db/exhibitorSearch';
import type { Facet } from '../../db/exhibitorSearchCriteria';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';

export const TYPE_LABELS: Record<Exhibitor['type'], string> = {
  public: 'Public school',
  charter: 'Charter',
  private: 'Private',
  district: 'District',
  other: 'Other',
};

export const FACET_LABELS: Record<Facet, string> = {
  type: 'Type',
  gradeLevels: 'Grades',
  subjects: 'Subjects',
  regions: 'Regions',
};

export const SORT_LABELS: Record<ExhibitorSort, string> = {
  name: 'Name',
  bestMatch: 'Best match',
  openPositions: 'Open positions',
  startingSalary: 'Starting salary',
  booth: 'Booth',
};

export function formatFacetValue(facet: Facet, value: string): string {
  return facet === 'type' ? TYPE_LABELS[value as Exhibitor['type']] : value;
}

export function formatBooth(boothLabel: string | null): string {
  return boothLabel === null ? 'Booth to be announced' : `Booth ${boothLabel}`;
}

/** For example "District · Salem, OR". An import gives type `other` to a row that states none. */
export function formatTypeAndLocation(
  { type, city, state }: ExhibitorListing,
  showsType = type !== 'other',
): string {
  const location = [city, state].filter(Boolean).join(', ');
  return joinDetails(showsType ? TYPE_LABELS[type] : null, location);
}

export function formatMatch(matchingSubjects: string[]): string {
  return `Good match: ${matchingSubjects.join(', ')}`;
}

export function formatSalary(salary: number): string {
  return `$${formatNumber(salary)}`;
}

/** For example "Booth 104 · 24 positions". */
export function formatBoothAndPositions({
  boothLabel,
  openPositions,
}: ExhibitorListing): string {
  const booth = formatBooth(boothLabel);
  return openPositions === null
    ? booth
    : `${booth} · ${formatCount(openPositions, 'position')}`;
}
