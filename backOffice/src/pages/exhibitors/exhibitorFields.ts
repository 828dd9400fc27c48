import type { Schemas } from '../../api/types';

export type Exhibitor = Schemas['ExhibitorWithBooth'];
export type ExhibitorField = Exclude<
  keyof Schemas['ExhibitorUpdate'],
  'previousValues'
>;

export const FIELD_LABELS: Record<ExhibitorField, string> = {
  name: 'Name',
  boothLabel: 'Booth',
  type: 'Type',
  city: 'City',
  state: 'State',
  gradeLevels: 'Grade levels',
  subjects: 'Subjects',
  regions: 'Hiring regions',
  openPositions: 'Open positions',
  startingSalary: 'Starting salary',
  incentives: 'Incentives',
  website: 'Website',
  applicationUrl: 'Application link',
  contactEmail: 'Public contact e-mail',
  description: 'Description',
};

export const TYPE_LABELS: Record<Exhibitor['type'], string> = {
  district: 'District',
  public: 'Public school',
  charter: 'Charter',
  private: 'Private',
  other: 'Other',
};

export function formatLocation({
  city,
  state,
}: Pick<Exhibitor, 'city' | 'state'>): string {
  return [city, state].filter(Boolean).join(', ');
}

/** Returns "Alder Schools (Salem, OR)", which tells exhibitors of one name apart. */
export function formatNameWithLocation(
  exhibitor: Pick<Exhibitor, 'name' | 'city' | 'state'>,
): string {
  const location = formatLocation(exhibitor);
  return location ? `${exhibitor.name} (${location})` : exhibitor.name;
}
