import type { UseQueryResult } from '@tanstack/react-query';

import {
  type AssessmentDraftContent,
  convertToContent,
  rebaseContent,
} from '../../db/assessmentContent';
import {
  type AssessmentDraft,
  findDraft,
  listDrafts,
} from '../../db/assessmentDraftRepository';
import {
  type AssessmentScope,
  findAssessment,
  listAssessments,
  type LocalAssessment,
} from '../../db/assessmentQueries';
import type { AssessmentKey } from '../../db/assessmentRepository';
import { buildAssessmentCursorKey } from '../../db/assessmentSyncRepository';
import { getCursor } from '../../db/cursorRepository';
import type { Reader } from '../../db/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export interface StoredAssessment {
  key: AssessmentKey;
  /** Null until the first save. */
  assessment: LocalAssessment | null;
  /** The assessment's content with the draft's changes. */
  content: AssessmentDraftContent;
  /** The saved content; null until the first save. */
  baseContent: AssessmentDraftContent | null;
  hasDraft: boolean;
}

export function useAssessments(
  scope: AssessmentScope,
): UseQueryResult<LocalAssessment[]> {
  return useDatabaseQuery({
    queryKey: ['assessments', scope],
    queryFn: reader => listAssessments(reader, scope),
  });
}

export function useDrafts(fairId: string): UseQueryResult<AssessmentDraft[]> {
  return useDatabaseQuery({
    queryKey: ['assessmentDrafts', fairId],
    queryFn: reader => listDrafts(reader, fairId),
  });
}

export function useStoredAssessment(
  id: string,
): UseQueryResult<StoredAssessment | null> {
  return useDatabaseQuery({
    queryKey: ['assessment', id],
    queryFn: reader => findStoredAssessment(reader, id),
    // The editor reads its initial values once, so they must not be stale.
    gcTime: 0,
  });
}

export function useHasPulledAssessments(
  exhibitorId: string,
): UseQueryResult<boolean> {
  const cursorKey = buildAssessmentCursorKey(exhibitorId);
  return useDatabaseQuery({
    queryKey: ['hasCursor', cursorKey],
    queryFn: async reader => (await getCursor(reader, cursorKey)) !== undefined,
  });
}

async function findStoredAssessment(
  reader: Reader,
  id: string,
): Promise<StoredAssessment | null> {
  // The draft is read first: a save between the reads moves it to the assessment.
  const draft = await findDraft(reader, id);
  const assessment = await findAssessment(reader, id);
  const hasDraft = draft !== null;
  if (assessment === null) {
    return draft && { ...draft, key: getKey(draft), assessment, hasDraft };
  }
  const baseContent = convertToContent(assessment);
  const content = draft
    ? rebaseContent(assessment, draft.content, draft.baseContent)
    : baseContent;
  return {
    key: getKey(assessment),
    assessment,
    content,
    baseContent,
    hasDraft,
  };
}

function getKey({ id, fairId, exhibitorId }: AssessmentKey): AssessmentKey {
  return { id, fairId, exhibitorId };
}
