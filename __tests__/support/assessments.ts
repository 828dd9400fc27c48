import { randomUUID } from 'node:crypto';

import type { LocalAssessment } from '../../src/db/assessmentQueries';
import type { AssessmentContent } from '../../src/db/assessmentContent';
import {
  BASE_TIMESTAMP,
  buildMembership,
  buildRecruiter,
  FAIR_ID,
} from './factories';

export const EXHIBITOR_ID = '00000000-0000-4000-8000-0000000000e1';
export const RECRUITER_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildContent(
  overrides: Partial<AssessmentContent> = {},
): AssessmentContent {
  return {
    seekerCode: '',
    walkUpName: 'Sam Okafor',
    walkUpContact: '',
    overall: 4,
    communication: null,
    knowledge: null,
    professionalism: null,
    followUp: 'none',
    comment: '',
    ...overrides,
  };
}

export function buildAssessment(
  overrides: Partial<LocalAssessment> = {},
): LocalAssessment {
  return {
    ...buildContent(),
    id: randomUUID(),
    fairId: FAIR_ID,
    exhibitorId: EXHIBITOR_ID,
    recruiterId: RECRUITER_ID,
    recruiterName: 'Dana Reyes',
    seekerCode: null,
    walkUpContact: null,
    isCodeUnknown: false,
    seeker: null,
    createdAt: BASE_TIMESTAMP,
    updatedAt: BASE_TIMESTAMP,
    fieldUpdatedAt: {},
    deleted: false,
    syncState: { status: 'synced' },
    ...overrides,
  };
}

/** The recruiter whom `buildAssessment` names as the author. */
export function buildAuthor() {
  return buildRecruiter({
    id: RECRUITER_ID,
    memberships: [buildMembership({ exhibitorId: EXHIBITOR_ID })],
  });
}

export function buildSeekerDetails(overrides = {}) {
  return {
    displayName: 'Jordan Rivera',
    email: 'jordan@example.org',
    certArea: 'Secondary math',
    gradePrefs: [],
    resumeUrl: null,
    phone: '',
    university: '',
    ...overrides,
  };
}
