import type { FollowUp } from '../../db/followUpQueries';
import type { CsvTable } from '../../utils/csv';
import { normalizeSearchText } from '../../utils/searchText';
import { buildSectionRows, type SectionRow } from '../../utils/sectionRows';

export function hasNote(followUp: FollowUp): boolean {
  return followUp.noteText !== '';
}

export function groupByFair(followUps: FollowUp[]): SectionRow<FollowUp>[] {
  return buildSectionRows(followUps, {
    getKey: ({ exhibitor }) => exhibitor.id,
    getSection: ({ exhibitor }) => ({
      key: exhibitor.fairId,
      title: exhibitor.fairName,
    }),
  });
}

/** Matches `searchText` in the note, the exhibitor's name or the fair's name. */
export function searchNotes(notes: FollowUp[], searchText: string): FollowUp[] {
  const substring = normalizeSearchText(searchText);
  return notes.filter(({ exhibitor, noteText }) =>
    [noteText, exhibitor.name, exhibitor.fairName].some(text =>
      normalizeSearchText(text).includes(substring),
    ),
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
    ],
    rows: notes.map(({ exhibitor, noteText, isVisited, isFollowedUp }) => [
      exhibitor.fairName,
      exhibitor.name,
      noteText,
      isVisited ? 'Yes' : 'No',
      isFollowedUp ? 'Yes' : 'No',
      exhibitor.website,
      exhibitor.contactEmail,
    ]),
  };
}
