import Papa from 'papaparse';

export type CsvCell = string | number | null;

export interface CsvTable {
  header: string[];
  rows: CsvCell[][];
}

export interface FileContent {
  bytes: Uint8Array;
  mimeType: string;
}

// Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Cells that a spreadsheet would evaluate: formulas, and profile codes in
// scientific notation such as 234E56. Papa Parse's default pattern does not
// match a formula that contains a line break.
const EVALUATED_CELL_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]|^\d+E\d+$/;

// A spreadsheet whose separator is not the comma ignores this file's quotes, and
// starts a new cell after each semicolon, tab and line break.
const INNER_FORMULA_PATTERN = /([;\t\r\n])([ "]*[=+\-@＝＋－＠][^;\t\r\n]*)/g;

// "- Coaches track": with no function call, DDE link or sheet reference it can do no harm.
const LIST_ITEM_PATTERN = /^ *- [^(|!]*$/;

function escapeInnerFormulas(cell: CsvCell): CsvCell {
  if (typeof cell !== 'string') {
    return cell;
  }
  return cell.replace(INNER_FORMULA_PATTERN, (match, separator, text) =>
    LIST_ITEM_PATTERN.test(text) ? match : `${separator}'${text}`,
  );
}

export function buildCsv({ header, rows }: CsvTable): string {
  const records = Papa.unparse(
    [header, ...rows.map(row => row.map(escapeInnerFormulas))],
    { newline: '\r\n', escapeFormulae: EVALUATED_CELL_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${records}`;
}

export function encodeCsv(table: CsvTable): FileContent {
  return {
    bytes: new TextEncoder().encode(buildCsv(table)),
    mimeType: 'text/csv',
  };
}
