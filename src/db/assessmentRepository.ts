import { eq } from 'drizzle-orm';
import { mapValues, omit } from 'es-toolkit/object';

import type { ServerClock } from '../api/ServerClock';
import type { User } from '../api/types';
import {
  type AssessmentContent,
  type AssessmentDraftContent,
  type AssessmentField,
  convertToContent,
  listChangedFields,
  rebaseContent,
} from './assessmentContent';
import {
  type AssessmentDraft,
  deleteDraft,
  findDraft,
  saveDraft,
} from './assessmentDraftRepository';
import type { AssessmentRow } from './assessmentQueries';
import type { Reader, Transaction } from './database';
import { enqueueWrites } from './outboxRepository';
import { assessments } from './schema';

/** The result of looking up a profile code. Both are unset until it is checked. */
export type CodeMatch = Pick<AssessmentRow, 'seeker' | 'isCodeUnknown'>;

export type AssessmentKey = Pick<
  AssessmentRow,
  'id' | 'fairId' | 'exhibitorId'
>;

interface SaveAssessmentInput {
  key: AssessmentKey;
  recruiter: Pick<User, 'id' | 'displayName'>;
  content: AssessmentContent;
  /** What the editor started from. It defaults to the stored content. */
  baseContent?: AssessmentDraftContent | null;
  codeMatch: CodeMatch;
}

interface DeletedAssessment {
  id: string;
  draft: AssessmentDraft | null;
}

/** Stores and queues what the user changed, if anything, and deletes the draft. */
export async function saveAssessment(
  transaction: Transaction,
  {
    key,
    recruiter,
    content,
    baseContent = null,
    codeMatch,
  }: SaveAssessmentInput,
  clock: ServerClock,
): Promise<void> {
  await deleteDraft(transaction, key.id);
  const storedRow = await findAssessmentRow(transaction, key.id);
  if (!storedRow) {
    const timestamp = clock.createTimestamp();
    await insertAssessment(transaction, {
      ...key,
      ...convertToColumns(content),
      ...codeMatch,
      recruiterId: recruiter.id,
      recruiterName: recruiter.displayName,
      createdAt: timestamp,
      updatedAt: timestamp,
      fieldUpdatedAt: {},
      deleted: false,
    });
    return;
  }
  const newContent = rebaseContent(storedRow, content, baseContent);
  const fields = listChangedFields(newContent, convertToContent(storedRow));
  if (fields.length > 0 || storedRow.deleted) {
    await updateAssessment(transaction, storedRow.id, {
      ...convertToColumns(newContent),
      ...(fields.includes('seekerCode') && codeMatch),
      ...createEditTimes(storedRow, fields, clock),
      deleted: false,
    });
  }
}

/**
 * Files the assessment and its draft under `targetKey`. An assessment's
 * `exhibitorId` is immutable, so the original is deleted and a copy is stored.
 */
export async function moveAssessment(
  transaction: Transaction,
  { id, targetKey }: { id: string; targetKey: AssessmentKey },
  clock: ServerClock,
): Promise<void> {
  const storedRow = await findAssessmentRow(transaction, id);
  const { draft } = await deleteAssessment(transaction, id, clock);
  if (storedRow) {
    await insertAssessment(transaction, {
      ...storedRow,
      ...targetKey,
      deleted: false,
    });
  }
  if (draft) {
    await saveDraft(transaction, { ...draft, ...targetKey }, clock);
  }
}

/** Deletes the draft and soft-deletes the saved row; either may be absent. */
export async function deleteAssessment(
  transaction: Transaction,
  id: string,
  clock: ServerClock,
): Promise<DeletedAssessment> {
  const draft = await findDraft(transaction, id);
  await deleteDraft(transaction, id);
  await setDeletedFlag(transaction, id, true, clock);
  return { id, draft };
}

export async function restoreAssessment(
  transaction: Transaction,
  { id, draft }: DeletedAssessment,
  clock: ServerClock,
): Promise<void> {
  await setDeletedFlag(transaction, id, false, clock);
  if (draft) {
    await saveDraft(transaction, draft, clock);
  }
}

async function setDeletedFlag(
  transaction: Transaction,
  id: string,
  deleted: boolean,
  clock: ServerClock,
): Promise<void> {
  const storedRow = await findAssessmentRow(transaction, id);
  if (storedRow) {
    await updateAssessment(transaction, id, {
      ...createEditTimes(storedRow, [], clock),
      deleted,
    });
  }
}

async function insertAssessment(
  transaction: Transaction,
  row: AssessmentRow,
): Promise<void> {
  await transaction.insert(assessments).values(row);
  await enqueueWrites(transaction, 'assessment', [row.id]);
}

async function updateAssessment(
  transaction: Transaction,
  id: string,
  changes: Partial<AssessmentRow>,
): Promise<void> {
  await transaction
    .update(assessments)
    .set(changes)
    .where(eq(assessments.id, id));
  await enqueueWrites(transaction, 'assessment', [id]);
}

/** Every field other than `editedFields` keeps its time, so it loses to another phone's edit. */
function createEditTimes(
  row: AssessmentRow,
  editedFields: AssessmentField[],
  clock: ServerClock,
): Pick<AssessmentRow, 'updatedAt' | 'fieldUpdatedAt'> {
  const previousTimes = {
    ...mapValues(convertToContent(row), () => row.updatedAt),
    ...row.fieldUpdatedAt,
  };
  return {
    updatedAt: clock.createTimestamp(row.updatedAt),
    fieldUpdatedAt: omit(previousTimes, editedFields),
  };
}

function convertToColumns(
  content: AssessmentContent,
): Pick<AssessmentRow, AssessmentField> {
  return {
    ...content,
    seekerCode: content.seekerCode || null,
    walkUpContact: content.walkUpContact || null,
  };
}

function findAssessmentRow(
  reader: Reader,
  id: string,
): Promise<AssessmentRow | undefined> {
  return reader.select().from(assessments).where(eq(assessments.id, id)).get();
}
