import Papa from 'papaparse';

import { normalizeSearchText } from './searchText';

export type CsvCell = string | number | null;

export interface CsvTable {
  header: string[];
  rows: CsvCell[][];
}

// Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Cells that a spreadsheet would evaluate: formulas, and profile codes in
// scientific notation such as 234E56. Papa Parse's default pattern does not
// match a formula that contains a line break.
const EVALUATED_CELL_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]|^\d+E\d+$/;

const MAX_FILE_NAME_PART_LENGTH = 60;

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
