import type { Exhibitor, ExhibitorField } from '../exhibitorFields';

export type ListField = 'subjects' | 'regions' | 'incentives';
export type TextField = Exclude<
  ExhibitorField,
  ListField | 'gradeLevels' | 'type'
>;

/** Text goes to the server as typed, and the server cleans it as it does an imported cell. */
export type ExhibitorFormValues = Record<TextField, string> &
  Pick<Exhibitor, ListField | 'gradeLevels' | 'type'>;

export function getFormValues(
  exhibitor: Exhibitor | undefined,
): ExhibitorFormValues {
  const getText = (field: TextField): string =>
    String(exhibitor?.[field] ?? '');
  return {
    name: getText('name'),
    boothLabel: getText('boothLabel'),
    type: exhibitor?.type ?? 'other',
    city: getText('city'),
    state: getText('state'),
    gradeLevels: exhibitor?.gradeLevels ?? [],
    subjects: exhibitor?.subjects ?? [],
    regions: exhibitor?.regions ?? [],
    incentives: exhibitor?.incentives ?? [],
    openPositions: getText('openPositions'),
    startingSalary: getText('startingSalary'),
    website: getText('website'),
    applicationUrl: getText('applicationUrl'),
    contactEmail: getText('contactEmail'),
    description: getText('description'),
  };
}
