import type { AssessmentDraftContent } from '../../db/assessmentContent';
import type { AssessmentRow } from '../../db/assessmentQueries';
import { normalizeSearchText } from '../../utils/searchText';
import type { CandidateValues } from './assessmentSchema';

/** What an assessment or a draft says about who was assessed. */
export type CandidateIdentity = Pick<
  AssessmentRow,
  'seeker' | 'seekerCode' | 'isCodeUnknown' | 'walkUpName' | 'walkUpContact'
>;

export function getCandidateName({
  seeker,
  walkUpName,
}: Pick<AssessmentRow, 'seeker' | 'walkUpName'>): string {
  return seeker?.displayName || walkUpName || seeker?.email || 'No name';
}

/**
 * Whether `entered` is the person of `existing`. A code that was neither scanned
 * nor found can be typed for two people, so then the name must agree too.
 */
export function isSameCandidate(
  existing: CandidateIdentity,
  entered: Pick<CandidateValues, 'seekerCode' | 'walkUpName'>,
  isCodeConfirmed: boolean,
): boolean {
  if (!entered.seekerCode || entered.seekerCode !== existing.seekerCode) {
    return false;
  }
  return (
    existing.seeker !== null ||
    (isCodeConfirmed && !existing.isCodeUnknown) ||
    normalizeSearchText(getCandidateName(existing)) ===
      normalizeSearchText(entered.walkUpName)
  );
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
