import type { SeekerProfile } from '../api/types';
import { normalizeSearchText } from './searchText';

/** The subjects that fit the seeker's certification area, and their preferred grades. */
export interface MatchCriteria {
  subjects: string[];
  gradeLevels: string[];
}

const AREA_SEPARATOR = /[,;/&+]|\band\b/;
const WORD_SEPARATOR = /[\s().:\u2013-]+/;
/** Words of a certificate's title that name a level and not a subject. */
const LEVEL_WORD =
  /^(elementary|primary|secondary|middle|high|school|grades?|teacher|pre|pk|k|\d+)$/;
const SYNONYMS = new Map([
  ['mathematics', 'math'],
  ['maths', 'math'],
  ['sciences', 'science'],
  ['ed', 'education'],
  ['sped', 'special education'],
  ['pe', 'physical education'],
  ['ela', 'english language arts'],
]);
const MAX_SUGGESTION_COUNT = 8;

function buildAreaKey(area: string): string {
  const words = area
    .split(WORD_SEPARATOR)
    .filter(word => word !== '')
    .map(word => SYNONYMS.get(word) ?? word);
  const subjectKey = words.filter(word => !LEVEL_WORD.test(word)).join(' ');
  // In "Elementary education" the level is the subject.
  const isLevelOnly = subjectKey === '' || subjectKey === 'education';
  return isLevelOnly
    ? words.filter(word => word !== 'education').join(' ')
    : subjectKey;
}

function buildAreaKeys(text: string): string[] {
  return normalizeSearchText(text)
    .split(AREA_SEPARATOR)
    .map(buildAreaKey)
    .filter(key => key !== '');
}

/**
 * Returns the `subjects` that fit `certArea`. Whole areas are compared, so
 * "Secondary Mathematics" fits "Math" and "Computer Science" does not fit "Science".
 */
export function findMatchingSubjects(
  subjects: string[],
  certArea: string,
): string[] {
  const certAreaKeys = buildAreaKeys(certArea);
  return subjects.filter(subject =>
    buildAreaKeys(subject).some(key => certAreaKeys.includes(key)),
  );
}

/** Returns the `subjects` that complete or fit a partly typed certification area. */
export function suggestSubjects(
  subjects: string[],
  certAreaText: string,
): string[] {
  const query = normalizeSearchText(certAreaText);
  const matchingSubjects = findMatchingSubjects(subjects, certAreaText);
  return subjects
    .filter(
      subject =>
        normalizeSearchText(subject).includes(query) ||
        matchingSubjects.includes(subject),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function buildMatchCriteria(
  subjects: string[],
  profile: SeekerProfile | null,
): MatchCriteria {
  return {
    subjects: findMatchingSubjects(subjects, profile?.certArea ?? ''),
    gradeLevels: profile?.gradePrefs ?? [],
  };
}
