import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { findNearSpellings } from './nearSpellings';
import { normalizeSearchText } from './searchText';

/** One word of a query: the substrings, any of which satisfies it. */
export type SearchTerm = string[];

export interface TextSearchResult<TItem> {
  /** The matches, in the order of the indexed items. */
  items: TItem[];
  /** For `MatchingPassage`. Empty for an empty query. */
  terms: SearchTerm[];
  /** Whether nothing matched as typed, so that `items` match near spellings. */
  isApproximate: boolean;
}

export type SearchField = string | null | undefined;

// A normalized query contains no line break, so no word matches across fields.
const FIELD_SEPARATOR = '\n';
const PUNCTUATION = /[^\p{L}\p{N} ]+/gu;
const QUERY_WORD_SEPARATOR = /[ ,;/]/;
const WORD = /\p{L}+/gu;

function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION, '');
}

/** The text that terms are looked up in: each field with and without its punctuation. */
export function buildSearchText(fields: SearchField[]): string {
  const variants = fields.flatMap(field => {
    const text = normalizeSearchText(field ?? '');
    return [text, removePunctuation(text)];
  });
  return ['', ...uniq(variants.filter(Boolean)), ''].join(FIELD_SEPARATOR);
}

/** "a-12" also finds "A12" and "A 12". */
function buildTerm(word: string): SearchTerm {
  const spacedWord = word.replace(PUNCTUATION, ' ').trim();
  return uniq([removePunctuation(word), spacedWord]);
}

/** Returns one term per word. Punctuation counts only in a query that has nothing else. */
export function parseQuery(query: string): SearchTerm[] {
  const text = normalizeSearchText(query);
  const words = text.split(QUERY_WORD_SEPARATOR).filter(removePunctuation);
  if (words.length === 0) {
    return text === '' ? [] : [[text]];
  }
  return words.map(buildTerm);
}

export function matchesTerm(searchText: string, term: SearchTerm): boolean {
  return term.some(substring => searchText.includes(substring));
}

/** The distinct words of `searchTexts`, for `correctTerms`. */
export function listWords(searchTexts: string[]): string[] {
  return uniq(searchTexts.join('').match(WORD) ?? []);
}

/** Adds to each term the nearest of `words`, unless one of them contains it. */
export function correctTerms(
  terms: SearchTerm[],
  words: string[],
): SearchTerm[] {
  return terms.map(term => [...term, ...findNearSpellings(term[0]!, words)]);
}

/**
 * Indexes `items` and returns their search function. Each word of a query must
 * occur in some field, in any order, ignoring case, accents and punctuation.
 */
export function createTextSearch<TItem>(
  items: TItem[],
  getFields: (item: TItem) => SearchField[],
): (query: string) => TextSearchResult<TItem> {
  const getSearchTexts = once(() =>
    items.map(item => buildSearchText(getFields(item))),
  );
  const getWords = once(() => listWords(getSearchTexts()));

  function filterItems(terms: SearchTerm[]): TItem[] {
    return items.filter((_, index) =>
      terms.every(term => matchesTerm(getSearchTexts()[index]!, term)),
    );
  }

  return query => {
    const terms = parseQuery(query);
    const matches = filterItems(terms);
    if (matches.length > 0) {
      return { items: matches, terms, isApproximate: false };
    }
    const correctedTerms = correctTerms(terms, getWords());
    const nearMatches = filterItems(correctedTerms);
    return {
      items: nearMatches,
      terms: correctedTerms,
      isApproximate: nearMatches.length > 0,
    };
  };
}
