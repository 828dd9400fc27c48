// SQLite reads every row once per substring, so a search sends it only the
// substrings that can add a match.

import type { SearchTerm } from '../utils/textSearch';

/** The searchable text of a whole fair. */
export interface FairText {
  /** Every exhibitor's `searchText`, joined. */
  exhibitorText: string;
  /** Every booth's `searchText`, joined. */
  boothText: string;
  /** The words that a misspelled query is compared with. */
  words: string[];
}

/** A term, and those of its substrings that each table is searched for. */
export interface TermLookup {
  term: SearchTerm;
  exhibitorSubstrings: string[];
  boothSubstrings: string[];
}

/** "lake" finds every row that "lakeview" does. */
function removeRedundantSubstrings(term: SearchTerm): string[] {
  return term.filter(
    substring =>
      !term.some(other => other !== substring && substring.includes(other)),
  );
}

export function buildTermLookups(
  terms: SearchTerm[],
  { exhibitorText, boothText }: FairText,
): TermLookup[] {
  return terms.map(term => {
    const substrings = removeRedundantSubstrings(term);
    return {
      term,
      exhibitorSubstrings: substrings.filter(substring =>
        exhibitorText.includes(substring),
      ),
      boothSubstrings: substrings.filter(substring =>
        boothText.includes(substring),
      ),
    };
  });
}
