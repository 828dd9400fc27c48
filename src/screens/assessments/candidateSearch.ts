import {
  buildSearchText,
  matchesTerm,
  type SearchField,
  type SearchTerm,
} from '../../utils/textSearch';
import type { Candidate } from './candidates';

export function getSearchFields(candidate: Candidate): SearchField[] {
  return [candidate.name, ...listDetailFields(candidate)];
}

/** Returns the comment or contact that explains a match which the name does not. */
export function findMatchingDetail(
  candidate: Candidate,
  terms: SearchTerm[],
): SearchField {
  const detailTerm = terms.find(term => !isMatch(candidate.name, term));
  return (
    detailTerm &&
    listDetailFields(candidate).find(field => isMatch(field, detailTerm))
  );
}

function isMatch(field: SearchField, term: SearchTerm): boolean {
  return matchesTerm(buildSearchText([field]), term);
}

function listDetailFields({
  assessments,
  primaryAssessment: { seeker, seekerCode },
}: Candidate): SearchField[] {
  return [
    ...assessments.flatMap(item => [item.comment, item.walkUpContact]),
    seeker?.email,
    seeker?.phone,
    seeker?.university,
    seeker?.certArea,
    seekerCode,
  ];
}
