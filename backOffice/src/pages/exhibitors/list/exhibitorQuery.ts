import { buildSearchText, createMatcher } from '../../../utils/search';
import { type Exhibitor, TYPE_LABELS } from '../exhibitorFields';

export type SortKey = 'name' | 'boothLabel';
export type FilterKey = keyof typeof FILTERS;

export const FILTERS = {
  all: { label: 'All', matches: () => true },
  noBooth: {
    label: 'No booth',
    matches: ({ isWithdrawn, boothLabel }) => !isWithdrawn && !boothLabel,
  },
  noLogo: {
    label: 'No logo',
    matches: ({ isWithdrawn, logoUrl }) => !isWithdrawn && !logoUrl,
  },
  noShow: { label: 'No-shows', matches: ({ isWithdrawn }) => isWithdrawn },
} satisfies Record<
  string,
  { label: string; matches: (exhibitor: Exhibitor) => boolean }
>;

const COLLATOR = new Intl.Collator('en-US', { numeric: true });

interface IndexedExhibitor {
  exhibitor: Exhibitor;
  searchText: string;
}

export function indexExhibitors(exhibitors: Exhibitor[]): IndexedExhibitor[] {
  return exhibitors.map(exhibitor => {
    const { name, city, state, boothLabel, type, subjects } = exhibitor;
    const texts = [
      name,
      city,
      state,
      boothLabel,
      TYPE_LABELS[type],
      ...subjects,
    ];
    return { exhibitor, searchText: buildSearchText(texts) };
  });
}

/** Returns a sorted copy, in which exhibitors without a booth come last by booth. */
export function sortExhibitors(
  items: IndexedExhibitor[],
  sortKey: SortKey,
): IndexedExhibitor[] {
  return [...items].sort((first, second) => {
    const [a, b] = [first.exhibitor[sortKey], second.exhibitor[sortKey]];
    return a && b ? COLLATOR.compare(a, b) : Number(!a) - Number(!b);
  });
}

/** Returns the exhibitors that contain every word of `query`. */
export function searchExhibitors(
  items: IndexedExhibitor[],
  query: string,
): Exhibitor[] {
  const isMatch = createMatcher(query);
  return items
    .filter(({ searchText }) => isMatch(searchText))
    .map(({ exhibitor }) => exhibitor);
}
