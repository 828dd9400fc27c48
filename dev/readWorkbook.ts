import { zipObject } from 'es-toolkit/array';
import { readSheet } from 'read-excel-file/node';

/** Returns the rows of an XLSX file's first sheet, keyed by its header row. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<Record<string, unknown>[]> {
  const [header = [], ...rows] = await readSheet(Buffer.from(bytes));
  return rows.map(row => zipObject(header.map(String), row));
}
