import { keyBy } from 'es-toolkit/array';

import type { ExhibitorSummary } from '../api/types';
import { listCatalogSummaries } from './catalogRepository';
import type { Reader } from './database';
import { listRestorableTexts } from './replacedTexts';
import { notes, visits } from './schema';

/** An exhibitor that the user visited or wrote a note on. */
export interface FollowUp {
  exhibitor: ExhibitorSummary;
  /** Empty when there is no note. */
  noteText: string;
  /** The note's texts that lost a conflict, newest first. */
  replacedTexts: string[];
  isVisited: boolean;
  isFollowedUp: boolean;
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
export async function listFollowUps(reader: Reader): Promise<FollowUp[]> {
  const followUpsById = new Map<string, FollowUp>();
  for (const visit of await reader.select().from(visits)) {
    followUpsById.set(visit.exhibitorId, {
      exhibitor: visit.exhibitor,
      noteText: '',
      replacedTexts: [],
      isVisited: visit.isVisited,
      isFollowedUp: visit.isFollowedUp,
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
    });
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
    .filter(followUp => followUp.isVisited || hasNote(followUp))
    .sort(compareFollowUps);
}
