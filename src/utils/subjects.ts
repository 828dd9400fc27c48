import { uniq } from 'es-toolkit/array';

import vocabulary from '../api/subjects.json';
import { normalizeSearchText } from './searchText';

interface Subject {
  name: string;
  /** The broader subject that includes this one, as Science includes Biology. */
  parent?: string;
  /** Whether a certificate in this subject qualifies for its children too. */
  coversChildren?: boolean;
  /** Other names for the whole subject. */
  synonyms?: string[];
  /** Parts of the subject that need no certificate of their own. */
  specialties?: string[];
}

interface SubjectPhrase {
  subject: Subject;
  phrase: string;
  /** The index of the phrase's first word. */
  startIndex: number;
  wordCount: number;
}

const SUBJECTS: Subject[] = vocabulary.subjects;
export const SUBJECT_NAMES = SUBJECTS.map(subject => subject.name);
export const VOCABULARY_VERSION = vocabulary.version;

/** Phrases that name a subject only when alone: "Elementary Math" is Math. */
const QUALIFIERS = new Set(vocabulary.qualifiers);
const LIST_SEPARATOR = /[,;]/;
const CONJUNCTION = /[/&+]|\band\b/i;
/** "PreK-12" is a range of grades, and not the subject Early childhood. */
const GRADE_RANGE =
  /\b(pre-? ?)?(k|kindergarten) ?(-|\u2013|to|through) ?(grade )?\d+/gi;
/** "Core Subjects (Grades EC-6)" is the phrase "core subjects ec 6". */
const GRADE_WORD = /\bgrades?\b/gi;
/** Grades 5 to 9, and not "childhood education", which is Elementary education. */
const MIDDLE_GRADES = /\bmiddle childhood education\b/gi;
/** "Art, Elementary" is one title with its level, and not a list of two. */
const COMMA_BEFORE_LEVEL = /^([^,;]+),(\s*(?:elementary|primary)\s*)$/i;
/** While a query is typed, fewer letters are the start of too many other words. */
const MIN_PREFIX_LENGTH = 6;

function splitWords(text: string): string[] {
  const spelledText = normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/&/g, ' and ');
  return spelledText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function indexPhrases(
  listPhrases: (subject: Subject) => string[],
): Map<string, Subject> {
  return new Map(
    SUBJECTS.flatMap(subject =>
      listPhrases(subject).map(text => [splitWords(text).join(' '), subject]),
    ),
  );
}

const SUBJECTS_BY_NAME = indexPhrases(({ name, synonyms = [] }) => [
  name,
  ...synonyms,
]);
const SUBJECTS_BY_PHRASE = new Map([
  ...SUBJECTS_BY_NAME,
  ...indexPhrases(({ specialties = [] }) => specialties),
]);
const MAX_PHRASE_WORD_COUNT = Math.max(
  ...[...SUBJECTS_BY_PHRASE.keys()].map(phrase => phrase.split(' ').length),
);

/** The subjects' one-word names, such as "mathematics" and "sped". */
export const SUBJECT_WORDS = [...SUBJECTS_BY_NAME.keys()].filter(
  phrase => !phrase.includes(' '),
);

function findLongestPhrase(
  words: string[],
  startIndex: number,
  subjectsByPhrase: Map<string, Subject>,
): SubjectPhrase | null {
  const maxCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - startIndex);
  for (let wordCount = maxCount; wordCount > 0; wordCount--) {
    const phrase = words.slice(startIndex, startIndex + wordCount).join(' ');
    const subject = subjectsByPhrase.get(phrase);
    if (subject) {
      return { subject, phrase, startIndex, wordCount };
    }
  }
  return null;
}

/** The longest phrase wins, so "Political Science" is not read as Science. */
function listSubjectPhrases(
  words: string[],
  subjectsByPhrase: Map<string, Subject>,
): SubjectPhrase[] {
  const phrases: SubjectPhrase[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = findLongestPhrase(words, index, subjectsByPhrase);
    if (phrase) {
      phrases.push(phrase);
    }
    index += phrase?.wordCount ?? 1;
  }
  return phrases;
}

/** The conjunctions of `title` that a subject follows. */
function listConjunctions(
  title: string,
): { textBefore: string; subjectAfter: Subject }[] {
  const parts = title.split(CONJUNCTION).map(splitWords);
  return parts.flatMap((words, index) => {
    const phrase = findLongestPhrase(
      parts[index + 1] ?? [],
      0,
      SUBJECTS_BY_PHRASE,
    );
    return phrase
      ? { textBefore: words.join(' '), subjectAfter: phrase.subject }
      : [];
  });
}

function findSubjectsInTitle(title: string): string[] {
  const phrases = listSubjectPhrases(splitWords(title), SUBJECTS_BY_PHRASE);
  const conjunctions = listConjunctions(title);
  // In "Elementary/Special Education", the qualifier is a subject of its own.
  const mainPhrases = phrases.filter(
    ({ phrase }) =>
      !QUALIFIERS.has(phrase) ||
      conjunctions.some(({ textBefore }) => textBefore.endsWith(phrase)),
  );
  const subjects = (mainPhrases.length > 0 ? mainPhrases : phrases).map(
    ({ subject }) => subject,
  );
  // The parent is only a heading in "World Language - Spanish", but not in "History and Social Studies".
  const isHeading = (subject: Subject): boolean =>
    subjects.some(({ parent }) => parent === subject.name) &&
    !conjunctions.some(({ subjectAfter }) => subjectAfter === subject);
  return subjects
    .filter(subject => !isHeading(subject))
    .map(({ name }) => name);
}

/** Returns the vocabulary's subjects that `text`, a title or a list of titles, names. */
export function findSubjects(text: string): string[] {
  const titles = text
    .replace(GRADE_RANGE, '')
    .replace(GRADE_WORD, '')
    .replace(MIDDLE_GRADES, '')
    .replace(COMMA_BEFORE_LEVEL, '$1 $2')
    .split(LIST_SEPARATOR);
  return uniq(titles.flatMap(findSubjectsInTitle));
}

/** Replaces each of `typedSubjects` by the subjects that it names. An unknown one stays as typed. */
export function resolveSubjects(typedSubjects: string[]): string[] {
  return uniq(
    typedSubjects.flatMap(typedSubject => {
      const names = findSubjects(typedSubject);
      return names.length > 0 ? names : [typedSubject];
    }),
  );
}

/** Returns the subjects that a certificate in the subject `name` can be hired for. */
export function listCoveredSubjects(name: string): string[] {
  const subject = SUBJECTS.find(candidate => candidate.name === name);
  const children = subject?.coversChildren
    ? SUBJECTS.filter(({ parent }) => parent === name)
    : [];
  return [
    name,
    ...(subject?.parent ? [subject.parent] : []),
    ...children.map(child => child.name),
  ];
}

/** Returns, for each of a query's `words`, the subjects whose name it is, starts or is a part of. */
export function findSubjectsByWord(words: string[]): string[][] {
  const phrases = listSubjectPhrases(words, SUBJECTS_BY_NAME);
  return words.map((word, index) => {
    const enclosingSubjects = phrases
      .filter(
        ({ startIndex, wordCount }) =>
          index >= startIndex && index < startIndex + wordCount,
      )
      .map(({ subject }) => subject);
    const completedSubjects = SUBJECT_WORDS.filter(
      name => word.length >= MIN_PREFIX_LENGTH && name.startsWith(word),
    ).map(name => SUBJECTS_BY_NAME.get(name)!);
    return uniq([...enclosingSubjects, ...completedSubjects]).map(
      ({ name }) => name,
    );
  });
}
