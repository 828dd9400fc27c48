import { sortBy } from 'es-toolkit/array';

import type { InterviewEntry } from '../../../db/interviewRepository';
import type { CsvTable } from '../../../utils/csv';
import { formatLongDate } from '../../../utils/dateFormat';
import { buildSectionRows, type SectionRow } from '../../../utils/sectionRows';
import { formatInterviewDay, formatSlotTime } from '../interviewTimes';
import { getRejection, isBooked } from './boothEntries';
import { getBoothStatusTag } from './boothLabels';

const SECTION_ORDER = ['rejected', 'upcoming', 'finished', 'released'] as const;

function getSectionName(
  entry: InterviewEntry,
  nowMs: number,
): (typeof SECTION_ORDER)[number] {
  if (getRejection(entry)) {
    return 'rejected';
  }
  if (!isBooked(entry)) {
    return 'released';
  }
  return Date.parse(entry.interview.endsAt) > nowMs ? 'upcoming' : 'finished';
}

function sortByTimeAndInterviewer(entries: InterviewEntry[]): InterviewEntry[] {
  return sortBy(entries, [
    ({ interview }) => Date.parse(interview.startsAt),
    ({ interview }) => interview.interviewerName,
  ]);
}

/** What needs the recruiter comes first, then the running or next interview. */
export function buildAgendaRows(
  entries: InterviewEntry[],
  nowMs: number,
  timeZone: string,
): SectionRow<InterviewEntry>[] {
  const sortedEntries = sortBy(sortByTimeAndInterviewer(entries), [
    entry => SECTION_ORDER.indexOf(getSectionName(entry, nowMs)),
  ]);
  return buildSectionRows(sortedEntries, {
    getKey: ({ interview }) => interview.id,
    getSection(entry) {
      const day = formatInterviewDay(entry.interview.startsAt, timeZone);
      const title = {
        rejected: 'Needs attention',
        upcoming: day,
        finished: `Finished · ${day}`,
        released: `Declined or canceled · ${day}`,
      }[getSectionName(entry, nowMs)];
      return { key: title, title };
    },
  });
}

/** Lists the booked interviews, in the fair's time zone. */
export function buildAgendaTable(
  entries: InterviewEntry[],
  timeZone: string,
): CsvTable {
  return {
    header: [
      'Date',
      'Start',
      'End',
      'Interviewer',
      'Candidate',
      'Location',
      'Status',
    ],
    rows: sortByTimeAndInterviewer(entries.filter(isBooked)).map(entry => {
      const { interview } = entry;
      return [
        formatLongDate(interview.startsAt, timeZone),
        formatSlotTime(interview.startsAt, timeZone),
        formatSlotTime(interview.endsAt, timeZone),
        interview.interviewerName,
        interview.candidateName,
        interview.location,
        getBoothStatusTag(entry).label,
      ];
    }),
  };
}
