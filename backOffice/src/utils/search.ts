import { deburr } from 'es-toolkit/string';

export function buildSearchText(texts: (string | null)[]): string {
  return deburr(texts.join(' ')).toLowerCase();
}

/** Returns a test of whether a `buildSearchText` result contains every word of `query`. */
export function createMatcher(query: string): (searchText: string) => boolean {
  const words = buildSearchText([query]).split(/[\s,]+/);
  return searchText => words.every(word => searchText.includes(word));
}
