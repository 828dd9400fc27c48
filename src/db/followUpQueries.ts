import { keyBy } from 'es-toolkit/array';

import type { ExhibitorSummary, Interview } from '../api/types';
import { getExhibitorSummary, listCatalogSummaries } from './catalogRepository';
import type { Reader } from './database';
import { listRestorableTexts } from './replacedTexts';
import { notes, visits } from './schema';
import { listSeekerInterviews } from './seekerInterviewQueries';

/** An exhibitor that the user visited, wrote a note on or had an interview with. */
export interface FollowUp {
  exhibitor: ExhibitorSummary;
  /** Empty when there is no note. */
  noteText: string;
  /** The note's texts that lost a conflict, newest first. */
  replacedTexts: string[];
  isVisited: boolean;
  isFollowedUp: boolean;
  /** The latest accepted interview that has started. */
  interview: Interview | null;
}

export function hasNote({ noteText, replacedTexts }: FollowUp): boolean {
  return noteText !== '' || replacedTexts.length > 0;
}

const nameCollator = new Intl.Collator('en-US');

function compareFollowUps(
  { exhibitor: first }: FollowUp,
  { exhibitor: second }: FollowUp,
): number {
  return (
    Date.parse(second.fairStartsAt) - Date.parse(first.fairStartsAt) ||
    nameCollator.compare(first.fairId, second.fairId) ||
    nameCollator.compare(first.name, second.name)
  );
}

/** Covers every fair: the latest fair first, and by exhibitor name within a fair. */
export async function listFollowUps(
  reader: Reader,
  now = Date.now(),
): Promise<FollowUp[]> {
  const followUpsById = new Map<string, FollowUp>();
  for (const visit of await reader.select().from(visits)) {
    followUpsById.set(visit.exhibitorId, {
      exhibitor: visit.exhibitor,
      noteText: '',
      replacedTexts: [],
      isVisited: visit.isVisited,
      isFollowedUp: visit.isFollowedUp,
      interview: null,
    });
  }
  for (const note of await reader.select().from(notes)) {
    const visit = followUpsById.get(note.exhibitorId);
    followUpsById.set(note.exhibitorId, {
      exhibitor: note.exhibitor,
      noteText: note.text.trim(),
      replacedTexts: listRestorableTexts(note.text, note.replacedTexts),
      isVisited: visit?.isVisited ?? false,
      isFollowedUp: visit?.isFollowedUp ?? false,
      interview: null,
    });
  }
  for (const { interview } of await listSeekerInterviews(reader)) {
    const { exhibitorId, status, startsAt } = interview;
    if (status === 'accepted' && Date.parse(startsAt) <= now) {
      const followUp = followUpsById.get(exhibitorId) ?? {
        exhibitor: await getExhibitorSummary(reader, exhibitorId),
        noteText: '',
        replacedTexts: [],
        isVisited: false,
        isFollowedUp: false,
      };
      followUpsById.set(exhibitorId, { ...followUp, interview });
    }
  }
  // A row's own summary dates from its last write, so the catalog's takes precedence.
  const summaries = keyBy(
    await listCatalogSummaries(reader, [...followUpsById.keys()]),
    summary => summary.id,
  );
  return [...followUpsById.values()]
    .map(followUp => ({
      ...followUp,
      exhibitor: summaries[followUp.exhibitor.id] ?? followUp.exhibitor,
    }))
    .filter(
      followUp =>
        followUp.isVisited || followUp.interview !== null || hasNote(followUp),
    )
    .sort(compareFollowUps);
}
