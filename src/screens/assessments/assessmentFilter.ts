import type { LocalAssessment } from '../../db/assessmentRepository';
import type { FollowUpDecision } from '../../utils/assessmentSchema';
import { normalizeSearchText } from '../../utils/searchText';
import { getCandidateName } from './assessmentValues';

export type Ownership = 'mine' | 'team';

export type SortOrder = 'time' | 'rating';

export interface AssessmentFilter {
  /** Values combine with OR. An empty array matches every assessment. */
  followUps: FollowUpDecision[];
  sortOrder: SortOrder;
}

export const DEFAULT_FILTER: AssessmentFilter = {
  followUps: [],
  sortOrder: 'time',
};

export function filterByOwnership(
  assessments: LocalAssessment[],
  ownership: Ownership,
  userId: string,
): LocalAssessment[] {
  return ownership === 'team'
    ? assessments
    : assessments.filter(assessment => assessment.recruiterId === userId);
}

/**
 * Sorts rejected assessments first, because they need the user's attention.
 * `assessments` must be newest first; the stable sort keeps that order in a tie.
 */
export function applyFilter(
  assessments: LocalAssessment[],
  { followUps, sortOrder }: AssessmentFilter,
  searchText: string,
): LocalAssessment[] {
  const query = normalizeSearchText(searchText);
  const matches = assessments.filter(
    assessment =>
      (followUps.length === 0 || followUps.includes(assessment.followUp)) &&
      (query === '' || containsQuery(assessment, query)),
  );
  return matches.sort(
    (left, right) =>
      Number(isRejected(right)) - Number(isRejected(left)) ||
      (sortOrder === 'rating' ? right.overall - left.overall : 0),
  );
}

function isRejected(assessment: LocalAssessment): boolean {
  return assessment.syncState.status === 'rejected';
}

function containsQuery(assessment: LocalAssessment, query: string): boolean {
  return [
    getCandidateName(assessment),
    assessment.seekerCode,
    assessment.seeker?.certArea,
    assessment.comment,
  ].some(text => text && normalizeSearchText(text).includes(query));
}
