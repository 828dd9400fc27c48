import { and, count, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';

import type { Reader } from './database';
import {
  getSyncState,
  matchOutboxEntry,
  type SyncState,
} from './outboxRepository';
import { assessmentDrafts, assessments, outbox } from './schema';

export type AssessmentRow = typeof assessments.$inferSelect;

export type LocalAssessment = AssessmentRow & { syncState: SyncState };

export interface AssessmentScope {
  fairId: string;
  /** The exhibitor of the user's membership at the fair, or null with none. */
  exhibitorId: string | null;
}

export const OUTBOX_JOIN_CONDITION = matchOutboxEntry(
  'assessment',
  assessments.id,
);

/** Lists the scope's assessments, newest first. */
export function listAssessments(
  reader: Reader,
  scope: AssessmentScope,
): Promise<LocalAssessment[]> {
  return selectAssessments(reader, matchScope(scope));
}

export async function countAssessments(
  reader: Reader,
  scope: AssessmentScope,
): Promise<number> {
  const row = await reader
    .select({ rowCount: count() })
    .from(assessments)
    .leftJoin(outbox, OUTBOX_JOIN_CONDITION)
    .where(and(eq(assessments.deleted, false), matchScope(scope)))
    .get();
  return row?.rowCount ?? 0;
}

/** Lists the fairs that have a draft or an assessment with an outbox entry. */
export async function listUnsentFairIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ fairId: assessments.fairId })
    .from(assessments)
    .innerJoin(outbox, OUTBOX_JOIN_CONDITION)
    .union(
      reader.select({ fairId: assessmentDrafts.fairId }).from(assessmentDrafts),
    );
  return rows.map(row => row.fairId);
}

export async function findAssessment(
  reader: Reader,
  id: string,
): Promise<LocalAssessment | null> {
  const [assessment] = await selectAssessments(reader, eq(assessments.id, id));
  return assessment ?? null;
}

/** Lists the user's and colleagues' assessments that have `seekerCode`. */
export function listAssessmentsByCode(
  reader: Reader,
  exhibitorId: string,
  seekerCode: string,
): Promise<LocalAssessment[]> {
  return selectAssessments(
    reader,
    and(
      eq(assessments.exhibitorId, exhibitorId),
      eq(assessments.seekerCode, seekerCode),
    ),
  );
}

/** Also matches unsent rows of a former exhibitor, which exist nowhere else. */
function matchScope({ fairId, exhibitorId }: AssessmentScope): SQL | undefined {
  return and(
    eq(assessments.fairId, fairId),
    or(
      exhibitorId ? eq(assessments.exhibitorId, exhibitorId) : undefined,
      isNotNull(outbox.entityId),
    ),
  );
}

async function selectAssessments(
  reader: Reader,
  condition: SQL | undefined,
): Promise<LocalAssessment[]> {
  const rows = await reader
    .select({ assessment: assessments, outboxEntry: outbox })
    .from(assessments)
    .leftJoin(outbox, OUTBOX_JOIN_CONDITION)
    .where(and(eq(assessments.deleted, false), condition))
    .orderBy(desc(assessments.createdAt));
  return rows.map(({ assessment, outboxEntry }) => ({
    ...assessment,
    syncState: getSyncState(outboxEntry),
  }));
}
