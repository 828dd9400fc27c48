import Papa from 'papaparse';

import { normalizeSearchText } from './searchText';

export type CsvCell = string | number | null;

export type CsvTable = {
  header: string[];
  rows: CsvCell[][];
};

// Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Cells that a spreadsheet would evaluate: formulas, and profile codes in
// scientific notation such as 234E56. Papa Parse's default pattern does not
// match a formula that contains a line break.
const EVALUATED_CELL_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]|^\d+E\d+$/;

const MAX_FILE_NAME_PART_LENGTH = 60;

// Constructing a formatter costs far more than formatting one row with it.
const timestampFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function buildCsv({ header, rows }: CsvTable): string {
  const records = Papa.unparse([header, ...rows], {
    newline: '\r\n',
    escapeFormulae: EVALUATED_CELL_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${records}`;
}

/** Joins `parts` into an ASCII name, which every share target accepts. */
export function buildCsvFileName(...parts: string[]): string {
  const slugs = parts.map(part =>
    normalizeSearchText(part)
      .slice(0, MAX_FILE_NAME_PART_LENGTH)
      .split(/[^a-z0-9]+/)
      .filter(Boolean)
      .join('-'),
  );
  return `${slugs.filter(Boolean).join('_')}.csv`;
}

/** Returns `YYYY-MM-DD HH:mm`, which Excel parses as a date in every locale. */
export function formatCsvTimestamp(
  timestamp: string,
  timeZone: string,
): string {
  const parts = getTimestampFormat(timeZone).formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day} ${hour}:${minute}`;
}

function getTimestampFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    timestampFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  timestampFormatsByTimeZone.set(timeZone, format);
  return format;
}
