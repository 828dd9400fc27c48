import { maxBy } from 'es-toolkit/array';

import type { FollowUp } from '../../db/followUpQueries';
import type { CsvTable } from '../../utils/csv';
import { buildSectionRows, type SectionRow } from '../../utils/sectionRows';
import {
  buildSearchText,
  matchesTerm,
  type SearchTerm,
} from '../../utils/textSearch';

export function groupByFair(followUps: FollowUp[]): SectionRow<FollowUp>[] {
  return buildSectionRows(followUps, {
    getKey: ({ exhibitor }) => exhibitor.id,
    getSection: ({ exhibitor }) => ({
      key: exhibitor.fairId,
      title: exhibitor.fairName,
    }),
  });
}

export function getNoteSearchFields({
  exhibitor,
  noteText,
  replacedTexts,
}: FollowUp): string[] {
  return [noteText, ...replacedTexts, exhibitor.name, exhibitor.fairName];
}

/** The version of a note that matches the most `terms`; in a tie, the newest that is not empty. */
export function findShownText(
  { noteText, replacedTexts }: FollowUp,
  terms: SearchTerm[],
): string {
  const texts = [noteText, ...replacedTexts].filter(text => text !== '');
  return (
    maxBy(
      texts,
      text =>
        terms.filter(term => matchesTerm(buildSearchText([text]), term)).length,
    ) ?? ''
  );
}

export function buildNotesTable(notes: FollowUp[]): CsvTable {
  return {
    header: [
      'Fair',
      'Exhibitor',
      'Note',
      'Visited',
      'Followed up',
      'Website',
      'Contact',
      'Other versions',
    ],
    rows: notes.map(
      ({ exhibitor, noteText, replacedTexts, isVisited, isFollowedUp }) => [
        exhibitor.fairName,
        exhibitor.name,
        noteText,
        isVisited ? 'Yes' : 'No',
        isFollowedUp ? 'Yes' : 'No',
        exhibitor.website,
        exhibitor.contactEmail,
        replacedTexts.join('\n\n'),
      ],
    ),
  };
}
