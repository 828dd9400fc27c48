import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import type { FollowUpDecision } from '../../db/assessmentContent';
import type { LocalAssessment } from '../../db/assessmentQueries';
import { normalizeSearchText } from '../../utils/searchText';
import { type CandidateIdentity, getCandidateName } from './assessmentValues';
import { parseContact } from './contactDetails';

/** One person, with every assessment that a booth made of them. */
export interface Candidate {
  name: string;
  /** Newest first. */
  assessments: LocalAssessment[];
  /** The assessment that supplies the code, profile and contact details. */
  primaryAssessment: LocalAssessment;
  /** The mean of the overall ratings, to one decimal place. */
  averageRating: number;
  /** The strongest of the assessments' flags. */
  followUp: FollowUpDecision;
  lastMetAt: string;
}

const FLAGS_BY_PRIORITY = ['interview', 'maybe'] as const;

/** `assessments` must be newest first; so is the result. */
export function groupByCandidate(assessments: LocalAssessment[]): Candidate[] {
  const getPersonKey = createPersonKeyGetter(assessments);
  const groups = groupBy(
    assessments,
    item => `${item.exhibitorId}|${getPersonKey(item) ?? item.id}`,
  );
  return Object.values(groups).map(buildCandidate);
}

/** Returns the candidate whom any of `assessmentIds` is about. */
export function findCandidate(
  assessments: LocalAssessment[],
  assessmentIds: string[],
): Candidate | undefined {
  return groupByCandidate(assessments).find(candidate =>
    candidate.assessments.some(({ id }) => assessmentIds.includes(id)),
  );
}

/** Returns those of one exhibitor's `assessments` that are about `person`. */
export function filterByPerson(
  assessments: LocalAssessment[],
  person: CandidateIdentity,
): LocalAssessment[] {
  const getPersonKey = createPersonKeyGetter([person, ...assessments]);
  const personKey = getPersonKey(person);
  return assessments.filter(
    item => personKey !== null && getPersonKey(item) === personKey,
  );
}

/** The key is null for a walk-up with only a name, which two people can share. */
function createPersonKeyGetter(
  identities: CandidateIdentity[],
): (identity: CandidateIdentity) => string | null {
  const emailsByCode = new Map<string | null, string>();
  for (const { seekerCode, seeker } of identities) {
    if (seeker) {
      emailsByCode.set(seekerCode, seeker.email);
    }
  }
  const seekerEmails = new Set(emailsByCode.values());

  return identity => {
    const { seekerCode, isCodeUnknown, walkUpContact } = identity;
    if (seekerCode && !isCodeUnknown) {
      // An unchecked code may be a typing error, so the name must agree too.
      return emailsByCode.get(seekerCode) ?? qualifyName(identity, seekerCode);
    }
    const { email, phone } = parseContact(walkUpContact);
    if (seekerEmails.has(email)) {
      return email;
    }
    const contact = email || phone.replace(/\D/g, '');
    return contact ? qualifyName(identity, contact) : null;
  };
}

function qualifyName(identity: CandidateIdentity, qualifier: string): string {
  return `${qualifier}|${normalizeSearchText(getCandidateName(identity))}`;
}

function buildCandidate(assessments: LocalAssessment[]): Candidate {
  const newestAssessment = assessments[0]!;
  const primaryAssessment =
    assessments.find(item => item.seeker) ?? newestAssessment;
  return {
    name: getCandidateName(primaryAssessment),
    assessments,
    primaryAssessment,
    averageRating:
      Math.round(meanBy(assessments, item => item.overall) * 10) / 10,
    followUp:
      FLAGS_BY_PRIORITY.find(flag =>
        assessments.some(item => item.followUp === flag),
      ) ?? 'none',
    lastMetAt: newestAssessment.createdAt,
  };
}
