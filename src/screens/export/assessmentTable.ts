import type { LocalAssessment } from '../../db/assessmentQueries';
import type { CsvCell, CsvTable } from '../../utils/csv';
import { formatSortableDateTime } from '../../utils/dateFormat';
import {
  FOLLOW_UP_LABELS,
  RATING_LABELS,
} from '../assessments/assessmentLabels';
import { getCandidateName } from '../assessments/assessmentValues';
import type { ExportOptions } from './exportOptions';

interface Column {
  header: string;
  getCell: (assessment: LocalAssessment, timeZone: string) => CsvCell;
}

const DEFAULT_COLUMNS: Column[] = [
  { header: 'Seeker name', getCell: getCandidateName },
  // An unknown code identifies nobody, so the row is exported as a walk-up.
  {
    header: 'Code',
    getCell: row => (row.isCodeUnknown ? null : row.seekerCode),
  },
  { header: RATING_LABELS.communication, getCell: row => row.communication },
  { header: RATING_LABELS.knowledge, getCell: row => row.knowledge },
  {
    header: RATING_LABELS.professionalism,
    getCell: row => row.professionalism,
  },
  { header: RATING_LABELS.overall, getCell: row => row.overall },
  { header: 'Follow-up', getCell: row => FOLLOW_UP_LABELS[row.followUp] },
  { header: 'Comment', getCell: row => row.comment },
  {
    header: 'Time',
    getCell: (row, timeZone) => formatSortableDateTime(row.createdAt, timeZone),
  },
];

const DETAIL_COLUMNS: Column[] = [
  { header: 'Contact', getCell: row => row.seeker?.email ?? row.walkUpContact },
  {
    header: 'Certification area',
    getCell: row => row.seeker?.certArea ?? null,
  },
  { header: 'Résumé link', getCell: row => row.seeker?.resumeUrl ?? null },
  { header: 'Recruiter', getCell: row => row.recruiterName },
];

/** `assessments` must be newest first; the table is in chronological order. */
export function buildAssessmentTable(
  assessments: LocalAssessment[],
  { hasDetailColumns }: Pick<ExportOptions, 'hasDetailColumns'>,
  timeZone: string,
): CsvTable {
  const columns = hasDetailColumns
    ? [...DEFAULT_COLUMNS, ...DETAIL_COLUMNS]
    : DEFAULT_COLUMNS;
  return {
    header: columns.map(column => column.header),
    rows: assessments
      .map(row => columns.map(column => column.getCell(row, timeZone)))
      .reverse(),
  };
}
