import { uniq } from 'es-toolkit/array';
import writeXlsxFile, {
  type CellObject,
} from 'write-excel-file/universal-single-thread';

import type { LocalAssessment } from '../../db/assessmentQueries';
import type { InterviewEntry } from '../../db/interviewRepository';
import { formatSortableDateTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/joinDetails';
import { FOLLOW_UP_LABELS } from '../assessments/assessmentLabels';
import { findCandidateInterview } from '../assessments/candidateInterviews';
import type { Candidate } from '../assessments/candidates';
import {
  type ContactDetails,
  getContactDetails,
} from '../assessments/contactDetails';
import { getBoothStatusTag } from '../interviews/booth/boothLabels';

type CandidateRecord = Candidate &
  ContactDetails &
  Pick<LocalAssessment, 'seeker'> & {
    interviewEntry: InterviewEntry | undefined;
    timeZone: string;
  };

interface Column {
  header: string;
  /** In characters. */
  width: number;
  getValue: (record: CandidateRecord) => string | number | null | undefined;
}

const COLUMNS: Column[] = [
  { header: 'Name', width: 24, getValue: record => record.name },
  { header: 'E-mail', width: 30, getValue: record => record.email },
  { header: 'Phone', width: 18, getValue: record => record.phone },
  {
    header: 'University',
    width: 26,
    getValue: ({ seeker }) => seeker?.university,
  },
  {
    header: 'Certification area',
    width: 22,
    getValue: ({ seeker }) => seeker?.certArea,
  },
  {
    header: 'Grades',
    width: 22,
    getValue: ({ seeker }) => seeker?.gradePrefs.join(', '),
  },
  {
    header: 'Résumé link',
    width: 36,
    getValue: ({ seeker }) => seeker?.resumeUrl,
  },
  { header: 'Average', width: 10, getValue: record => record.averageRating },
  {
    header: 'Follow-up',
    width: 12,
    getValue: record => FOLLOW_UP_LABELS[record.followUp],
  },
  { header: 'Interview', width: 32, getValue: formatInterview },
  { header: 'Comments', width: 60, getValue: formatComments },
  {
    header: 'Met by',
    width: 26,
    getValue: ({ assessments }) =>
      uniq(assessments.map(item => item.recruiterName).reverse()).join(', '),
  },
  {
    header: 'Last met',
    width: 17,
    getValue: record =>
      formatSortableDateTime(record.lastMetAt, record.timeZone),
  },
  {
    header: 'Code',
    width: 10,
    getValue: ({ primaryAssessment: { isCodeUnknown, seekerCode } }) =>
      isCodeUnknown ? null : seekerCode,
  },
  {
    header: 'Other contact',
    width: 24,
    getValue: record => record.otherContact,
  },
];

/** Builds an XLSX file with one row per candidate, in order of name. */
export async function buildCandidateWorkbook(
  candidates: Candidate[],
  interviewEntries: InterviewEntry[],
  timeZone: string,
): Promise<Uint8Array> {
  const collator = new Intl.Collator('en-US');
  const records = candidates
    .map(candidate => ({
      ...candidate,
      ...getContactDetails(candidate.assessments),
      seeker: candidate.primaryAssessment.seeker,
      interviewEntry: findCandidateInterview(interviewEntries, candidate),
      timeZone,
    }))
    .sort((left, right) => collator.compare(left.name, right.name));
  const headerRow = COLUMNS.map<CellObject>(({ header }) => ({
    value: header,
    fontWeight: 'bold',
  }));
  const rows = records.map(record =>
    COLUMNS.map(column => buildCell(column.getValue(record))),
  );
  const buffer = await writeXlsxFile([headerRow, ...rows], {
    sheet: 'Candidates',
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toArrayBuffer();
  return new Uint8Array(buffer);
}

/** The text format keeps "+1 555…", "0123" and "=A1" as typed, even after an edit. */
function buildCell(
  value: string | number | null | undefined,
): CellObject | null {
  if (typeof value === 'number') {
    return { value, type: Number, alignVertical: 'top' };
  }
  return value
    ? { value, type: String, format: '@', wrap: true, alignVertical: 'top' }
    : null;
}

/** "2027-04-13 13:30 · Accepted · Priya Nair · Table 4" */
function formatInterview({
  interviewEntry,
  timeZone,
}: CandidateRecord): string {
  if (!interviewEntry) {
    return '';
  }
  const { startsAt, interviewerName, location } = interviewEntry.interview;
  return joinDetails(
    formatSortableDateTime(startsAt, timeZone),
    getBoothStatusTag(interviewEntry).label,
    interviewerName,
    location,
  );
}

/** One line per comment, oldest first, with its author and their rating. */
function formatComments({ assessments }: CandidateRecord): string {
  return assessments
    .filter(item => item.comment !== '')
    .map(item => `${item.recruiterName} (${item.overall}): ${item.comment}`)
    .reverse()
    .join('\n');
}
