import type { Schemas } from '../../api/types';

export type TextEncoding = NonNullable<
  Schemas['SpreadsheetUpload']['encoding']
>;

/** How the organizer corrected the reading of a file. */
export interface SpreadsheetSettings {
  sheetName: string;
  encoding: TextEncoding;
  /** Headers by field, for the fields that were chosen by hand. Null imports no column. */
  columnMapping: Record<string, string | null>;
}

export interface SpreadsheetField {
  name: string;
  label: string;
  isRequired?: boolean;
  /** The server finds the field's columns by itself, and a choice adds one more. */
  isAutomatic?: boolean;
}

export const DEFAULT_SPREADSHEET_SETTINGS: SpreadsheetSettings = {
  sheetName: '',
  encoding: '',
  columnMapping: {},
};

/** Returns the form fields that every spreadsheet upload has. */
export function buildSpreadsheetForm(
  file: File,
  { sheetName, encoding, columnMapping }: SpreadsheetSettings,
): {
  file: File;
  sheetName: string;
  encoding: TextEncoding;
  columnMapping: string;
} {
  return {
    file,
    sheetName,
    encoding,
    columnMapping: JSON.stringify(columnMapping),
  };
}

/** Returns why the organizer has to choose a column for `field`, if they have to. */
export function getColumnProblem(
  field: SpreadsheetField,
  layout: Schemas['TableLayout'],
): string | undefined {
  const headers = layout.matchingHeaders[field.name] ?? [];
  if (headers.length > 1) {
    return new Set(headers).size > 1
      ? `Choose one: ${headers.join(' or ')}`
      : `Several columns are called ${headers[0]}. Rename one in the file.`;
  }
  return field.isRequired && headers.length === 0
    ? 'Choose a column'
    : undefined;
}

/** Whether the file can be imported without a further choice of sheet or column. */
export function isLayoutComplete(
  fields: SpreadsheetField[],
  layout: Schemas['TableLayout'],
): boolean {
  return (
    !isSheetUndecided(layout) &&
    !fields.some(field => getColumnProblem(field, layout))
  );
}

export function isSheetUndecided(layout: Schemas['TableLayout']): boolean {
  return layout.sheetNames.length > 1 && layout.sheetName === null;
}
