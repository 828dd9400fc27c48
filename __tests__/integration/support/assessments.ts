import { randomUUID } from 'node:crypto';

import type { Account } from '../../../dev/backend/BackendClient';
import type { Exhibitor } from '../../../src/api/types';
import { getAccount } from '../../../src/db/accountRepository';
import { listAssessments } from '../../../src/db/assessmentQueries';
import { saveAssessment } from '../../../src/db/assessmentRepository';
import type { AssessmentContent } from '../../../src/db/assessmentContent';
import { findMembership } from '../../../src/utils/findMembership';
import { buildContent } from '../../support/assessments';
import { backend } from './backend';
import type { TestDevice } from './TestDevice';

/** Saves an assessment as the editor does, but with no validation. Returns its id. */
export async function assessCandidate(
  device: TestDevice,
  exhibitor: Exhibitor,
  content: Partial<AssessmentContent> = {},
  id: string = randomUUID(),
) {
  await device.write(saveAssessment, {
    key: { id, fairId: exhibitor.fairId, exhibitorId: exhibitor.id },
    recruiter: await getAccount(device.reader),
    content: buildContent(content),
    codeMatch: { seeker: null, isCodeUnknown: false },
  });
  return id;
}

/** Returns what the Assessments tab lists under Whole team. */
export async function listVisibleAssessments(
  device: TestDevice,
  fairId: string,
) {
  const { memberships } = await getAccount(device.reader);
  const membership = findMembership(memberships, fairId);
  return listAssessments(device.reader, {
    fairId,
    exhibitorId: membership?.exhibitorId ?? null,
  });
}

export async function fetchServerAssessments(
  { token }: Account,
  fairId: string,
  client = backend,
) {
  const { data } = await client
    .createUserClient(token)
    .POST('/assessments/sync', { body: { fairId, items: [] } });
  return data!.items;
}

export async function grantMembership(
  { email, token }: Account,
  exhibitor: Exhibitor,
) {
  const inviteCode = await backend.createInviteCode(exhibitor, { email });
  await backend
    .createUserClient(token)
    .POST('/me/memberships', { body: { inviteCode } });
}
