import type { FollowUpDecision } from '../../db/assessmentContent';
import type { LocalAssessment } from '../../db/assessmentQueries';
import { normalizeSearchText } from '../../utils/searchText';
import type { Candidate } from './candidates';

export type Ownership = 'mine' | 'team';

export type SortOrder = 'time' | 'rating';

/** The values of one list combine with OR. An empty list matches every candidate. */
export interface CandidateFilter {
  followUps: FollowUpDecision[];
  /** Keys of `CertArea`. */
  certAreas: string[];
  sortOrder: SortOrder;
}

interface CertArea {
  key: string;
  label: string;
  candidateCount: number;
}

export const DEFAULT_FILTER: CandidateFilter = {
  followUps: [],
  certAreas: [],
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
 * Sorts candidates with a rejected assessment first, because they need attention.
 * `candidates` must be newest first; the stable sort keeps that order in a tie.
 */
export function applyFilter(
  candidates: Candidate[],
  { followUps, certAreas, sortOrder }: CandidateFilter,
): Candidate[] {
  const matches = candidates.filter(
    candidate =>
      (followUps.length === 0 || followUps.includes(candidate.followUp)) &&
      (certAreas.length === 0 ||
        certAreas.some(key => parseCertAreas(candidate).has(key))),
  );
  return matches.sort(
    (left, right) =>
      Number(hasRejection(right)) - Number(hasRejection(left)) ||
      (sortOrder === 'rating' ? right.averageRating - left.averageRating : 0),
  );
}

export function countByFollowUp(
  candidates: Candidate[],
  followUp: FollowUpDecision,
): number {
  return candidates.filter(candidate => candidate.followUp === followUp).length;
}

/** Lists the certification areas of `candidates`, most frequent first. */
export function listCertAreas(candidates: Candidate[]): CertArea[] {
  const areasByKey = new Map<string, CertArea>();
  for (const candidate of candidates) {
    for (const [key, label] of parseCertAreas(candidate)) {
      const area = areasByKey.get(key) ?? { key, label, candidateCount: 0 };
      areasByKey.set(key, { ...area, candidateCount: area.candidateCount + 1 });
    }
  }
  return [...areasByKey.values()].sort(
    (left, right) => right.candidateCount - left.candidateCount,
  );
}

/** Splits a profile's free text, such as "Math, Science", into labels by key. */
function parseCertAreas({ primaryAssessment }: Candidate): Map<string, string> {
  const labels = (primaryAssessment.seeker?.certArea ?? '')
    .split(/[,;]/)
    .map(label => label.trim())
    .filter(Boolean);
  return new Map(labels.map(label => [normalizeSearchText(label), label]));
}

function hasRejection({ assessments }: Candidate): boolean {
  return assessments.some(item => item.syncState.status === 'rejected');
}
