import { normalizeSearchText } from '../utils/searchText';

// A normalized query contains no line break, so it cannot match across fields.
const FIELD_SEPARATOR = '\n';
const PADDED_NUMBER_LENGTH = 10;

/** Zero-pads digit runs, so that SQLite's binary collation puts A2 before A10. */
function buildNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Derives the columns that exhibitor search filters and sorts by. */
export function buildExhibitorKeys(exhibitor: {
  name: string;
  city: string | null;
  subjects: string[];
}): { searchText: string; sortName: string } {
  const fields = [exhibitor.name, exhibitor.city ?? '', ...exhibitor.subjects];
  return {
    searchText: fields.map(normalizeSearchText).join(FIELD_SEPARATOR),
    sortName: buildNaturalSortKey(exhibitor.name),
  };
}

/** Derives the columns that match and order a booth by its label. */
export function buildBoothKeys(booth: { label: string }): {
  searchText: string;
  sortKey: string;
} {
  return {
    searchText: normalizeSearchText(booth.label),
    sortKey: buildNaturalSortKey(booth.label),
  };
}
