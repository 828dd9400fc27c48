import type { FollowUpDecision } from '../../db/assessmentContent';
import type { LocalAssessment } from '../../db/assessmentQueries';
import type { InterviewEntry } from '../../db/interviewRepository';
import { type FileContent, encodeCsv } from '../../utils/csv';
import { getCandidateName } from '../assessments/assessmentValues';
import { groupByCandidate } from '../assessments/candidates';
import { buildAssessmentTable } from './assessmentTable';
import { buildCandidateWorkbook } from './candidateWorkbook';
import type { ExportFormat, ExportOptions } from './exportOptions';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** What the preview shows of one row. */
export interface FileRow {
  id: string;
  name: string;
  rating: number;
  followUp: FollowUpDecision;
}

export function listFileRows(
  assessments: LocalAssessment[],
  format: ExportFormat,
): FileRow[] {
  if (format === 'csv') {
    return assessments.map(assessment => ({
      id: assessment.id,
      name: getCandidateName(assessment),
      rating: assessment.overall,
      followUp: assessment.followUp,
    }));
  }
  return groupByCandidate(assessments).map(candidate => ({
    id: candidate.primaryAssessment.id,
    name: candidate.name,
    rating: candidate.averageRating,
    followUp: candidate.followUp,
  }));
}

export async function buildExportFile(
  assessments: LocalAssessment[],
  interviewEntries: InterviewEntry[],
  options: ExportOptions,
  timeZone: string,
): Promise<FileContent> {
  if (options.format === 'csv') {
    return encodeCsv(buildAssessmentTable(assessments, options, timeZone));
  }
  const candidates = groupByCandidate(assessments);
  return {
    bytes: await buildCandidateWorkbook(candidates, interviewEntries, timeZone),
    mimeType: XLSX_MIME_TYPE,
  };
}
