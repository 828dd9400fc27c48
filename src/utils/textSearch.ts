import { union, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { findNearSpellings } from './nearSpellings';
import { normalizeSearchText } from './searchText';
import { findSubjects, findSubjectsByWord, SUBJECT_WORDS } from './subjects';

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
/** A longer field is prose, in which a subject's name is just a word. */
const MAX_TITLE_LENGTH = 80;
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
function listSpellings(word: string): string[] {
  const spacedWord = word.replace(PUNCTUATION, ' ').trim();
  return uniq([removePunctuation(word), spacedWord]);
}

/** Matches only a field that is the subject's name, so that "mathematics" does not find Mathis. */
function buildSubjectSubstring(subjectName: string): string {
  return FIELD_SEPARATOR + normalizeSearchText(subjectName) + FIELD_SEPARATOR;
}

/** Returns one term per word. Punctuation counts only in a query that has nothing else. */
export function parseQuery(query: string): SearchTerm[] {
  const text = normalizeSearchText(query);
  const words = text.split(QUERY_WORD_SEPARATOR).filter(removePunctuation);
  if (words.length === 0) {
    return text === '' ? [] : [[text]];
  }
  const subjectsByWord = findSubjectsByWord(words.map(removePunctuation));
  return words.map((word, index) => [
    ...listSpellings(word),
    ...subjectsByWord[index]!.map(buildSubjectSubstring),
  ]);
}

export function matchesTerm(searchText: string, term: SearchTerm): boolean {
  return term.some(substring => searchText.includes(substring));
}

/** The distinct words of `searchTexts` and the subjects' names, for `correctTerms`. */
export function listWords(searchTexts: string[]): string[] {
  return union(searchTexts.join('').match(WORD) ?? [], SUBJECT_WORDS);
}

/** Adds to each term its near spellings among `words`. Returns null if no term has any. */
export function correctTerms(
  terms: SearchTerm[],
  words: string[],
): SearchTerm[] | null {
  const additions = terms.map(term =>
    findNearSpellings(term[0]!, words).flatMap(parseQuery).flat(),
  );
  return additions.some(addition => addition.length > 0)
    ? terms.map((term, index) => union(term, additions[index]!))
    : null;
}

function findSubjectsInField(field: SearchField): string[] {
  return field && field.length <= MAX_TITLE_LENGTH ? findSubjects(field) : [];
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
    items
      .map(getFields)
      .map(fields =>
        buildSearchText([...fields, ...fields.flatMap(findSubjectsInField)]),
      ),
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
    const correctedTerms =
      matches.length === 0 ? correctTerms(terms, getWords()) : null;
    if (correctedTerms === null) {
      return { items: matches, terms, isApproximate: false };
    }
    const nearMatches = filterItems(correctedTerms);
    return {
      items: nearMatches,
      terms: correctedTerms,
      isApproximate: nearMatches.length > 0,
    };
  };
}
