import type { AssessmentRow } from '../../db/assessmentRepository';
import {
  type AssessmentDraftContent,
  assessmentSchema,
  type CandidateValues,
} from '../../utils/assessmentSchema';

export function getCandidateName({
  seeker,
  walkUpName,
}: Pick<AssessmentRow, 'seeker' | 'walkUpName'>): string {
  return seeker?.displayName || walkUpName || seeker?.email || 'No name';
}

export function createDraftContent(
  candidate: CandidateValues,
): AssessmentDraftContent {
  return {
    ...candidate,
    overall: null,
    communication: null,
    knowledge: null,
    professionalism: null,
    followUp: 'none',
    comment: '',
  };
}

export function convertToDraftContent(
  assessment: AssessmentRow,
): AssessmentDraftContent {
  return {
    seekerCode: assessment.seekerCode ?? '',
    walkUpName: getCandidateName(assessment),
    walkUpContact: assessment.walkUpContact ?? '',
    overall: assessment.overall,
    communication: assessment.communication,
    knowledge: assessment.knowledge,
    professionalism: assessment.professionalism,
    followUp: assessment.followUp,
    comment: assessment.comment,
  };
}

export function isSameContent(
  left: AssessmentDraftContent,
  right: AssessmentDraftContent,
): boolean {
  return assessmentSchema
    .keyof()
    .options.every(field => left[field] === right[field]);
}
