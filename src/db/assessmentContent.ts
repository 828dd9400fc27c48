import { pick } from 'es-toolkit/object';

import type { Assessment } from '../api/types';
import type { AssessmentRow } from './assessmentQueries';

export type FollowUpDecision = Assessment['followUp'];

/** The editor's fields, possibly incomplete. Missing text is an empty string. */
export interface AssessmentDraftContent {
  seekerCode: string;
  walkUpName: string;
  walkUpContact: string;
  overall: number | null;
  communication: number | null;
  knowledge: number | null;
  professionalism: number | null;
  followUp: FollowUpDecision;
  comment: string;
}

/** The editor's fields after validation. */
export type AssessmentContent = AssessmentDraftContent & { overall: number };

export type AssessmentField = keyof AssessmentDraftContent;

export function convertToContent(row: AssessmentRow): AssessmentContent {
  return {
    seekerCode: row.seekerCode ?? '',
    walkUpName:
      row.walkUpName || row.seeker?.displayName || row.seeker?.email || '',
    walkUpContact: row.walkUpContact ?? '',
    overall: row.overall,
    communication: row.communication,
    knowledge: row.knowledge,
    professionalism: row.professionalism,
    followUp: row.followUp,
    comment: row.comment,
  };
}

export function listChangedFields(
  content: AssessmentDraftContent,
  baseContent: AssessmentDraftContent,
): AssessmentField[] {
  return (Object.keys(baseContent) as AssessmentField[]).filter(
    field => content[field] !== baseContent[field],
  );
}

/** Applies to `row` only what `content` changed in `baseContent`, so another phone's edits stay. */
export function rebaseContent<TContent extends AssessmentDraftContent>(
  row: AssessmentRow,
  content: TContent,
  baseContent: AssessmentDraftContent | null,
): TContent {
  const rowContent = convertToContent(row);
  const changedFields = listChangedFields(content, baseContent ?? rowContent);
  return { ...content, ...rowContent, ...pick(content, changedFields) };
}
