import { range } from 'es-toolkit/math';
import { escapeRegExp } from 'es-toolkit/string';
import { distance } from 'fastest-levenshtein';

const MIN_WORD_LENGTH = 3;
/** A shorter word is one edit from the start of too many others. */
const MIN_PREFIX_LENGTH = 5;
const TWO_EDIT_WORD_LENGTH = 7;

/** Every spelling of `word` with two adjacent letters swapped. */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Cuts `word` into `partCount` parts of about the same length. */
function splitEvenly(word: string, partCount: number): string[] {
  const partLength = word.length / partCount;
  return range(partCount).map(index =>
    word.slice(
      Math.round(index * partLength),
      Math.round((index + 1) * partLength),
    ),
  );
}

/**
 * Returns the `candidates` with the fewest edits from `word`, which may be
 * typed only in part. An edit adds, removes, replaces or swaps a letter. A word
 * that a candidate contains is no typo, and neither is one with a digit: booth
 * 112 is not a spelling of booth 113.
 */
export function findNearSpellings(
  word: string,
  candidates: string[],
): string[] {
  if (
    word.length < MIN_WORD_LENGTH ||
    /\d/.test(word) ||
    candidates.some(candidate => candidate.includes(word))
  ) {
    return [];
  }
  const maxEditCount = word.length < TWO_EDIT_WORD_LENGTH ? 1 : 2;
  const transpositions = new Set(listTranspositions(word));

  function countEdits(spelling: string): number {
    if (Math.abs(spelling.length - word.length) > maxEditCount) {
      return Infinity;
    }
    return transpositions.has(spelling) ? 1 : distance(word, spelling);
  }

  function countEditsToStart(candidate: string): number {
    if (word.length < MIN_PREFIX_LENGTH || candidate.length <= word.length) {
      return countEdits(candidate);
    }
    // The longer prefix allows for a letter that `word` lacks.
    return Math.min(
      countEdits(candidate.slice(0, word.length)),
      countEdits(candidate.slice(0, word.length + 1)),
      countEdits(candidate),
    );
  }

  // With more parts than edits, a near spelling keeps one part or is a transposition.
  const fragments = [...splitEvenly(word, maxEditCount + 1), ...transpositions];
  const fragmentPattern = new RegExp(fragments.map(escapeRegExp).join('|'));
  const similarWords = candidates.filter(candidate =>
    fragmentPattern.test(candidate),
  );
  const editCounts = similarWords.map(countEditsToStart);
  const minEditCount = editCounts.includes(1) ? 1 : maxEditCount;
  return similarWords.filter((_, index) => editCounts[index] === minEditCount);
}
