import type { LocalAssessment } from '../../db/assessmentQueries';
import {
  filterByOwnership,
  type Ownership,
} from '../assessments/candidateFilter';
import { groupByCandidate } from '../assessments/candidates';

/** `csv` has one row per assessment, and `xlsx` one per candidate. */
export type ExportFormat = 'csv' | 'xlsx';

export interface ExportOptions {
  format: ExportFormat;
  isFlaggedOnly: boolean;
  ownership: Ownership;
  /** Applies to `csv`; the other format always has the contact details. */
  hasDetailColumns: boolean;
}

/** Fills in what the user has not chosen. With no assessment of their own, that is the team's. */
export function applyDefaults(
  choices: Partial<ExportOptions>,
  hasOwnAssessments: boolean,
): ExportOptions {
  return {
    format: 'csv',
    isFlaggedOnly: false,
    ownership: choices.format !== 'xlsx' && hasOwnAssessments ? 'mine' : 'team',
    hasDetailColumns: false,
    ...choices,
  };
}

/** In the candidate file, one flag brings in all of that candidate's assessments. */
export function selectAssessments(
  assessments: LocalAssessment[],
  { format, isFlaggedOnly, ownership }: ExportOptions,
  userId: string,
): LocalAssessment[] {
  const ownedAssessments = filterByOwnership(assessments, ownership, userId);
  if (!isFlaggedOnly) {
    return ownedAssessments;
  }
  return format === 'csv'
    ? ownedAssessments.filter(item => item.followUp !== 'none')
    : groupByCandidate(ownedAssessments)
        .filter(candidate => candidate.followUp !== 'none')
        .flatMap(candidate => candidate.assessments);
}
