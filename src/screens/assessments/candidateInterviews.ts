import type { InterviewEntry } from '../../db/interviewRepository';
import type { Interviewee } from '../../navigation/routes';
import { PROFILE_CODE_LENGTH } from '../../utils/profileCode';
import { findCurrentEntry } from '../interviews/booth/boothEntries';
import { type CandidateIdentity, getCandidateName } from './assessmentValues';
import type { Candidate } from './candidates';

/** A candidate whose code is incomplete or unknown is booked as a walk-up. */
export function buildInterviewee(
  assessment: CandidateIdentity & { id: string },
): Interviewee {
  const { id, seekerCode, isCodeUnknown } = assessment;
  const hasCode = seekerCode?.length === PROFILE_CODE_LENGTH && !isCodeUnknown;
  return {
    seekerCode: hasCode ? seekerCode : null,
    candidateName: getCandidateName(assessment),
    assessmentId: id,
  };
}

export function findCandidateInterview(
  entries: InterviewEntry[],
  { primaryAssessment, assessments }: Candidate,
): InterviewEntry | undefined {
  return findCurrentEntry(
    entries,
    buildInterviewee(primaryAssessment).seekerCode,
    assessments.map(({ id }) => id),
  );
}
